import { Database } from "node-sqlite3-wasm";
import { mkdirSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";

/** The part of an expo-sqlite connection that the app uses, on real SQLite. */
function connect(file) {
  const sqlite = new Database(file);
  // expo-sqlite starts with foreign keys off. This build needs the exclusive lock for WAL.
  sqlite.exec("PRAGMA foreign_keys = OFF; PRAGMA locking_mode = EXCLUSIVE");
  return {
    execAsync: async (sql) => sqlite.exec(sql),
    getAllAsync: async (sql, values) => sqlite.all(sql, values),
    getFirstAsync: async (sql, values) => sqlite.get(sql, values),
    runAsync: async (sql, values) => sqlite.run(sql, values),
    isInTransactionAsync: async () => sqlite.inTransaction,
    closeAsync: async () => sqlite.close(),
  };
}

export function createTestDatabases(folder) {
  mkdirSync(folder);
  const databases = {
    folder,
    /** The connection opened last, for a test to look at rows or to make a call fail. */
    connection: null,
    async open(name) {
      databases.connection = connect(path.join(folder, name));
      return databases.connection;
    },
    async remove(name) {
      const files = readdirSync(folder).filter((file) => file.startsWith(name));
      files.forEach((file) => rmSync(path.join(folder, file)));
    },
  };
  return databases;
}
