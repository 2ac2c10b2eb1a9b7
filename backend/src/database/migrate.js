import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { SECOND_MS } from "../time.js";

const CONNECT_TIMEOUT_MS = 30 * SECOND_MS;

/** Brings the schema up to date, and gives the names of the migrations that it ran. */
export async function migrate(databaseUrl) {
  try {
    const migrations = await runner({
      databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS },
      dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
      direction: "up",
      migrationsTable: "schema_migrations",
      singleTransaction: true,
      // Servers that start together take turns. The default is for the second to fail.
      advisoryLockMode: "wait",
      log: () => {},
    });
    return migrations.map(({ name }) => name);
  } catch (cause) {
    // When every address of a host refuses, Node's error has a code and no message.
    const problem = cause.message || cause.code;
    throw new Error(`The database at DATABASE_URL could not be migrated: ${problem}`, { cause });
  }
}
