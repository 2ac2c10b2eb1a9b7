export const readWeightsFrom = (database, firstDate) =>
  database.all("SELECT * FROM weightEntries WHERE at >= ?", [firstDate]);

/** The newest `count` entries, newest first, and whether earlier ones exist. */
export async function readLatestWeights(database, count) {
  const rows = await database.all("SELECT * FROM weightEntries ORDER BY at DESC LIMIT ?", [
    count + 1,
  ]);
  return { entries: rows.slice(0, count), hasEarlier: rows.length > count };
}

export const writeManualWeight = (database, { id, kg, at }) =>
  database.run(
    `INSERT INTO weightEntries (id, kg, at, source) VALUES (?, ?, ?, 'manual')
     ON CONFLICT (id) DO UPDATE SET kg = excluded.kg, at = excluded.at`,
    [id, kg, at],
  );

export const deleteManualWeight = (database, id) =>
  database.run("DELETE FROM weightEntries WHERE id = ? AND source = 'manual'", [id]);
