export async function readDayMarks(database, firstDate, lastDate) {
  const rows = await database.all("SELECT * FROM dayMarks WHERE date BETWEEN ? AND ?", [
    firstDate,
    lastDate,
  ]);
  return rows.map(({ date, isDayOff, leftOut }) => ({
    date,
    isDayOff: isDayOff === null ? null : isDayOff === 1,
    leftOut: leftOut === 1,
  }));
}

/** Null hands the date back to the weekly setting. */
export const writeDayOffMark = (database, date, isDayOff) =>
  database.run(
    `INSERT INTO dayMarks (date, isDayOff) VALUES (?, ?)
     ON CONFLICT (date) DO UPDATE SET isDayOff = excluded.isDayOff`,
    [date, isDayOff],
  );

export const writeLeftOutMark = (database, date, leftOut) =>
  database.run(
    `INSERT INTO dayMarks (date, leftOut) VALUES (?, ?)
     ON CONFLICT (date) DO UPDATE SET leftOut = excluded.leftOut`,
    [date, leftOut],
  );
