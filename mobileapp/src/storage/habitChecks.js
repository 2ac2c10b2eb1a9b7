/** Oldest first. They come as one JSON value, because years of rows are slow to hand over singly. */
export async function readCheckedDates(database, habitId) {
  const { dates } = await database.first(
    `SELECT json_group_array(date) AS dates
     FROM (SELECT date FROM habitChecks WHERE habitId = ? ORDER BY date)`,
    [habitId],
  );
  return JSON.parse(dates);
}

export const insertCheck = (database, { id, habitId, date }) =>
  database.run(
    `INSERT INTO habitChecks (id, habitId, date) VALUES (?, ?, ?)
     ON CONFLICT (habitId, date) DO NOTHING`,
    [id, habitId, date],
  );

export const deleteCheck = (database, { habitId, date }) =>
  database.run("DELETE FROM habitChecks WHERE habitId = ? AND date = ?", [habitId, date]);
