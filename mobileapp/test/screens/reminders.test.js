import { screen, waitFor } from "@testing-library/react-native";
import { flip, pick, setClock, tap, tick, typeInto } from "../support/actions";
import { holdHabit, startOnHabits } from "../support/habitActions";
import { TODAY } from "../support/testDevice";

const AT_HALF_SEVEN = { name: "Stretch", time: "07:30" };

const untilScheduled = ({ device }, reminders) =>
  waitFor(() => expect(device.reminders.scheduled).toEqual(reminders));

async function addHabitWithReminder({ willAllow }) {
  const phone = await startOnHabits();
  phone.device.reminders.willAllow = willAllow;
  await tap("New habit");
  await typeInto("Name", "Stretch");
  await flip("Remind me");
  await pick(phone, "Reminder time", 7 * 60 + 30);
  await tap("Save");
  await screen.findByRole("checkbox", { name: "Stretch" });
  return phone;
}

async function startWithReminder() {
  const phone = await addHabitWithReminder({ willAllow: true });
  await untilScheduled(phone, [AT_HALF_SEVEN]);
  return phone;
}

test("permission is asked for when the first reminder is set, and not before", async () => {
  const { device } = await startOnHabits({});
  await holdHabit("Stretch", "Edit");
  expect(device.reminders.answer).toBeNull();
  await flip("Remind me");
  expect(device.reminders.answer).toBe(true);
});

test("the sheet says so when permission is refused", async () => {
  const { device } = await startOnHabits();
  device.reminders.willAllow = false;
  await tap("New habit");
  await flip("Remind me");
  expect(await screen.findByText("Notifications are off")).toBeOnTheScreen();
});

test("after a refusal the list leads to the phone's settings", async () => {
  const { device } = await addHabitWithReminder({ willAllow: false });
  await tap("Turn on notifications");
  await waitFor(() => expect(device.links.opened).toEqual(["settings"]));
});

test("reminders start once notifications are allowed in the phone's settings", async () => {
  const phone = await addHabitWithReminder({ willAllow: false });
  await screen.findByText("Notifications are off");
  phone.device.reminders.answer = true;
  await setClock(phone, { now: `${TODAY}T12:00:20+00:00` });
  await untilScheduled(phone, [AT_HALF_SEVEN]);
});

test("reminders follow an edit of the name and the days", async () => {
  const phone = await startWithReminder();
  await holdHabit("Stretch", "Edit");
  await typeInto("Name", "Yoga");
  await tick("Sunday");
  await tap("Save");
  const mondayToSaturday = [1, 2, 3, 4, 5, 6];
  await untilScheduled(
    phone,
    mondayToSaturday.map((weekday) => ({ name: "Yoga", time: "07:30", weekday })),
  );
});

test("a reminder that is switched off stops", async () => {
  const phone = await startWithReminder();
  await holdHabit("Stretch", "Edit");
  await flip("Remind me");
  await tap("Save");
  await untilScheduled(phone, []);
});

test("archiving a habit stops its reminder", async () => {
  const phone = await startWithReminder();
  await holdHabit("Stretch", "Archive");
  await untilScheduled(phone, []);
});

test("deleting a habit stops its reminder", async () => {
  const phone = await startWithReminder();
  await holdHabit("Stretch", "Delete");
  await tap("Delete");
  await untilScheduled(phone, []);
});

test("checking a habit leaves the phone's reminders alone", async () => {
  const { device } = await startWithReminder();
  const replaceAll = jest.spyOn(device.reminders, "replaceAll");
  await tick("Stretch");
  await screen.findByText("1 of 1 done today");
  expect(replaceAll).not.toHaveBeenCalled();
});

test("reminders are set again in a new time zone", async () => {
  const phone = await startWithReminder();
  phone.device.reminders.scheduled = [];
  await setClock(phone, { timeZone: "Europe/Athens" });
  await untilScheduled(phone, [AT_HALF_SEVEN]);
});

test("the user hears when the phone fails to set the reminders", async () => {
  const { device } = await startWithReminder();
  device.reportError = jest.fn();
  jest.spyOn(device.reminders, "replaceAll").mockRejectedValue(new Error("No scheduler"));
  await holdHabit("Stretch", "Edit");
  await tick("Monday");
  await tap("Save");
  expect(await screen.findByText("Couldn't set your reminders")).toBeOnTheScreen();
});
