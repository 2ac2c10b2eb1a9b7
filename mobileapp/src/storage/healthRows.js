// What sync does to the three tables that hold health rows beside manual ones.
import { dateOf } from "../rules/time";

function healthRowsIn(table, timeColumn, otherColumns) {
  const columns = [timeColumn, ...otherColumns];
  const list = (sqlOf) => columns.map(sqlOf).join(", ");

  return {
    async readNewestTime(database) {
      const newest = await database.first(
        `SELECT "${timeColumn}" AS time FROM ${table} WHERE source = 'health'
         ORDER BY time DESC LIMIT 1`,
      );
      return newest?.time ?? null;
    },

    /**
     * Stores the `rows` that were read from the instant `from` on, and deletes the health rows that
     * are no longer among them. An empty stretch may be a refusal or a new phone, so nothing before
     * the date of the earliest row is deleted.
     */
    async mirror(database, rows, from) {
      if (rows.length === 0) return;
      const [firstDate] = rows.map((row) => dateOf(row[timeColumn])).sort();
      const json = JSON.stringify(rows);
      await database.run(
        `DELETE FROM ${table}
         WHERE source = 'health' AND "${timeColumn}" >= ? AND unixepoch("${timeColumn}") >= ?
           AND id NOT IN (SELECT value ->> 'id' FROM json_each(?))`,
        [firstDate, from / 1000, json],
      );
      await database.run(
        `INSERT INTO ${table} (id, source, ${list((column) => `"${column}"`)})
         SELECT value ->> 'id', 'health', ${list((column) => `value ->> '${column}'`)}
         FROM json_each(?) WHERE true
         ON CONFLICT (id) DO UPDATE SET ${list((column) => `"${column}" = excluded."${column}"`)}`,
        [json],
      );
    },
  };
}

export const healthSleep = healthRowsIn("sleepSessions", "end", ["start", "externalId"]);
export const healthSteps = healthRowsIn("stepBuckets", "hourStart", ["count", "isDayLong"]);
export const healthWeights = healthRowsIn("weightEntries", "at", ["kg", "externalId"]);
