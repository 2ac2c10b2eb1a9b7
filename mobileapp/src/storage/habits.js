const toHabit = (row) => ({ ...row, days: JSON.parse(row.days), archived: row.archived === 1 });

/** In the order they were added. */
export async function readHabits(database, { archived }) {
  const rows = await database.all("SELECT * FROM habits WHERE archived = ? ORDER BY rowid", [
    archived,
  ]);
  return rows.map(toHabit);
}

export async function readHabit(database, id) {
  const row = await database.first("SELECT * FROM habits WHERE id = ?", [id]);
  return row && toHabit(row);
}

export const writeHabit = (database, { id, name, days, reminderTime, createdAt }) =>
  database.run(
    `INSERT INTO habits (id, name, days, reminderTime, createdAt) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, days = excluded.days, reminderTime = excluded.reminderTime`,
    [id, name, JSON.stringify(days), reminderTime, createdAt],
  );

export const writeHabitArchived = (database, id, archived) =>
  database.run("UPDATE habits SET archived = ? WHERE id = ?", [archived, id]);

/** Its checks go with it, through their foreign key. */
export const deleteHabit = (database, id) => database.run("DELETE FROM habits WHERE id = ?", [id]);
