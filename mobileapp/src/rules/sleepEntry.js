// Typing in sleep. An "entry" is what the form holds: `{ date, bedtime, wake }`, where the date is
// the one the user woke on.
import { wrapClock } from "./clockMath";
import { addDays } from "./dates";
import { formatClock, formatDate, formatLength } from "./format";
import { nightsOf, overlaps } from "./nights";
import { DAY_MINUTES, clockOf, dateOf, minutesBetween, wallTimeOf } from "./time";
import { editedTime, wallTimeInZone } from "./timeZone";

const FIRST_TIMES = { bedtime: 23 * 60, wake: 7 * 60 };

export const entryOf = ({ start, end }) => ({
  date: dateOf(end),
  bedtime: Math.floor(clockOf(start)),
  wake: Math.floor(clockOf(end)),
});

/** A bedtime after the wake time belongs to the day before. `original` is the session being edited. */
export function sessionOf({ date, bedtime, wake }, timeZone, original) {
  const timeAt = (wallTime, before) =>
    before ? editedTime(before, wallTime, timeZone) : wallTimeInZone(wallTime, timeZone);
  const startOn = (day) => timeAt(wallTimeOf(day, bedtime), original?.start);

  const end = timeAt(wallTimeOf(date, wake), original?.end);
  const isOvernight = minutesBetween(startOn(date), end) < 0;
  return { start: startOn(isOvernight ? addDays(date, -1) : date), end };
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
