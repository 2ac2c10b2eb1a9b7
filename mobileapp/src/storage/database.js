import { migrate } from "./migrate";
import { createQueue } from "./queue";

/**
 * Opens and migrates a database. Every call waits its turn, because expo-sqlite lets an unrelated
 * query join an open transaction. Inside `transaction`, use the handle that it passes in.
 */
export async function openDatabase(databases, name) {
  const connection = await databases.open(name);
  const queue = createQueue();
  const direct = {
    all: (sql, values = []) => connection.getAllAsync(sql, values),
    first: (sql, values = []) => connection.getFirstAsync(sql, values),
    run: (sql, values = []) => connection.runAsync(sql, values),
    script: (sql) => connection.execAsync(sql),
  };

  async function transaction(work) {
    await direct.script("BEGIN");
    try {
      const result = await work(direct);
      await direct.script("COMMIT");
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and a second try would hide the cause.
      if (await connection.isInTransactionAsync()) await direct.script("ROLLBACK");
      throw error;
    }
  }

  const database = {
    all: (sql, values) => queue.inTurn(() => direct.all(sql, values)),
    first: (sql, values) => queue.inTurn(() => direct.first(sql, values)),
    run: (sql, values) => queue.inTurn(() => direct.run(sql, values)),
    transaction: (work) => queue.inTurn(() => transaction(work)),
    close: () => queue.close().then(() => connection.closeAsync()),
  };

  try {
    await direct.script("PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL");
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
