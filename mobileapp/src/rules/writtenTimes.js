// Dates and times as cameras write them into tags, and as apps write them into file names.
import { offsetOf } from "./time";

const FURTHEST_OFFSET_MINUTES = 14 * 60;

// 2027:03:14 19:05:30, with any of : . - / in the date, then perhaps a fraction and a zone.
const TAG_TIME =
  /^(\d{4})[:./-](\d\d)[:./-](\d\d)[T ]+(\d\d):(\d\d)(?::(\d\d))?(?:\.\d+)? ?(Z|[+-][\d:]+)?$/;
const TAG_OFFSET = /^([+-])(\d\d?)(?::?([0-5]\d))?$/;

// 20270314 or 2027-03-14, then the rest of the name.
const NAME_DATE = /(?:^|\D)(\d{4})([-_.]?)(\d\d)\2(\d\d)(.*)/;
// _190530, perhaps with milliseconds.
const PACKED_CLOCK = /^[-_ T]?(\d\d)(\d\d)(\d\d)(?:\d{3})?(?!\d)/;
// _19-05-30, or " at 7.05.30 PM", or with "p.m.".
const SPACED_CLOCK =
  /^(?: at |[-_ T])(\d\d?)[-_.:](\d\d)[-_.:](\d\d)(?!\d)(?:\s?([AP])\.?\s?M\b)?/i;
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/i;

/** Null for a year that no photo has, and for what a calendar or clock lacks, such as 30 February. */
function realWallTime(date, hour, minute, second) {
  const wallTime = `${date}T${String(hour).padStart(2, "0")}:${minute}:${second}`;
  const readBack = new Date(`${wallTime}Z`).toJSON();
  return /^(19|20)/.test(date) && readBack?.startsWith(wallTime) ? wallTime : null;
}

/** Minutes east of UTC from "+05:45", "-5:00", "+0000" or "Z", else null. */
function readOffset(text = "") {
  if (text === "Z") return 0;
  const [, sign, hours, minutes = "00"] = TAG_OFFSET.exec(text) ?? [];
  if (!sign) return null;
  const offset = offsetOf(`${sign}${hours.padStart(2, "0")}:${minutes}`);
  return Math.abs(offset) <= FURTHEST_OFFSET_MINUTES ? offset : null;
}

/** `{ wallTime, offset }` from a time tag and its offset tag, or null. The offset may be null. */
export function readTagTime(timeText = "", offsetText) {
  const [, year, month, day, hour, minute, second = "00", zone] = TAG_TIME.exec(timeText) ?? [];
  if (!year) return null;
  // Some cameras count the hours from 1 to 24.
  const wallTime = realWallTime(
    `${year}-${month}-${day}`,
    hour === "24" ? 0 : hour,
    minute,
    second,
  );
  return wallTime && { wallTime, offset: readOffset(zone) ?? readOffset(offsetText) };
}

function readNameClock(date, text) {
  const [, hour, minute, second, half] = PACKED_CLOCK.exec(text) ?? SPACED_CLOCK.exec(text) ?? [];
  if (!hour) return null;
  const afternoon = half?.toUpperCase() === "P" ? 12 : 0;
  return realWallTime(date, half ? (hour % 12) + afternoon : hour, minute, second);
}

/** `{ date, wallTime }` from a file name, or null. `wallTime` is null if it holds only a date. */
export function readNameTime(fileName) {
  const [, year, , month, day, rest] = NAME_DATE.exec(fileName.replace(UUID, "")) ?? [];
  const date = `${year}-${month}-${day}`;
  if (!year || !realWallTime(date, "00", "00", "00")) return null;
  const wallTime = readNameClock(date, rest);
  const isPartOfLongerNumber = !wallTime && /^\d/.test(rest);
  return isPartOfLongerNumber ? null : { date, wallTime };
}
