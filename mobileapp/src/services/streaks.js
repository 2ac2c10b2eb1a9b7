import { addDays } from "../rules/dates";
import { countStreaks, streakCarried } from "../rules/streaks";
import {
  readBestStreak,
  readCheckedDates,
  readLastCountedCheck,
  writeStreaks,
} from "../storage/habitChecks";

const BEFORE_ANY_CHECK = "1970-01-01";

/** A flight west can leave a check on tomorrow's date, which does not count yet. */
export async function loadStreaks(database, habit, today) {
  return {
    current: streakCarried(habit, await readLastCountedCheck(database, habit.id, today), today),
    best: await readBestStreak(database, habit.id, today),
  };
}

/** Must follow every change to a habit's checks or days, in the same transaction. */
export async function recountStreaks(transaction, habit, firstDate = BEFORE_ANY_CHECK) {
  const checkBefore = await readLastCountedCheck(transaction, habit.id, addDays(firstDate, -1));
  const dates = await readCheckedDates(transaction, habit.id, firstDate);
  await writeStreaks(transaction, habit.id, countStreaks(habit, dates, checkBefore));
}
