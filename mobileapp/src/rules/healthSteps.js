import { offsetsIn, timeOfRecord } from "./healthOffsets";
import { SHORTEST_NIGHT_MINUTES } from "./nights";
import { DAY_MS, HOUR_MS, instantOf, minutesBetween, offsetOf } from "./time";

// Rounded down, because a zone such as India's cuts its hours at half past.
const hourNumberOf = (instant) => Math.floor(instant / HOUR_MS);

/** Where the user was at an instant: where they last slept, if that was abroad, or else at home. */
function offsetsByNight(sleep, timeZone) {
  const offsetAtHome = offsetsIn(timeZone);
  const newestFirst = sleep
    .filter(({ start, end }) => minutesBetween(start, end) >= SHORTEST_NIGHT_MINUTES)
    .map(({ start, end }) => ({
      from: instantOf(start),
      to: instantOf(end),
      offset: offsetOf(end),
    }))
    .sort((a, b) => b.from - a.from);

  return (instant) => {
    const night = newestFirst.find(({ from, to }) => from <= instant && instant < to + DAY_MS);
    const wasAbroad = night && night.offset !== offsetAtHome(night.to);
    return wasAbroad ? night.offset : offsetAtHome(instant);
  };
}

/** Makes buckets of a HealthSource's step hours. Stores give them no id, so their hour is one. */
export function bucketsFromHealth(hours, { stored, sleep, timeZone }) {
  const fallback = offsetsByNight(sleep, timeZone);
  const storedTimes = new Map(
    stored
      .filter((bucket) => bucket.source === "health")
      .map(({ hourStart }) => [hourNumberOf(instantOf(hourStart)), hourStart]),
  );

  return hours.map(({ at, count, offset, isDayLong = false }) => {
    const storedTime = storedTimes.get(hourNumberOf(at));
    const hourStart = timeOfRecord(at, { own: { offset }, storedTime, fallback });
    return { id: `hour-${at}`, hourStart, count, isDayLong };
  });
}
