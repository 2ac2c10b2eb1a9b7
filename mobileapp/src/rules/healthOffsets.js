// A health store gives instants. These rules find the offset that makes a time of each.
import { DAY_MS, offsetOf, timeAtOffset } from "./time";
import { offsetAt } from "./timeZone";

/** Another app wrote the zone's name, and one that this phone lacks must not fail every sync. */
function offsetIfKnown(instant, timeZone) {
  try {
    return offsetAt(instant, timeZone);
  } catch {
    return null;
  }
}

/**
 * The offset is the record's `own`, as a number or a zone's name, else the one it was stored with,
 * else what `fallback(instant)` gives. So a later sync in another zone never moves the past.
 */
export function timeOfRecord(instant, { own, storedTime, fallback }) {
  const ownOffset = own.timeZone ? offsetIfKnown(instant, own.timeZone) : own.offset;
  const storedOffset = storedTime && offsetOf(storedTime);
  return timeAtOffset(instant, ownOffset ?? storedOffset ?? fallback(instant));
}

/** Like offsetAt, which is slow on a phone, with one look-up a day unless the clocks change. */
export function offsetsIn(timeZone) {
  const byDay = {};
  const atStartOf = (day) => (byDay[day] ??= offsetAt(day * DAY_MS, timeZone));
  return (instant) => {
    const day = Math.floor(instant / DAY_MS);
    return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : offsetAt(instant, timeZone);
  };
}
