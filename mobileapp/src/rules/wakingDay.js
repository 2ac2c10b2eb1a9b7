// Meals and steps belong to a waking day, which starts in the middle of the user's usual sleep, so
// that a snack at 00:15 is the last meal of the evening before.
import { meanClock, wrapClock } from "./clockMath";
import { addDays, datesEnding } from "./dates";
import { nightsOf, sleepOnDates } from "./nights";
import { DAY_MINUTES, clockOf, dateOf } from "./time";

export const SCORE_DAYS = 14;

const DEFAULT_START = 4 * 60;
const FEWEST_NIGHTS = 3;
const EVENING = 18 * 60;

/** The dates that the score of `today` is made of: it ends yesterday. */
export const scoreWindow = (today) => datesEnding(addDays(today, -1), SCORE_DAYS);

/** Minutes from a date's midnight to its waking day's start. Negative on the evening before. */
export function dayStartOf(nights) {
  if (nights.length < FEWEST_NIGHTS) return DEFAULT_START;
  const start = wrapClock(Math.round(meanClock(nights.map((night) => night.midSleep)) / 60) * 60);
  return start >= EVENING ? start - DAY_MINUTES : start;
}

export const dayStartOn = (sleep, today) =>
  dayStartOf(nightsOf(sleepOnDates(sleep, scoreWindow(today))));

export function wakingDateOf(time, dayStart) {
  const shift = Math.floor((clockOf(time) - dayStart) / DAY_MINUTES);
  return shift === 0 ? dateOf(time) : addDays(dateOf(time), shift);
}

/** The calendar date on which a waking day reaches `clock`. */
export const calendarDateOf = (wakingDate, clock, dayStart) =>
  addDays(wakingDate, -Math.floor((clock - dayStart) / DAY_MINUTES));

export const minutesIntoDay = (time, dayStart) => wrapClock(clockOf(time) - dayStart);

/** Yesterday's date still counts as today until the waking day starts: half a day is not scored. */
export const wakingToday = (now, dayStart) =>
  clockOf(now) < dayStart ? addDays(dateOf(now), -1) : dateOf(now);
