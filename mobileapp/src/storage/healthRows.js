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
     * Stores the `rows` of a range of instants, and deletes the health rows there that are no
     * longer among them. An empty stretch may be a refusal or a new phone, so nothing before the
     * date of the earliest row is deleted.
     */
    async mirror(database, rows, { from, to }) {
      if (rows.length === 0) return;
      const [firstDate] = rows.map((row) => dateOf(row[timeColumn])).sort();
      const json = JSON.stringify(rows);
      await database.run(
        `DELETE FROM ${table}
         WHERE source = 'health' AND "${timeColumn}" >= ?
           AND unixepoch("${timeColumn}") >= ? AND unixepoch("${timeColumn}") < ?
           AND id NOT IN (SELECT value ->> 'id' FROM json_each(?))`,
        [firstDate, from / 1000, to / 1000, json],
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

/** A night that has grown can come back with another id and date, so overlap finds its old copy. */
export const deleteReplacedSleep = (database, sessions, firstDate) =>
  database.run(
    `DELETE FROM sleepSessions AS stored
     WHERE source = 'health' AND "end" >= ? AND EXISTS (
       SELECT 1 FROM json_each(?)
       WHERE value ->> 'id' <> stored.id
         AND unixepoch(value ->> 'start') < unixepoch(stored."end")
         AND unixepoch(value ->> 'end') > unixepoch(stored.start)
     )`,
    [firstDate, JSON.stringify(sessions)],
  );
