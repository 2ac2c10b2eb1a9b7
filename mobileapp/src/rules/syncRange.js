// Which stretch of time a sync reads. See docs/health-sync.md.
import { addDays } from "./dates";
import { DAY_MS, dateOf, instantOf, wallTimeOf } from "./time";
import { timeInZone, wallTimeInZone } from "./timeZone";

const OVERLAP_MS = 2 * DAY_MS;
const FURTHEST_REACH_MS = 30 * DAY_MS;

const midnightOn = (date, timeZone) => instantOf(wallTimeInZone(wallTimeOf(date, 0), timeZone));

export const midnightBefore = (instant, timeZone) =>
  midnightOn(dateOf(timeInZone(instant, timeZone)), timeZone);

export const isInRange = (instant, { from, to }) => from <= instant && instant < to;

/**
 * The instants `{ from, to }` to read one type between. Watches upload days late, so the range
 * reaches back to the type's newest stored record. `lastSyncAt` and `newestStored` may be null.
 */
export function syncRange({ now, lastSyncAt, newestStored, timeZone }) {
  const furthest = instantOf(now) - FURTHEST_REACH_MS;
  const sinceNewest = newestStored ? Math.max(instantOf(newestStored), furthest) : furthest;
  // The last sync lies in the future once the phone's date is set back.
  const sinceLastSync = Math.min(instantOf(lastSyncAt ?? now), instantOf(now)) - OVERLAP_MS;
  return {
    from: midnightBefore(Math.min(sinceNewest, sinceLastSync), timeZone),
    to: midnightOn(addDays(dateOf(now), 1), timeZone),
  };
}
