import { randomBytes } from "node:crypto";
import { after, before, beforeEach } from "node:test";
import { Client } from "pg";
import { migrate } from "../../src/database/migrate.js";

const LOCAL_SERVER = "postgres://postgres:postgres@localhost:5432/postgres";
const serverUrl = process.env.TEST_DATABASE_URL || LOCAL_SERVER;

export async function runSql(url, text) {
  const client = new Client({ connectionString: url });
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** Makes an empty database with a name of its own. */
export async function createDatabase() {
  const name = `daykeel_test_${randomBytes(6).toString("hex")}`;
  await runSql(serverUrl, `CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => runSql(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/** Gives the enclosing suite a migrated database, emptied before each test. */
export function setUpDatabase() {
  let database;
  const query = (text) => runSql(database.url, text);

  async function listTables() {
    const rows = await query(`SELECT tablename FROM pg_tables
      WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`);
    return rows.map((row) => row.tablename);
  }

  const rowsOf = (table) => query(`SELECT * FROM ${table}`);

  before(async () => {
    database = await createDatabase();
    await migrate(database.url);
  });
  beforeEach(async () => query(`TRUNCATE ${(await listTables()).join(", ")}`));
  after(() => database?.drop());

  return {
    get url() {
      return database.url;
    },
    rowsOf,
    allRows: async () => (await Promise.all((await listTables()).map(rowsOf))).flat(),
  };
}
