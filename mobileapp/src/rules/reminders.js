import { isDaily } from "./weekdays";

// iOS keeps this many notifications waiting, and drops any more without a word.
export const MOST_REMINDERS = 64;

/** The notifications that these habits need. One with no `weekday` repeats every day. */
export const remindersOf = (habits) =>
  habits
    .filter((habit) => habit.reminderTime !== null)
    .flatMap(({ name, days, reminderTime: time }) =>
      isDaily(days) ? [{ name, time }] : days.map((weekday) => ({ name, time, weekday })),
    );
