// Stands in for react-native-health-connect, with replies shaped as its Kotlin records make them.
import { MINUTE_MS, instantOf, offsetOf } from "../../../src/rules/time";
import { nativeStore, stepTotals } from "./store";

const PAGE_SIZE = 1000;
const MOST_BUCKETS = 5000;
const DURATIONS_MS = { MINUTES: MINUTE_MS };
const STAGES = { awake: 1, asleep: 2, light: 4, deep: 5, rem: 6, inBed: 7 };
const TYPES = {
  HeartRate: "heartRate",
  HeartRateVariabilityRmssd: "hrv",
  SleepSession: "sleep",
  Steps: "steps",
  Weight: "weight",
};

// Java leaves out a zero fraction, and writes a zero offset as Z.
const utc = (time) => new Date(time).toISOString().replace(".000", "");
const zoneId = (time) => (offsetOf(time) === 0 ? "Z" : time.slice(-6));

function toRecord(recordType, { id, start, end = start, value, timeZone, stages = [] }) {
  const zoneOf = (time) =>
    timeZone ? { id: zoneId(time), totalSeconds: offsetOf(time) * 60 } : null;
  const moment = { time: utc(start), zoneOffset: zoneOf(start) };
  const span = {
    startTime: utc(start),
    endTime: utc(end),
    startZoneOffset: zoneOf(start),
    endZoneOffset: zoneOf(end),
  };
  const beats = [...new Set([start, end])].map((at) => ({ time: utc(at), beatsPerMinute: value }));
  const toStage = (stage) => ({
    startTime: utc(stage.start),
    endTime: utc(stage.end),
    stage: STAGES[stage.stage],
  });
  const fields = {
    HeartRate: { ...span, samples: beats },
    HeartRateVariabilityRmssd: { ...moment, heartRateVariabilityMillis: value },
    SleepSession: { ...span, stages: stages.map(toStage) },
    Steps: { ...span, count: value },
    Weight: { ...moment, weight: { inKilograms: value, inPounds: value * 2.2046 } },
  };
  return { ...fields[recordType], metadata: { id } };
}

const isGranted = (recordType) => !nativeStore.refused.includes(TYPES[recordType]);

function requireGrant(recordType) {
  if (isGranted(recordType)) return;
  throw Object.assign(new Error(`No permission for ${recordType}`), { code: "PERMISSION_ERROR" });
}

export const SdkAvailabilityStatus = {
  SDK_UNAVAILABLE: 1,
  SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
  SDK_AVAILABLE: 3,
};

export const getSdkStatus = jest.fn(async () => SdkAvailabilityStatus.SDK_AVAILABLE);
export const initialize = async () => true;
export const requestPermission = jest.fn(getGrantedPermissions);

export async function getGrantedPermissions() {
  return Object.keys(TYPES)
    .filter(isGranted)
    .map((recordType) => ({ accessType: "read", recordType }));
}

export const readRecords = jest.fn(async (recordType, { timeRangeFilter, pageToken }) => {
  requireGrant(recordType);
  const [from, to] = [timeRangeFilter.startTime, timeRangeFilter.endTime].map(instantOf);
  const found = nativeStore[TYPES[recordType]].filter(
    ({ start }) => instantOf(start) >= from && instantOf(start) < to,
  );
  const first = Number(pageToken ?? 0);
  const next = first + PAGE_SIZE;
  return {
    records: found.slice(first, next).map((record) => toRecord(recordType, record)),
    pageToken: next < found.length ? String(next) : "",
  };
});

export async function aggregateGroupByDuration({ recordType, timeRangeFilter, timeRangeSlicer }) {
  requireGrant(recordType);
  const { startTime, endTime } = timeRangeFilter;
  const length = timeRangeSlicer.length * DURATIONS_MS[timeRangeSlicer.duration];
  const totals = stepTotals(instantOf(startTime), instantOf(endTime), length);
  if (totals.length > MOST_BUCKETS) throw new Error("Too many buckets");
  return totals.map(({ start, end, total, record }) => ({
    startTime: utc(start),
    endTime: utc(end),
    zoneOffset: record ? zoneId(record.start) : "Z",
    result: { COUNT_TOTAL: Math.floor(total), dataOrigins: [] },
  }));
}
