import { addDays } from "../rules/dates";

export const HEART_RATE_MEASURE = "bpm";

const UTC_TIME = "'%Y-%m-%dT%H:%M:%S+00:00'";

/** The samples of one measure that can fall in a night that ends on these dates, in any zone. */
export const readHeartSamplesAround = (database, measure, firstDate, lastDate) =>
  database.all("SELECT at, value FROM heartSamples WHERE measure = ? AND at >= ? AND at < ?", [
    measure,
    addDays(firstDate, -2),
    addDays(lastDate, 2),
  ]);

/**
 * The mean heart rate in each of `nights`, or null. A watch can write a sample a second, which is
 * too many to bring out of the database.
 */
export async function readSleepingHeartRates(database, nights) {
  const rows = await database.all(
    `SELECT (
       SELECT avg(value) FROM heartSamples
       WHERE measure = ?
         AND at >= strftime(${UTC_TIME}, night.value ->> 'start')
         AND at <= strftime(${UTC_TIME}, night.value ->> 'end')
     ) AS mean
     FROM json_each(?) AS night ORDER BY night.key`,
    [HEART_RATE_MEASURE, JSON.stringify(nights)],
  );
  return rows.map((row) => row.mean);
}

export async function readNewestHeartTime(database, measure) {
  const row = await database.first("SELECT max(at) AS time FROM heartSamples WHERE measure = ?", [
    measure,
  ]);
  return row.time;
}

async function deleteOthers(database, measure, samples, { from, to }) {
  const stored = await database.first(
    `SELECT json_group_array(externalId) AS ids FROM heartSamples
     WHERE measure = ?
       AND at >= strftime(${UTC_TIME}, ?, 'unixepoch')
       AND at < strftime(${UTC_TIME}, ?, 'unixepoch')`,
    [measure, from / 1000, to / 1000],
  );
  const kept = new Set(samples.map((sample) => sample.externalId));
  const gone = JSON.parse(stored.ids).filter((id) => !kept.has(id));
  await database.run(
    "DELETE FROM heartSamples WHERE externalId IN (SELECT value FROM json_each(?))",
    [JSON.stringify(gone)],
  );
}

/**
 * Stores a HealthSource's samples, and deletes the others of that measure between the instants
 * `from` and `to`. They travel as one JSON text, since a statement for each costs three native
 * calls.
 */
export async function mirrorHeartSamples(database, measure, samples, range) {
  const kind = measure === HEART_RATE_MEASURE ? "hr" : "hrv";
  const json = JSON.stringify(samples.map(({ externalId, at, value }) => [externalId, at, value]));
  await deleteOthers(database, measure, samples, range);
  await database.run(
    `INSERT INTO heartSamples (kind, measure, source, externalId, at, value)
     SELECT ?, ?, 'health', value ->> 0,
       strftime(${UTC_TIME}, (value ->> 1) / 1000, 'unixepoch'), value ->> 2
     FROM json_each(?) WHERE true
     ON CONFLICT (externalId) DO UPDATE SET at = excluded.at, value = excluded.value
     WHERE (heartSamples.at, heartSamples.value) <> (excluded.at, excluded.value)`,
    [kind, measure, json],
  );
}
