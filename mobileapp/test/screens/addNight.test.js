import { screen } from "@testing-library/react-native";
import { choose, flip, openTab, pick, tap } from "../support/actions";
import { night, nightsEnding } from "../support/nights";
import { startOnClock } from "../support/startOnClock";
import { startOnOnboarding } from "../support/startApp";
import { TODAY } from "../support/testDevice";

const SUNDAY_TO_THURSDAY = nightsEnding(TODAY, 5, {
  weekday: ["22:45", "06:30"],
  weekend: ["23:55", "09:10"],
});

async function openForm(sleep = []) {
  const phone = await startOnClock(sleep);
  await tap("Add sleep");
  return phone;
}

test("the form opens on the latest date without a night, with the last times of its kind", async () => {
  await openForm(SUNDAY_TO_THURSDAY);
  expect(await screen.findByLabelText("Woke up: 09:10")).toBeOnTheScreen();
  expect(screen.getByText("Fri → Sat")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Day off" })).toBeChecked();
});

test("times that were not touched follow the kind of day", async () => {
  await openForm(SUNDAY_TO_THURSDAY);
  await choose("Workday");
  expect(await screen.findByLabelText("Woke up: 06:30")).toBeOnTheScreen();
});

test("saving can go on to the night before, with the times just entered", async () => {
  const phone = await openForm();
  await pick(phone, "Woke up", 6 * 60);
  await tap("Save and add the night before");
  expect(await screen.findByText("Tue → Wed")).toBeOnTheScreen();
  expect(screen.getByLabelText("Woke up: 06:00")).toBeOnTheScreen();
});

test("a saved night is still there after a restart", async () => {
  const phone = await openForm();
  await tap("Save");
  await screen.findByText("Sleep saved for Thu 18 Mar");
  await phone.launch();
  await openTab("Clock");
  expect(await screen.findByLabelText("Workday nights: 1 of 2")).toBeOnTheScreen();
});

test("an overlap names the sleep that is in the way", async () => {
  const phone = await openForm([night(TODAY, "22:45", "06:30")]);
  await pick(phone, "Date you woke", TODAY);
  await tap("Save");
  expect(
    await screen.findByText("That overlaps the sleep you entered for Thu 18 Mar, 22:45 to 06:30."),
  ).toBeOnTheScreen();
});

test("a wake time in the future is refused, and the form keeps its values", async () => {
  const phone = await openForm();
  await pick(phone, "Woke up", 13 * 60);
  await tap("Save");
  expect(await screen.findByText(/ends in the future/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Woke up: 13:00")).toBeOnTheScreen();
});

test("a save that fails says so, and the form keeps its values", async () => {
  const phone = await openForm();
  await pick(phone, "Woke up", 6 * 60);
  phone.device.reportError = () => {};
  jest
    .spyOn(phone.device.databases.connection, "runAsync")
    .mockRejectedValueOnce(new Error("disk full"));
  await tap("Save");
  expect(await screen.findByText("Couldn't save that")).toBeOnTheScreen();
  expect(screen.getByLabelText("Woke up: 06:00")).toBeOnTheScreen();
});

test("closing a changed form asks first", async () => {
  const phone = await openForm();
  await pick(phone, "Woke up", 6 * 60);
  await tap("Close");
  await tap("Keep editing");
  expect(await screen.findByLabelText("Woke up: 06:00")).toBeOnTheScreen();
});

test("a freelancer with no weekly days off reaches a chronotype", async () => {
  const phone = await startOnOnboarding();
  await tap("I understand");
  await flip("My days off vary");
  await tap("Next");
  await tap("Skip for now");
  await openTab("Clock");
  await tap("Add a night");

  for (const [date, kind, bedtime, wake] of [
    ["Thu 18 Mar", "Workday", 0, 8],
    ["Wed 17 Mar", "Day off", 2, 10],
    ["Tue 16 Mar", "Day off", 2, 10],
    ["Mon 15 Mar", "Workday", 0, 8],
  ]) {
    await screen.findByLabelText(`Date you woke: ${date}`);
    await choose(kind);
    await pick(phone, "Fell asleep", bedtime * 60);
    await pick(phone, "Woke up", wake * 60);
    await tap("Save and add the night before");
  }
  await screen.findByLabelText("Date you woke: Sun 14 Mar");
  await tap("Close");

  expect(await screen.findByRole("heading", { name: "Evening" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Corrected mid-sleep: 06:00")).toBeOnTheScreen();
});
