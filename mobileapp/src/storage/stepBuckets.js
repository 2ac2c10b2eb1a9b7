import { addDays } from "../rules/dates";

/** The buckets of these dates and of a day either side, since a waking day reaches into those. */
export const readStepsAround = (database, firstDate, lastDate) =>
  database.all(
    "SELECT * FROM stepBuckets WHERE hourStart >= ? AND hourStart < ? ORDER BY hourStart",
    [addDays(firstDate, -1), addDays(lastDate, 2)],
  );

/** The `{ hourStart }` of each health bucket from a date on, in the order they were stored. */
export const readSyncedHoursFrom = (database, firstDate) =>
  database.all(
    `SELECT hourStart FROM stepBuckets INDEXED BY stepBucketsByHour
     WHERE source = 'health' AND hourStart >= ? ORDER BY rowid`,
    [firstDate],
  );

export const writeManualSteps = (database, { id, hourStart, count }) =>
  database.run(
    `INSERT INTO stepBuckets (id, hourStart, count, source) VALUES (?, ?, ?, 'manual')
     ON CONFLICT (id) DO UPDATE SET hourStart = excluded.hourStart, count = excluded.count`,
    [id, hourStart, count],
  );

export const deleteManualSteps = (database, id) =>
  database.run("DELETE FROM stepBuckets WHERE id = ? AND source = 'manual'", [id]);
