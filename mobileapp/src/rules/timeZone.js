import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { DAY_MS, MINUTE_MS, instantOf, offsetOf, timeAtOffset, withOffset } from "./time";

// The library's getTimezoneOffset is wrong in the hours round a clock change; its "xxx" is right.
export const offsetAt = (instant, timeZone) => offsetOf(formatInTimeZone(instant, timeZone, "xxx"));

export const timeInZone = (instant, timeZone) => timeAtOffset(instant, offsetAt(instant, timeZone));

/**
 * Gives a wall time the offset that the zone had then. The wall time itself never changes: one
 * that a clock change skips or repeats takes the offset from before the change.
 */
export function wallTimeInZone(wallTime, timeZone) {
  const asIfUtc = Date.parse(`${wallTime}Z`);
  const before = offsetAt(asIfUtc - DAY_MS, timeZone);
  const after = offsetAt(asIfUtc + DAY_MS, timeZone);
  const fits = (offset) => offsetAt(asIfUtc - offset * MINUTE_MS, timeZone) === offset;
  const hasChanged = before !== after && !fits(before) && fits(after);
  return withOffset(wallTime, hasChanged ? after : before);
}

export const isFromAnotherZone = (time, timeZone) =>
  offsetOf(time) !== offsetAt(instantOf(time), timeZone);

/**
 * A record's time after the user changed it to `wallTime`. A record from another zone keeps its
 * offset. One from the user's own zone, or a new one with no `original`, takes that zone's.
 */
export function editedTime(original, wallTime, timeZone) {
  if (!original) return wallTimeInZone(wallTime, timeZone);
  const isSameMinute = original.slice(0, 16) === wallTime.slice(0, 16);
  if (isSameMinute) return original;
  return isFromAnotherZone(original, timeZone)
    ? withOffset(wallTime, offsetOf(original))
    : wallTimeInZone(wallTime, timeZone);
}
