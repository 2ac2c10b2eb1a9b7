// A "time" is ISO text with its UTC offset, such as 2027-03-14T07:05:00+01:00. Its date and clock
// time are read off the text, so a trip never moves the past. An "instant" is epoch milliseconds,
// and a "clock" is minutes after midnight.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

const twoDigits = (number) => String(number).padStart(2, "0");

export const instantOf = (time) => Date.parse(time);

export const dateOf = (time) => time.slice(0, 10);

export const clockOf = (time) =>
  Number(time.slice(11, 13)) * 60 + Number(time.slice(14, 16)) + Number(time.slice(17, 19)) / 60;

/** The clock without its seconds, as a watch shows it. */
export const minuteOf = (time) => Math.floor(clockOf(time));

export const startOfHour = (time) => time.replace(/:\d\d:\d\d/, ":00:00");

export const minutesBetween = (start, end) => (instantOf(end) - instantOf(start)) / MINUTE_MS;

/** 425 → "07:05" */
export const clockToText = (clock) =>
  `${twoDigits(Math.floor(clock / 60))}:${twoDigits(Math.floor(clock % 60))}`;

/** "07:05" → 425 */
export const textToClock = (text) => Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5));

/** Minutes east of UTC, from a time or from an offset alone such as "-03:30". */
export function offsetOf(time) {
  const minutes = textToClock(time.slice(-5));
  return time.at(-6) === "-" ? -minutes : minutes;
}

/** Makes a time of a wall time (2027-03-14T07:05:00) and its offset in minutes. */
export const withOffset = (wallTime, offset) =>
  `${wallTime}${offset < 0 ? "-" : "+"}${clockToText(Math.abs(offset))}`;

/** The time at `instant` for someone whose clock is `offset` minutes east of UTC. */
export const timeAtOffset = (instant, offset) =>
  withOffset(new Date(instant + offset * MINUTE_MS).toISOString().slice(0, 19), offset);

export const wallTimeOf = (date, clock) => `${date}T${clockToText(clock)}:00`;
