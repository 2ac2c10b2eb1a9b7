import { groupBy } from "./groupBy";
import { offsetsIn, timeOfRecord } from "./healthOffsets";
import { SHORTEST_NIGHT_MINUTES } from "./nights";
import { sum } from "./statistics";
import {
  DAY_MS,
  HOUR_MS,
  dateOf,
  instantOf,
  minutesBetween,
  offsetOf,
  startOfHour,
  timeAtOffset,
} from "./time";

export const QUARTER_HOUR_MS = HOUR_MS / 4;
export const HALF_DAY_MS = 12 * HOUR_MS;

// A clock change makes a day of 23 hours, and some apps end their day at 23:59.
const NEARLY_A_DAY_MS = 22 * HOUR_MS;

const quarterNumberOf = (instant) => Math.floor(instant / QUARTER_HOUR_MS);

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

/** The stored hour that each quarter lies in. Where two overlap, the one stored first keeps it. */
function storedHoursByQuarter(storedHours) {
  const byQuarter = new Map();
  for (const { hourStart } of storedHours) {
    const first = quarterNumberOf(instantOf(hourStart));
    for (let quarter = first; quarter < first + 4; quarter++) {
      if (!byQuarter.has(quarter)) byQuarter.set(quarter, hourStart);
    }
  }
  return byQuarter;
}

/** A long record is one day's total, unless it is a shorter stretch that runs over midnight. */
function isDayTotal({ start, end }, offset) {
  const dateAt = (instant) => dateOf(timeAtOffset(instant, offset));
  return end - start > NEARLY_A_DAY_MS || dateAt(start) === dateAt(end - 1);
}

function bucketOf(quarters) {
  const [{ hourStart, dayTotal }] = quarters;
  // Health Connect gives each quarter whole steps, so a day's total can be more than its parts.
  const count = Math.max(sum(quarters.map((quarter) => quarter.count)), dayTotal ?? 0);
  return {
    id: `hour-${instantOf(hourStart)}`,
    hourStart,
    count: Math.round(count),
    isDayLong: dayTotal !== undefined,
  };
}

/**
 * Sums a HealthSource's quarters into the hours of the place where they were walked: India's hours
 * start half an hour from London's, and Nepal's a quarter. A day's total, spread evenly, would look
 * like a perfectly steady rhythm, so it becomes one bucket 12 hours after its start.
 */
export function bucketsFromHealth(quarters, { storedHours, sleep, timeZone }) {
  const fallback = offsetsByNight(sleep, timeZone);
  const stored = storedHoursByQuarter(storedHours);

  function timeOf(instant, offset) {
    const storedTime = stored.get(quarterNumberOf(instant));
    return timeOfRecord(instant, { own: { offset }, storedTime, fallback });
  }

  function placeQuarter({ at, count, offset, longRecord }) {
    const noon = longRecord && timeOf(longRecord.start + HALF_DAY_MS, offset);
    return noon && isDayTotal(longRecord, offsetOf(noon))
      ? { hourStart: noon, count, dayTotal: longRecord.count }
      : { hourStart: startOfHour(timeOf(at, offset)), count };
  }

  const byHour = groupBy(quarters.map(placeQuarter), ({ hourStart }) => instantOf(hourStart));
  return [...byHour.values()].map(bucketOf).filter((bucket) => bucket.count > 0);
}
