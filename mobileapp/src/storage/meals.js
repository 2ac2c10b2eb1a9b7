import { addDays } from "../rules/dates";

/** The meals of these dates and of a day either side, since a waking day reaches into those. */
export const readMealsAround = (database, firstDate, lastDate) =>
  database.all("SELECT id, takenAt, label FROM meals WHERE takenAt >= ? AND takenAt < ?", [
    addDays(firstDate, -1),
    addDays(lastDate, 2),
  ]);

const SHOWN_FIELDS = "id, takenAt, label, note, photoName, timeSource";

export const readMeal = (database, id) =>
  database.first(`SELECT ${SHOWN_FIELDS} FROM meals WHERE id = ?`, [id]);

/** The meals from one wall time up to another. */
export const readMealsBetween = (database, from, before) =>
  database.all(`SELECT ${SHOWN_FIELDS} FROM meals WHERE takenAt >= ? AND takenAt < ?`, [
    from,
    before,
  ]);

/** The time of the meal `count` places back from a wall time, or null if there are fewer. */
export async function readMealTimeBack(database, before, count) {
  const row = await database.first(
    "SELECT takenAt FROM meals WHERE takenAt < ? ORDER BY takenAt DESC LIMIT 1 OFFSET ?",
    [before, count - 1],
  );
  return row?.takenAt ?? null;
}

/** Adds a meal or edits one. A changed time is no longer the photo's. */
export const writeMeal = (database, { id, takenAt, label, note, createdAt }) =>
  database.run(
    `INSERT INTO meals (id, takenAt, label, note, timeSource, createdAt)
     VALUES (?, ?, ?, ?, 'manual', ?)
     ON CONFLICT (id) DO UPDATE SET
       timeSource = iif(takenAt = excluded.takenAt, timeSource, 'manual'),
       takenAt = excluded.takenAt,
       label = excluded.label,
       note = excluded.note`,
    [id, takenAt, label, note, createdAt],
  );

/** False if a meal already has this photo's hash or shot. */
export async function insertPhotoMeal(database, meal) {
  const { id, takenAt, label, photoName, photoHash, photoShot, timeSource, createdAt } = meal;
  const { changes } = await database.run(
    `INSERT INTO meals (id, takenAt, label, photoName, photoHash, photoShot, timeSource, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO NOTHING`,
    [id, takenAt, label, photoName, photoHash, photoShot, timeSource, createdAt],
  );
  return changes === 1;
}

export const deleteMealRow = (database, id) => database.run("DELETE FROM meals WHERE id = ?", [id]);

export async function isPhotoSaved(database, { hash, shot }) {
  const sql = "SELECT 1 FROM meals WHERE photoHash = ? OR photoShot = ?";
  return (await database.first(sql, [hash, shot])) !== null;
}

export async function readNamesWithoutMeal(database, photoNames) {
  const rows = await database.all(
    "SELECT value FROM json_each(?) EXCEPT SELECT photoName FROM meals",
    [JSON.stringify(photoNames)],
  );
  return rows.map((row) => row.value);
}
