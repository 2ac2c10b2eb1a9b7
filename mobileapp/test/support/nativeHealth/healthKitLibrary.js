// Stands in for @kingstinct/react-native-healthkit, with replies shaped as in its src/specs.
import { MINUTE_MS } from "../../../src/rules/time";
import { nativeStore, stepTotals } from "./store";

const TYPES = {
  HKQuantityTypeIdentifierHeartRate: { type: "heartRate", unit: "count/min" },
  HKQuantityTypeIdentifierHeartRateVariabilitySDNN: { type: "hrv", unit: "ms" },
  HKQuantityTypeIdentifierStepCount: { type: "steps", unit: "count" },
  HKQuantityTypeIdentifierBodyMass: { type: "weight", unit: "kg" },
  HKCategoryTypeIdentifierSleepAnalysis: { type: "sleep" },
};
const SLEEP_VALUES = { inBed: 0, asleep: 1, awake: 2, light: 3, deep: 4, rem: 5 };

function recordsOf(identifier, askedUnit) {
  const { type, unit } = TYPES[identifier];
  if (askedUnit !== unit) throw new Error(`${identifier} would come in the user's own unit.`);
  return nativeStore.refused.includes(type) ? [] : nativeStore[type];
}

const toSample = ({ id, start, end = start, timeZone }) => ({
  uuid: id,
  startDate: new Date(start),
  endDate: new Date(end),
  metadata: timeZone ? { HKTimeZone: timeZone } : {},
});

const matching = (samples, { filter: { date }, limit }) =>
  samples
    .filter(({ startDate, endDate }) => endDate >= date.startDate && startDate < date.endDate)
    .slice(0, limit || undefined);

export const isHealthDataAvailable = jest.fn(() => true);
export const requestAuthorization = jest.fn(async () => true);
export const getRequestStatusForAuthorization = jest.fn(async () => 2);

export async function queryQuantitySamples(identifier, options) {
  const samples = recordsOf(identifier, options.unit).map((record) => ({
    ...toSample(record),
    quantity: record.value,
    unit: options.unit,
  }));
  return matching(samples, options);
}

export async function queryCategorySamples(identifier, options) {
  const samples = recordsOf(identifier).flatMap(({ stages = [{ stage: "asleep" }], ...night }) =>
    stages.map((stage, index) => ({
      ...toSample({ ...night, ...stage, id: `${night.id}-${index}` }),
      value: SLEEP_VALUES[stage.stage],
    })),
  );
  return matching(samples, options);
}

export async function queryStatisticsCollectionForQuantity(
  identifier,
  statistics,
  anchor,
  interval,
  { filter, unit },
) {
  if (recordsOf(identifier, unit).length === 0) return [];
  return stepTotals(anchor.getTime(), filter.date.endDate.getTime(), interval.minute * MINUTE_MS)
    .filter(({ record }) => record)
    .map(({ start, end, total }) => ({
      startDate: new Date(start),
      endDate: new Date(end),
      sumQuantity: statistics.includes("cumulativeSum") ? { quantity: total, unit } : undefined,
    }));
}
