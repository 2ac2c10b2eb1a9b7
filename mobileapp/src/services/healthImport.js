import { sessionsFromHealth } from "../rules/healthSleep";
import { bucketsFromHealth } from "../rules/healthSteps";
import { weightsFromHealth } from "../rules/healthWeights";
import { midnightBefore, syncRange } from "../rules/syncRange";
import { DAY_MS, dateOf, timeAtOffset } from "../rules/time";
import { healthSleep, healthSteps, healthWeights } from "../storage/healthRows";
import {
  HEART_RATE_MEASURE,
  mirrorHeartSamples,
  readNewestHeartTime,
} from "../storage/heartSamples";
import { readSleepAround } from "../storage/sleepSessions";
import { readStepsAround } from "../storage/stepBuckets";
import { readWeightsFrom } from "../storage/weightEntries";

/** The first and last date that a range of instants can touch, in any zone. */
const datesOf = ({ from, to }) => ({
  firstDate: dateOf(timeAtOffset(from - DAY_MS, 0)),
  lastDate: dateOf(timeAtOffset(to + DAY_MS, 0)),
});

async function storeSleepPieces(database, records, { range, timeZone }) {
  const { firstDate, lastDate } = datesOf(range);
  const stored = await readSleepAround(database, firstDate, lastDate);
  const sessions = sessionsFromHealth(records, { stored, from: range.from, timeZone });
  await healthSleep.mirror(database, sessions, range.from);
}

async function storeStepHours(database, records, { range, timeZone }) {
  const { firstDate, lastDate } = datesOf(range);
  const stored = await readStepsAround(database, firstDate, lastDate);
  const sleep = await readSleepAround(database, firstDate, lastDate);
  const buckets = bucketsFromHealth(records, { stored, sleep, timeZone });
  await healthSteps.mirror(database, buckets, range.from);
}

async function storeWeights(database, records, { range, timeZone }) {
  const stored = await readWeightsFrom(database, datesOf(range).firstDate);
  const entries = weightsFromHealth(records, { stored, timeZone });
  await healthWeights.mirror(database, entries, range.from);
}

const heartType = (name, measure) => ({
  name,
  readNewestTime: (database) => readNewestHeartTime(database, measure),
  async store(database, records, { range, timeZone }) {
    // Some watches write 0 for a reading that failed.
    const samples = records.filter(({ at, value }) => at >= range.from && value > 0);
    if (samples.length === 0) return;
    const earliest = samples.reduce((least, { at }) => Math.min(least, at), Infinity);
    await mirrorHeartSamples(database, measure, samples, midnightBefore(earliest, timeZone));
  },
});

// Sleep comes before steps, whose offsets can depend on it. It is read from a day earlier, so
// that a night which began before the range arrives whole.
const typesOf = ({ hrvMeasure }) => [
  {
    name: "sleep",
    readNewestTime: healthSleep.readNewestTime,
    store: storeSleepPieces,
    headStart: DAY_MS,
  },
  { name: "steps", readNewestTime: healthSteps.readNewestTime, store: storeStepHours },
  { name: "weight", readNewestTime: healthWeights.readNewestTime, store: storeWeights },
  heartType("heartRate", HEART_RATE_MEASURE),
  heartType("hrv", hrvMeasure),
];

/**
 * Reads every type, and only then stores them in one transaction, so that a failure changes
 * nothing. Gives whether the store had any record at all.
 */
export async function importHealth({ database, device }, { now, lastSyncAt }) {
  const timeZone = device.clock.timeZone();
  const answers = [];
  for (const { name, readNewestTime, store, headStart = 0 } of typesOf(device.health)) {
    const newestStored = await readNewestTime(database);
    const range = syncRange({ now, lastSyncAt, newestStored, timeZone });
    const records = await device.health.read[name]({ ...range, from: range.from - headStart });
    answers.push({ store, records, range });
  }

  await database.transaction(async (transaction) => {
    for (const { store, records, range } of answers) {
      await store(transaction, records, { range, timeZone });
    }
  });
  return answers.some(({ records }) => records.length > 0);
}
