import { datesEnding, daysBetween, weekdayOf } from "./dates";
import { WEEK_FROM_MONDAY } from "./weekdays";

export const GRID_WEEKS = 12;
export const DAYS_TO_CATCH_UP = 6;

const LONGEST_NAME = 40;

export const tidyName = (name) => name.trim().replace(/\s+/g, " ");

export function nameProblem(name) {
  const { length } = [...tidyName(name)];
  if (length === 0) return "Give the habit a name.";
  if (length > LONGEST_NAME) return `Use ${LONGEST_NAME} characters at most. This has ${length}.`;
  return null;
}

export const daysProblem = (days) => (days.length === 0 ? "Choose at least one day." : null);

export const isDueOn = (habit, date) => habit.days.includes(weekdayOf(date));

export function canCheck(habit, date, today) {
  const daysAgo = daysBetween(date, today);
  return !habit.archived && isDueOn(habit, date) && daysAgo >= 0 && daysAgo <= DAYS_TO_CATCH_UP;
}

/** The dates of this week so far and of the eleven before. Weeks start on Monday. */
export function gridDates(today) {
  const daysLeftThisWeek = 6 - WEEK_FROM_MONDAY.indexOf(weekdayOf(today));
  return datesEnding(today, GRID_WEEKS * 7 - daysLeftThisWeek);
}
