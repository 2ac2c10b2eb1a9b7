import { aggregateGroupByDuration, readRecords } from "react-native-health-connect";
import { DAY_MS, MINUTE_MS, instantOf, offsetOf } from "../../rules/time";
import { withLongRecords } from "./withLongRecords";

// Awake, out of bed and awake in bed. The library's own list of stages lacks the last.
const AWAKE_STAGES = [1, 3, 7];

// Health Connect refuses to aggregate over 5,000 buckets at once, which is 52 days of quarters.
const LONGEST_AGGREGATE_MS = 50 * DAY_MS;

const filterOf = ({ from, to }) => ({
  operator: "between",
  startTime: new Date(from).toISOString(),
  endTime: new Date(to).toISOString(),
});

// A record is found by its start, so one that runs into the range needs an earlier look.
const fromDayBefore = ({ from, to }) => ({ from: from - DAY_MS, to });

const spanOf = ({ startTime, endTime }) => ({
  start: instantOf(startTime),
  end: instantOf(endTime),
});

const minutesOf = (zoneOffset) => zoneOffset && zoneOffset.totalSeconds / 60;

async function forEachPage(recordType, range, takeRecords) {
  const timeRangeFilter = filterOf(range);
  let pageToken;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    takeRecords(page.records);
    // The last page's token is null on some phones and "" on others.
    pageToken = page.pageToken;
  } while (pageToken);
}

async function readAllPages(recordType, range) {
  const all = [];
  await forEachPage(recordType, range, (records) => all.push(...records));
  return all;
}

/** A watch can write a sample a second, too many to hold, so each minute keeps only its first. */
export async function readHeartRate(range) {
  const byMinute = new Map();
  await forEachPage("HeartRate", fromDayBefore(range), (records) => {
    for (const { time, beatsPerMinute } of records.flatMap((record) => record.samples)) {
      const at = instantOf(time);
      const minute = Math.floor(at / MINUTE_MS);
      if (!byMinute.has(minute) || at < byMinute.get(minute).at) {
        byMinute.set(minute, { externalId: `minute-${minute}`, at, value: beatsPerMinute });
      }
    }
  });
  return [...byMinute.values()];
}

export async function readHrv(range) {
  const records = await readAllPages("HeartRateVariabilityRmssd", range);
  return records.map(({ metadata, time, heartRateVariabilityMillis }) => ({
    externalId: metadata.id,
    at: instantOf(time),
    value: heartRateVariabilityMillis,
  }));
}

export async function readWeight(range) {
  const records = await readAllPages("Weight", range);
  return records.map(({ metadata, time, weight, zoneOffset }) => ({
    externalId: metadata.id,
    at: instantOf(time),
    kg: weight.inKilograms,
    offset: minutesOf(zoneOffset),
  }));
}

export async function readSleepPieces(range) {
  const records = await readAllPages("SleepSession", range);
  return records.flatMap((record) => {
    const asleep = record.stages.filter(({ stage }) => !AWAKE_STAGES.includes(stage));
    return (asleep.length > 0 ? asleep : [record]).map((piece, index) => ({
      externalId: `${record.metadata.id}/${index}`,
      ...spanOf(piece),
      startOffset: minutesOf(record.startZoneOffset),
      endOffset: minutesOf(record.endZoneOffset),
    }));
  });
}

/** Aggregates count a step once. Raw records hold it twice, from the phone and from the watch. */
async function readStepTotals(range) {
  const buckets = await aggregateGroupByDuration({
    recordType: "Steps",
    timeRangeFilter: filterOf(range),
    timeRangeSlicer: { duration: "MINUTES", length: 15 },
  });
  return buckets
    .filter(({ result }) => result.COUNT_TOTAL > 0)
    .map(({ startTime, zoneOffset, result }) => ({
      at: instantOf(startTime),
      count: result.COUNT_TOTAL,
      offset: zoneOffset === "Z" ? 0 : offsetOf(zoneOffset),
    }));
}

export async function readStepQuarters(range) {
  const quarters = [];
  for (let from = range.from; from < range.to; from += LONGEST_AGGREGATE_MS) {
    const to = Math.min(from + LONGEST_AGGREGATE_MS, range.to);
    quarters.push(...(await readStepTotals({ from, to })));
  }
  const records = await readAllPages("Steps", fromDayBefore(range));
  return withLongRecords(
    quarters,
    records.map((record) => ({ ...spanOf(record), count: record.count })),
  );
}
