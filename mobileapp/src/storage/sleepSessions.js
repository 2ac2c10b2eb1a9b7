import { addDays } from "../rules/dates";

// A session can overlap one that ends a day away, or two with a change of time zone between them.
const OVERLAP_DAYS = 2;

/** The sessions that end on these dates, and their neighbours, which may hide them. */
export const readSleepAround = (database, firstDate, lastDate) =>
  database.all(
    `SELECT id, start, "end", source FROM sleepSessions WHERE "end" >= ? AND "end" < ?`,
    [addDays(firstDate, -OVERLAP_DAYS), addDays(lastDate, OVERLAP_DAYS + 1)],
  );

/** The time at which the last session before a date ended, or null. */
export async function readLastWakeBefore(database, date) {
  const row = await database.first(`SELECT max("end") AS wake FROM sleepSessions WHERE "end" < ?`, [
    date,
  ]);
  return row.wake;
}

export const writeManualSleep = (database, { id, start, end }) =>
  database.run(
    `INSERT INTO sleepSessions (id, start, "end", source) VALUES (?, ?, ?, 'manual')
     ON CONFLICT (id) DO UPDATE SET start = excluded.start, "end" = excluded."end"`,
    [id, start, end],
  );

export const deleteManualSleep = (database, id) =>
  database.run("DELETE FROM sleepSessions WHERE id = ? AND source = 'manual'", [id]);
