// Each check holds the streak that ends on it, so no screen has to read a habit's whole history.
import { addDays } from "./dates";
import { isDueOn } from "./habits";

function nextDueDate(habit, date) {
  const next = addDays(date, 1);
  return isDueOn(habit, next) ? next : nextDueDate(habit, next);
}

/** The streak that `check` still carries on `date`: none once a day that was due has been missed. */
export const streakCarried = (habit, check, date) =>
  check && nextDueDate(habit, check.date) >= date ? check.streak : 0;

/**
 * `{ date, streak }` for each checked date, oldest first, going on from `checkBefore`. A check on a
 * day that is not due, which an edit can leave behind, gets 0 and breaks nothing.
 */
export function countStreaks(habit, checkedDates, checkBefore) {
  let last = checkBefore;
  return checkedDates.map((date) => {
    if (!isDueOn(habit, date)) return { date, streak: 0 };
    last = { date, streak: streakCarried(habit, last, date) + 1 };
    return last;
  });
}
