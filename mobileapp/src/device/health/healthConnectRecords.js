import { aggregateGroupByDuration, readRecords } from "react-native-health-connect";
import { DAY_MS, instantOf, offsetOf } from "../../rules/time";
import { foldWholeDays } from "./foldWholeDays";

// Awake, out of bed and awake in bed. The library's own list of stages lacks the last.
const AWAKE_STAGES = [1, 3, 7];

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

async function readAllPages(recordType, range) {
  const timeRangeFilter = filterOf(range);
  const records = [];
  let pageToken;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    // The last page's token is null on some phones and "" on others.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

export async function readHeartRate(range) {
  const records = await readAllPages("HeartRate", fromDayBefore(range));
  return records.flatMap(({ metadata, samples }) =>
    samples.map(({ time, beatsPerMinute }) => {
      const at = instantOf(time);
      return { externalId: `${metadata.id}/${at}`, at, value: beatsPerMinute };
    }),
  );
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
async function readHourlyTotals(range) {
  const buckets = await aggregateGroupByDuration({
    recordType: "Steps",
    timeRangeFilter: filterOf(range),
    timeRangeSlicer: { duration: "HOURS", length: 1 },
  });
  return buckets
    .filter(({ result }) => result.COUNT_TOTAL > 0)
    .map(({ startTime, zoneOffset, result }) => ({
      at: instantOf(startTime),
      count: result.COUNT_TOTAL,
      offset: zoneOffset === "Z" ? 0 : offsetOf(zoneOffset),
    }));
}

export async function readStepHours(range) {
  const records = await readAllPages("Steps", fromDayBefore(range));
  return foldWholeDays(await readHourlyTotals(range), records.map(spanOf));
}
