// Runs before the tests, so that a missing database gives one message and not one for each test.
import { createDatabase } from "./database.js";

try {
  const database = await createDatabase();
  await database.drop();
} catch (error) {
  console.error(
    `The API's tests need PostgreSQL, and could not make a database: ${error.message || error.code}\n` +
      "Start PostgreSQL 13 or later, or set TEST_DATABASE_URL to a server whose user may create\n" +
      "databases, such as postgres://postgres:postgres@localhost:5432/postgres (the default).",
  );
  process.exitCode = 1;
}
