import { addDays, datesEnding } from "../../src/rules/dates";
import Refusal from "../../src/services/Refusal";
import {
  loadHabit,
  loadHabits,
  loadReminders,
  setArchived,
  setChecked,
} from "../../src/services/habits";
import { storeHabit } from "../support/habits";
import { openTestAccount } from "../support/testAccount";
import { TODAY } from "../support/testDevice";

let account;

beforeEach(async () => {
  account = await openTestAccount();
});

const check = (habitId, date) => setChecked(account, { habitId, date, isChecked: true });

async function storeAndLoad(fields, today = TODAY) {
  return loadHabit(account, await storeHabit(account, fields), today);
}

async function store64Reminders() {
  for (let count = 0; count < 16; count += 1) {
    await storeHabit(account, { days: [1, 2, 3, 4], reminderTime: "08:00" });
  }
}

test("stray spaces are taken out of a name", async () => {
  const habit = await storeAndLoad({ name: "  Morning \n daylight " });
  expect(habit.name).toBe("Morning daylight");
});

test.each([
  ["40 letters", "a".repeat(40)],
  ["40 emoji", "🌞".repeat(40)],
  ["quotes and SQL", "'); DROP TABLE habits; --"],
])("a name of %s is kept as typed", async (kind, name) => {
  expect((await storeAndLoad({ name })).name).toBe(name);
});

test("a name of 41 characters is refused with its length", async () => {
  await expect(storeHabit(account, { name: "a".repeat(41) })).rejects.toThrow(
    "Use 40 characters at most. This has 41.",
  );
});

test("an edited habit keeps its place in the list", async () => {
  const id = await storeHabit(account, { name: "First" });
  await storeHabit(account, { name: "Second" });
  await storeHabit(account, { id, name: "Still first" });
  const habits = await loadHabits(account, TODAY);
  expect(habits.map((habit) => habit.name)).toEqual(["Still first", "Second"]);
});

test("streaks are counted again on the days that an edit chooses", async () => {
  const id = await storeHabit(account, { checked: [addDays(TODAY, -7), TODAY] });
  const habit = await storeAndLoad({ id, days: [4] });
  expect(habit.streaks).toEqual({ current: 2, best: 2 });
});

test("checking a day twice stores one check", async () => {
  const id = await storeHabit(account);
  await Promise.all([check(id, TODAY), check(id, TODAY)]);
  expect(await account.database.all("SELECT date FROM habitChecks")).toEqual([{ date: TODAY }]);
});

test.each([
  ["seven days ago", -7],
  ["tomorrow", 1],
  ["an unscheduled day", -1],
])("%s cannot be checked", async (when, shift) => {
  const thursdaysAndFridays = await storeHabit(account, { days: [4, 5] });
  await expect(check(thursdaysAndFridays, addDays(TODAY, shift))).rejects.toThrow(Refusal);
});

test("an archived habit cannot be checked", async () => {
  const id = await storeHabit(account);
  await setArchived(account, { id, archived: true });
  await expect(check(id, TODAY)).rejects.toThrow(Refusal);
});

test.each([
  ["Monday", "2027-03-15", 78],
  ["Sunday", "2027-03-21", 84],
])("on a %s the grid reaches back to the Monday of its first week", async (day, today, count) => {
  const { grid } = await storeAndLoad({}, today);
  expect(grid.map(({ date }) => date)).toEqual(datesEnding(today, count));
});

test("a 65th reminder is refused and its habit is not saved", async () => {
  await store64Reminders();
  await expect(storeHabit(account, { reminderTime: "09:00" })).rejects.toThrow(/64 reminders/);
  expect((await loadReminders(account)).wanted).toHaveLength(64);
});

test("a habit is not restored while its reminder would be the 65th", async () => {
  const id = await storeHabit(account, { reminderTime: "09:00" });
  await setArchived(account, { id, archived: true });
  await store64Reminders();
  await expect(setArchived(account, { id, archived: false })).rejects.toThrow(/64 reminders/);
});
