import { sessionsFromHealth } from "../rules/healthSleep";
import { bucketsFromHealth } from "../rules/healthSteps";
import { weightsFromHealth } from "../rules/healthWeights";
import { isInRange, midnightBefore, syncRange } from "../rules/syncRange";
import { DAY_MS, dateOf, instantOf, timeAtOffset } from "../rules/time";
import {
  deleteReplacedSleep,
  healthSleep,
  healthSteps,
  healthWeights,
} from "../storage/healthRows";
import {
  HEART_RATE_MEASURE,
  mirrorHeartSamples,
  readNewestHeartTime,
} from "../storage/heartSamples";
import { readSleepAround } from "../storage/sleepSessions";
import { readSyncedHoursFrom } from "../storage/stepBuckets";
import { readWeightsFrom } from "../storage/weightEntries";

/** The first and last date that a range of instants can touch, in any zone. */
const datesOf = ({ from, to }) => ({
  firstDate: dateOf(timeAtOffset(from - DAY_MS, 0)),
  lastDate: dateOf(timeAtOffset(to + DAY_MS, 0)),
});

const rowsIn = (range, timeField, rows) =>
  rows.filter((row) => isInRange(instantOf(row[timeField]), range));

async function storeSleepPieces(database, records, { range, timeZone }) {
  const { firstDate, lastDate } = datesOf(range);
  const stored = await readSleepAround(database, firstDate, lastDate);
  const sessions = rowsIn(range, "end", sessionsFromHealth(records, { stored, timeZone }));
  await deleteReplacedSleep(database, sessions, firstDate);
  await healthSleep.mirror(database, sessions, range);
}

async function storeStepHours(database, records, { range, timeZone }) {
  const { firstDate, lastDate } = datesOf(range);
  const storedHours = await readSyncedHoursFrom(database, firstDate);
  const sleep = await readSleepAround(database, firstDate, lastDate);
  const buckets = bucketsFromHealth(records, { storedHours, sleep, timeZone });
  await healthSteps.mirror(database, rowsIn(range, "hourStart", buckets), range);
}

async function storeWeights(database, records, { range, timeZone }) {
  const stored = await readWeightsFrom(database, datesOf(range).firstDate);
  const entries = weightsFromHealth(records, { stored, timeZone });
  await healthWeights.mirror(database, entries, range);
}

const heartType = (name, measure) => ({
  name,
  readNewestTime: (database) => readNewestHeartTime(database, measure),
  async store(database, records, { range, timeZone }) {
    // Some watches write 0 for a reading that failed.
    const samples = records.filter(({ at, value }) => isInRange(at, range) && value > 0);
    if (samples.length === 0) return;
    const earliest = samples.reduce((least, { at }) => Math.min(least, at), Infinity);
    const from = midnightBefore(earliest, timeZone);
    await mirrorHeartSamples(database, measure, samples, { from, to: range.to });
  },
});

// Sleep comes before steps, whose offsets can depend on it. Both are read with a margin on either
// side, so that a night, an hour or a day's total that crosses the range's edge arrives whole.
const typesOf = ({ hrvMeasure }) => [
  // Sleep is cheap to read, so it always reaches as far back as if none were stored.
  { name: "sleep", readNewestTime: () => null, store: storeSleepPieces, margin: DAY_MS },
  {
    name: "steps",
    readNewestTime: healthSteps.readNewestTime,
    store: storeStepHours,
    margin: DAY_MS,
  },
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
  for (const { name, readNewestTime, store, margin = 0 } of typesOf(device.health)) {
    const newestStored = await readNewestTime(database);
    const range = syncRange({ now, lastSyncAt, newestStored, timeZone });
    const records = await device.health.read[name]({
      from: range.from - margin,
      to: range.to + margin,
    });
    answers.push({ store, records, range });
  }

  await database.transaction(async (transaction) => {
    for (const { store, records, range } of answers) {
      await store(transaction, records, { range, timeZone });
    }
  });
  return answers.some(({ records }) => records.length > 0);
}
