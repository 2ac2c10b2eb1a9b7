import { screen } from "@testing-library/react-native";
import { addDays, datesEnding } from "../../src/rules/dates";
import { openTab, setClock, tap, tick, typeInto } from "../support/actions";
import { holdHabit, startOnHabits } from "../support/habitActions";
import { TODAY } from "../support/testDevice";

const checkedDates = async (phone) =>
  (await phone.rows("SELECT date FROM habitChecks ORDER BY date")).map((row) => row.date);

const checkboxNames = () =>
  screen.getAllByRole("checkbox").map((checkbox) => checkbox.props.accessibilityLabel);

async function startOnDetail(habit) {
  const phone = await startOnHabits(habit);
  await tap(/Stretch/);
  await screen.findByText("Last 12 weeks");
  return phone;
}

test("a new habit is listed with its days", async () => {
  await startOnHabits();
  await tap("Add a habit");
  await typeInto("Name", "No coffee after 2");
  await tick("Saturday");
  await tick("Sunday");
  await tap("Save");
  expect(await screen.findByRole("button", { name: /No coffee after 2/ })).toHaveTextContent(
    /Mon to Fri/,
  );
});

test("a blank name is named as the cause", async () => {
  await startOnHabits();
  await tap("New habit");
  await typeInto("Name", "   ");
  await tap("Save");
  expect(await screen.findByRole("alert")).toHaveTextContent("Give the habit a name.");
});

test("a habit needs at least one day", async () => {
  await startOnHabits({ days: [1] });
  await holdHabit("Stretch", "Edit");
  await tick("Monday");
  await tap("Save");
  expect(await screen.findByRole("alert")).toHaveTextContent("Choose at least one day.");
});

test("closing the sheet asks before it drops a typed name", async () => {
  await startOnHabits();
  await tap("New habit");
  await typeInto("Name", "Walk");
  await tap("Close");
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("the list counts only the habits that are due today", async () => {
  await startOnHabits({ checked: [TODAY] }, { name: "Read" }, { name: "Swim", days: [6] });
  expect(await screen.findByText("1 of 2 done today")).toBeOnTheScreen();
});

test("a habit that is not due today cannot be checked", async () => {
  await startOnHabits({ days: [6] });
  expect(await screen.findByRole("checkbox", { name: "Stretch, not due today" })).toBeDisabled();
});

test("the list shows the best streak after it has ended", async () => {
  await startOnHabits({ checked: datesEnding("2026-06-30", 19) });
  expect(await screen.findByText("Every day · best 19")).toBeOnTheScreen();
});

test("an app left open over midnight checks the new day", async () => {
  const phone = await startOnHabits({ checked: [TODAY] });
  await screen.findByText("1 of 1 done today");
  const tomorrow = addDays(TODAY, 1);

  await setClock(phone, { now: `${tomorrow}T00:00:05+00:00` });
  await screen.findByText("0 of 1 done today");
  await tick("Stretch");

  await screen.findByLabelText("Streak: 2 days");
  expect(await checkedDates(phone)).toEqual([TODAY, tomorrow]);
});

test("Home lists only the habits that are due today", async () => {
  await startOnHabits({ name: "Read" }, { name: "Swim", days: [6] });
  await openTab("Home");
  await screen.findByText("Today's habits");
  expect(checkboxNames()).toEqual(["Read"]);
});

test("a check on Home adds to the streak", async () => {
  await startOnHabits({ checked: [addDays(TODAY, -1)] });
  await openTab("Home");
  await tick("Stretch");
  expect(await screen.findByLabelText("Streak: 2 days")).toBeOnTheScreen();
});

test("an archived habit comes back with its streak", async () => {
  await startOnHabits({ checked: datesEnding(TODAY, 3) });
  await holdHabit("Stretch", "Archive");
  await screen.findByText("Start a habit");

  await tap(/Archived/);
  await tap(/Stretch/);
  await tap("Restore habit");
  await tap("Back");
  await tap("Back to habits");

  expect(await screen.findByLabelText("Streak: 3 days")).toBeOnTheScreen();
});

test("a habit stays when its deletion is cancelled", async () => {
  const phone = await startOnHabits({});
  await holdHabit("Stretch", "Delete");
  await screen.findByText("Delete this habit?");
  await tap("Cancel");
  expect(await phone.rows("SELECT name FROM habits")).toEqual([{ name: "Stretch" }]);
});

test("a habit deleted from its own screen takes its checks with it", async () => {
  const phone = await startOnDetail({ checked: [TODAY] });
  await tap("Habit options");
  await tap("Delete");
  await tap("Delete");
  await screen.findByText("Start a habit");
  expect(await checkedDates(phone)).toEqual([]);
});

test("the grid offers the habit's days from today to six days back", async () => {
  await startOnDetail({ days: [1, 4, 5] });
  expect(checkboxNames()).toEqual(["Friday 12 March", "Monday 15 March", "Thursday 18 March"]);
});

test("a day from before the habit was added can be checked in the grid", async () => {
  const phone = await startOnDetail({});
  await tick("Friday 12 March");
  await screen.findByRole("checkbox", { name: "Friday 12 March", checked: true });
  expect(await checkedDates(phone)).toEqual(["2027-03-12"]);
});

test("the grid sums up its own twelve weeks and no more", async () => {
  await startOnDetail({ checked: datesEnding(TODAY, 200) });
  expect(screen.getByText("81 days done")).toBeOnTheScreen();
});
