import { DAY_MS } from "./time";

const A_SUNDAY = Date.parse("1970-01-04");

const dayNumberOf = (date) => (Date.parse(date) - A_SUNDAY) / DAY_MS;

/**
 * The current and the best run of checks on a habit's weekdays. `checkedDates` is oldest first.
 * Checks on other weekdays, which an edit can leave behind, neither add to a run nor break it.
 */
export function streaksOf(days, checkedDates, today) {
  const isDue = (day) => days.includes(day % 7);
  const dueAfter = (day) => (isDue(day + 1) ? day + 1 : dueAfter(day + 1));
  const lastDay = dayNumberOf(today);
  // A flight west can leave a check on tomorrow's date.
  const counted = checkedDates.map(dayNumberOf).filter((day) => isDue(day) && day <= lastDay);

  let run = 0;
  let best = 0;
  let nextDue = -Infinity;
  for (const day of counted) {
    run = day === nextDue ? run + 1 : 1;
    best = Math.max(best, run);
    nextDue = dueAfter(day);
  }

  const isBroken = nextDue < lastDay;
  return { current: isBroken ? 0 : run, best };
}
