const ROWS_PER_PAGE = 1000;

/** The `name` of each table and its `key`, which in this database is always one column. */
export const readTables = (database) =>
  database.all(
    `SELECT tables.name, columns.name AS key
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.pk > 0
     ORDER BY tables.name`,
  );

/** The next rows of a table after `lastRow`, or its first rows. Empty at the end. */
export function readPage(database, { name, key }, lastRow) {
  const after = lastRow ? `WHERE "${key}" > ?` : "";
  return database.all(
    `SELECT * FROM "${name}" ${after} ORDER BY "${key}" LIMIT ${ROWS_PER_PAGE}`,
    lastRow ? [lastRow[key]] : [],
  );
}
