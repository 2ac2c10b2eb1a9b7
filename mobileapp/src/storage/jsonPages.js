// SQLite writes the JSON itself, which is several times faster than handing over each row.

const ROWS_PER_PAGE = 1000;

const asList = (column) => `json(${column})`;
const asFlag = (column) => `json(CASE ${column} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;

// SQLite has no lists and no true or false, but JSON does.
const CONVERSIONS = {
  chatMessages: { citations: asList },
  dayMarks: { isDayOff: asFlag, leftOut: asFlag },
  habits: { days: asList, archived: asFlag },
  stepBuckets: { isDayLong: asFlag },
  users: { daysOff: asList },
};

/** The `name` and `columns` of each table, and its `key`, which has to be one column. */
export async function readTables(database) {
  const tables = await database.all(
    `SELECT tables.name, json_group_array(columns.name) AS columns,
       max(columns.name) FILTER (WHERE columns.pk > 0) AS key
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite%'
     GROUP BY tables.name`,
  );
  return tables.map((table) => ({ ...table, columns: JSON.parse(table.columns) }));
}

function fieldOf(tableName, column) {
  const convert = CONVERSIONS[tableName]?.[column];
  return `'${column}', ${convert ? convert(`"${column}"`) : `"${column}"`}`;
}

/**
 * The rows after those of `lastPage`, or a table's first rows. `json` holds an object a line, with
 * commas between, and is null past the end.
 */
export function readJsonPage(database, { name, columns, key }, lastPage) {
  const fields = columns.map((column) => fieldOf(name, column)).join(", ");
  const after = lastPage ? `WHERE "${key}" > ?` : "";
  return database.first(
    `SELECT group_concat(json_object(${fields}), ',\n') AS json, max("${key}") AS lastKey
     FROM (SELECT * FROM "${name}" ${after} ORDER BY "${key}" LIMIT ${ROWS_PER_PAGE})`,
    lastPage ? [lastPage.lastKey] : [],
  );
}
