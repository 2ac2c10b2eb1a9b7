// Typing in sleep. An "entry" is what the form holds: `{ date, bedtime, wake }`, where the date is
// the one the user woke on.
import { wrapClock } from "./clockMath";
import { addDays } from "./dates";
import { formatClock, formatDate, formatLength } from "./format";
import { nightsOf, overlaps } from "./nights";
import {
  DAY_MINUTES,
  clockOf,
  dateOf,
  minuteOf,
  minutesBetween,
  offsetOf,
  wallTimeOf,
} from "./time";
import { editedTime } from "./timeZone";

const FIRST_TIMES = { bedtime: 23 * 60, wake: 7 * 60 };

export const entryOf = ({ start, end }) => ({
  date: dateOf(end),
  bedtime: minuteOf(start),
  wake: minuteOf(end),
});

/**
 * The session starts at the last such bedtime before the wake time: usually on the same date or the
 * one before, and further off across the date line. It takes its offsets from `like`, if given.
 */
export function sessionOf({ date, bedtime, wake }, timeZone, like) {
  const end = editedTime(like?.end, wallTimeOf(date, wake), timeZone);
  function lastStartUpTo(day) {
    const start = editedTime(like?.start, wallTimeOf(day, bedtime), timeZone);
    return minutesBetween(start, end) >= 0 ? start : lastStartUpTo(addDays(day, -1));
  }
  return { start: lastStartUpTo(addDays(date, 1)), end };
}

/** The offsets for a date between two nights that were spent in one zone, as a `{ start, end }`. */
export function stayBetween(before, after) {
  const doAgree =
    before.night && after.night && offsetOf(before.night.end) === offsetOf(after.night.start);
  return doAgree ? { start: before.night.end, end: after.night.start } : null;
}

/** The times of the last night of this kind; failing that, of the last night of any kind. */
export function lastTimes(days, isDayOff) {
  const usual = days.filter((day) => !day.leftOut);
  const sameKind = usual.filter((day) => day.isDayOff === isDayOff);
  const night = nightsOf(sameKind).at(-1) ?? nightsOf(usual).at(-1);
  if (!night) return FIRST_TIMES;
  const { bedtime, wake } = entryOf(night);
  return { bedtime, wake };
}

/**
 * The latest of `days` that has no night, or else the latest of them all. Today is passed over
 * until its usual mid-sleep has come: before that, the user means the night before.
 */
export function dateToAdd(days, now) {
  function isStillAhead({ date, isDayOff }) {
    if (date !== dateOf(now)) return false;
    const { bedtime, wake } = lastTimes(days, isDayOff);
    return clockOf(now) < wake - wrapClock(wake - bedtime) / 2;
  }
  return (days.findLast((day) => !day.night && !isStillAhead(day)) ?? days.at(-1)).date;
}

/** Why a manual session cannot be saved beside `others`, or null if it can. */
export function sleepProblem(session, others, { now, uses24Hours }) {
  const minutes = minutesBetween(session.start, session.end);
  if (minutes <= 0) return "You fell asleep and woke up at the same time. Change one of them.";
  if (minutes > DAY_MINUTES) {
    return `That is ${formatLength(minutes)} of sleep. One sleep can last 24 hours at most.`;
  }
  if (minutesBetween(now, session.end) > 0) {
    return "That sleep ends in the future. Check the date and the time you woke up.";
  }

  const clash = others.find(
    (other) => other.source === "manual" && other.id !== session.id && overlaps(other, session),
  );
  if (!clash) return null;
  const { date, bedtime, wake } = entryOf(clash);
  const times = `${formatClock(bedtime, uses24Hours)} to ${formatClock(wake, uses24Hours)}`;
  return `That overlaps the sleep you entered for ${formatDate(date, "short")}, ${times}.`;
}
