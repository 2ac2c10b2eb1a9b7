import { groupBy } from "../../rules/groupBy";
import { sum } from "../../rules/statistics";
import { HOUR_MS } from "../../rules/time";

const HALF_DAY_MS = 12 * HOUR_MS;

/**
 * Some apps, such as Samsung Health, write one step record for a whole day, which a store's hourly
 * totals spread evenly. That would look like a perfectly steady rhythm, so the hours under such a
 * record become one total at noon. `recordSpans` holds each raw record's `{ start, end }`.
 */
export function foldWholeDays(hours, recordSpans) {
  const wholeDays = recordSpans.filter(({ start, end }) => end - start > HALF_DAY_MS);
  const wholeDayOf = ({ at }) => wholeDays.find(({ start, end }) => start <= at && at < end);

  return [...groupBy(hours, wholeDayOf)].flatMap(([wholeDay, itsHours]) => {
    if (!wholeDay) return itsHours;
    const count = sum(itsHours.map((hour) => hour.count));
    return { at: wholeDay.start + HALF_DAY_MS, count, offset: itsHours[0].offset, isDayLong: true };
  });
}
