/** Oldest first. */
export async function readCheckedDates(database, habitId, firstDate) {
  const rows = await database.all(
    "SELECT date FROM habitChecks WHERE habitId = ? AND date >= ? ORDER BY date",
    [habitId, firstDate],
  );
  return rows.map((row) => row.date);
}

export const readLastCountedCheck = (database, habitId, lastDate) =>
  database.first(
    `SELECT date, streak FROM habitChecks WHERE habitId = ? AND date <= ? AND streak > 0
     ORDER BY date DESC LIMIT 1`,
    [habitId, lastDate],
  );

export async function readBestStreak(database, habitId, lastDate) {
  const best = await database.first(
    `SELECT streak FROM habitChecks INDEXED BY habitChecksByStreak
     WHERE habitId = ? AND date <= ? ORDER BY streak DESC LIMIT 1`,
    [habitId, lastDate],
  );
  return best?.streak ?? 0;
}

// Without MATERIALIZED, SQLite would go through the list once for each of the habit's checks.
export const writeStreaks = (database, habitId, checks) =>
  database.run(
    `WITH counted AS MATERIALIZED (
       SELECT value ->> 'date' AS date, value ->> 'streak' AS streak FROM json_each(?)
     )
     UPDATE habitChecks SET streak = counted.streak FROM counted
     WHERE habitId = ? AND habitChecks.date = counted.date`,
    [JSON.stringify(checks), habitId],
  );

export const insertCheck = (database, { id, habitId, date }) =>
  database.run(
    `INSERT INTO habitChecks (id, habitId, date) VALUES (?, ?, ?)
     ON CONFLICT (habitId, date) DO NOTHING`,
    [id, habitId, date],
  );

export const deleteCheck = (database, { habitId, date }) =>
  database.run("DELETE FROM habitChecks WHERE habitId = ? AND date = ?", [habitId, date]);
