import { groupBy } from "./groupBy";
import { minutesBetween } from "./time";
import { minutesIntoDay, wakingDateOf } from "./wakingDay";

export const FEWEST_STEPS = 500;

const HALF_HOUR = 30;

/** Hours from two zones can overlap in part. */
export const hoursOverlap = (a, b) => Math.abs(minutesBetween(a, b)) < 60;

/** A manual bucket hides the health buckets that it overlaps: that is how an hour is corrected. */
function withoutHidden(buckets) {
  const manual = buckets.filter((bucket) => bucket.source === "manual");
  const isCorrected = (hourStart) => manual.some((own) => hoursOverlap(own.hourStart, hourStart));
  return buckets.filter(
    ({ source, isDayLong, hourStart }) =>
      source === "manual" || isDayLong || !isCorrected(hourStart),
  );
}

function sumUpDay(buckets, dayStart) {
  let total = 0;
  let stepMinutes = 0;
  for (const { hourStart, count } of buckets) {
    total += count;
    stepMinutes += count * (minutesIntoDay(hourStart, dayStart) + HALF_HOUR);
  }
  const hasTiming = !buckets.some((bucket) => bucket.isDayLong);
  const counts = hasTiming && total >= FEWEST_STEPS;
  return { buckets, total, hasTiming, midpoint: counts ? stepMinutes / total : null };
}

/**
 * A map from each waking date to `{ buckets, total, hasTiming, midpoint }`. The midpoint is in
 * minutes from the day's start, and null on a day that stays out of the score.
 */
export function stepsByWakingDate(steps, dayStart) {
  const byDate = groupBy(withoutHidden(steps), ({ hourStart }) =>
    wakingDateOf(hourStart, dayStart),
  );
  return new Map([...byDate].map(([date, buckets]) => [date, sumUpDay(buckets, dayStart)]));
}
