import { canCheck, daysProblem, gridDates, isDueOn, nameProblem, tidyName } from "../rules/habits";
import { MOST_REMINDERS, remindersOf } from "../rules/reminders";
import { dateOf } from "../rules/time";
import { deleteCheck, insertCheck, readCheckedDates } from "../storage/habitChecks";
import { readHabit, readHabits, writeHabit, writeHabitArchived } from "../storage/habits";
import Refusal from "./Refusal";
import { presentTime } from "./present";
import { loadStreaks, recountStreaks } from "./streaks";

const TOO_MANY_REMINDERS =
  `Daykeel can hold ${MOST_REMINDERS} reminders: a daily habit takes one, and any other takes ` +
  "one for each of its days. Turn one off first.";

export async function loadHabits({ database }, today) {
  const habits = await readHabits(database, { archived: false });
  return Promise.all(
    habits.map(async (habit) => {
      const checkedDates = await readCheckedDates(database, habit.id, today);
      return {
        ...habit,
        streaks: await loadStreaks(database, habit, today),
        isDueToday: isDueOn(habit, today),
        isDoneToday: isDueOn(habit, today) && checkedDates.includes(today),
      };
    }),
  );
}

/** Null once the habit has been deleted. */
export async function loadHabit({ database }, id, today) {
  const habit = await readHabit(database, id);
  if (!habit) return null;
  const dates = gridDates(today);
  const checked = new Set(await readCheckedDates(database, id, dates[0]));
  return {
    ...habit,
    streaks: await loadStreaks(database, habit, today),
    grid: dates.map((date) => ({
      date,
      isDue: isDueOn(habit, date),
      isSinceAdded: date >= dateOf(habit.createdAt),
      isChecked: checked.has(date),
      canCheck: canCheck(habit, date, today),
    })),
  };
}

const readReminders = async (database) =>
  remindersOf(await readHabits(database, { archived: false }));

export async function loadReminders({ database, device }) {
  return { wanted: await readReminders(database), areAllowed: await device.reminders.areAllowed() };
}

/** Takes the change back if the phone could not hold every reminder after it. */
const changeHabits = (database, change) =>
  database.transaction(async (transaction) => {
    await change(transaction);
    const reminders = await readReminders(transaction);
    if (reminders.length > MOST_REMINDERS) throw new Refusal(TOO_MANY_REMINDERS);
  });

/** Adds a habit, or edits the one with this `id`. Gives the id. */
export async function saveHabit({ database, device }, { id, name, days, reminderTime }) {
  const problem = nameProblem(name) ?? daysProblem(days);
  if (problem) throw new Refusal(problem);
  const habit = {
    id: id ?? device.newId(),
    name: tidyName(name),
    days,
    reminderTime,
    createdAt: presentTime(device),
  };
  await changeHabits(database, async (transaction) => {
    await writeHabit(transaction, habit);
    await recountStreaks(transaction, habit);
  });
  return habit.id;
}

export const setArchived = ({ database }, { id, archived }) =>
  changeHabits(database, (transaction) => writeHabitArchived(transaction, id, archived));

export async function setChecked({ database, device }, { habitId, date, isChecked }) {
  const habit = await readHabit(database, habitId);
  if (!canCheck(habit, date, dateOf(presentTime(device)))) {
    throw new Refusal("Only the habit's own days of the past week can be changed.");
  }
  await database.transaction(async (transaction) => {
    if (isChecked) await insertCheck(transaction, { id: device.newId(), habitId, date });
    else await deleteCheck(transaction, { habitId, date });
    await recountStreaks(transaction, habit, date);
  });
}
