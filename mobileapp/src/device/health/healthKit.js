import {
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from "@kingstinct/react-native-healthkit";
import { openURL } from "expo-linking";
import { withLongRecords } from "./withLongRecords";

const IDENTIFIERS = {
  heartRate: "HKQuantityTypeIdentifierHeartRate",
  hrv: "HKQuantityTypeIdentifierHeartRateVariabilitySDNN",
  sleep: "HKCategoryTypeIdentifierSleepAnalysis",
  steps: "HKQuantityTypeIdentifierStepCount",
  weight: "HKQuantityTypeIdentifierBodyMass",
};
const READ_ONLY = { toRead: Object.values(IDENTIFIERS) };

// HKAuthorizationRequestStatus and HKCategoryValueSleepAnalysis.
const ALREADY_ASKED = 2;
const IN_BED = 0;
const AWAKE = 2;

const filterOf = ({ from, to }) => ({ date: { startDate: new Date(from), endDate: new Date(to) } });

const spanOf = ({ startDate, endDate }) => ({ start: startDate.getTime(), end: endDate.getTime() });

// A limit of 0 means no limit.
const allIn = (range) => ({ filter: filterOf(range), limit: 0, ascending: true });

// Without a unit, values come in whichever the user prefers.
const readQuantities = (identifier, unit, range) =>
  queryQuantitySamples(identifier, { ...allIn(range), unit });

async function readHeart(identifier, unit, range) {
  const samples = await readQuantities(identifier, unit, range);
  return samples.map(({ uuid, startDate, quantity }) => ({
    externalId: uuid,
    at: startDate.getTime(),
    value: quantity,
  }));
}

async function readWeight(range) {
  const samples = await readQuantities(IDENTIFIERS.weight, "kg", range);
  return samples.map(({ uuid, startDate, quantity, metadata }) => ({
    externalId: uuid,
    at: startDate.getTime(),
    kg: quantity,
    timeZone: metadata?.HKTimeZone,
  }));
}

async function readSleepPieces(range) {
  const samples = await queryCategorySamples(IDENTIFIERS.sleep, allIn(range));
  return samples
    .filter((sample) => sample.value !== AWAKE)
    .map((sample) => ({
      externalId: sample.uuid,
      ...spanOf(sample),
      timeZone: sample.metadata?.HKTimeZone,
      isInBed: sample.value === IN_BED,
    }));
}

/** Statistics count a step once. Raw samples hold it twice, from the phone and from the watch. */
async function readStepTotals(range) {
  const quarters = await queryStatisticsCollectionForQuantity(
    IDENTIFIERS.steps,
    ["cumulativeSum"],
    new Date(range.from),
    { minute: 15 },
    { filter: filterOf(range), unit: "count" },
  );
  return quarters
    .filter((quarter) => quarter.sumQuantity)
    .map(({ startDate, sumQuantity }) => ({
      at: startDate.getTime(),
      count: sumQuantity.quantity,
    }));
}

async function readStepQuarters(range) {
  const samples = await readQuantities(IDENTIFIERS.steps, "count", range);
  const records = samples.map((sample) => ({ ...spanOf(sample), count: sample.quantity }));
  return withLongRecords(await readStepTotals(range), records);
}

/** iOS never says that reading was refused, so having asked counts as granted. */
async function checkPermission() {
  const status = await getRequestStatusForAuthorization(READ_ONLY);
  return status === ALREADY_ASKED ? "granted" : "unknown";
}

export default {
  name: "Apple Health",
  hrvMeasure: "SDNN",
  whereToAllow: "In the Health app, tap your picture, then Apps, then Daykeel.",

  availability: async () => (isHealthDataAvailable() ? "ready" : "absent"),
  checkPermission,
  async askPermission() {
    await requestAuthorization(READ_ONLY);
    return checkPermission();
  },
  // The switches are in the Health app, not on Daykeel's page in Settings.
  openSettings: () => openURL("x-apple-health://"),

  read: {
    heartRate: (range) => readHeart(IDENTIFIERS.heartRate, "count/min", range),
    hrv: (range) => readHeart(IDENTIFIERS.hrv, "ms", range),
    sleep: readSleepPieces,
    steps: readStepQuarters,
    weight: readWeight,
  },
};
