import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { openDatabase } from "../../src/storage/database";
import { writeLeftOutMark } from "../../src/storage/dayMarks";
import { openTestAccount } from "../support/testAccount";
import { createTestDevice } from "../support/testDevice";

const mark = (database, date) => writeLeftOutMark(database, date, true);
const markedDates = (database) => database.all("SELECT date FROM dayMarks");

const markThenFail = (database) =>
  database.transaction(async (transaction) => {
    await mark(transaction, "2027-03-01");
    throw new Error("halfway");
  });

async function withoutMigrating(databases, work) {
  const connection = await databases.open("ada");
  const result = await work(connection);
  await connection.closeAsync();
  return result;
}

test("a transaction that fails leaves nothing behind", async () => {
  const { database } = await openTestAccount();
  await expect(markThenFail(database)).rejects.toThrow("halfway");
  expect(await markedDates(database)).toEqual([]);
});

test("a write made while a transaction is open does not share its fate", async () => {
  const { database } = await openTestAccount();
  await Promise.allSettled([markThenFail(database), mark(database, "2027-03-02")]);
  expect(await markedDates(database)).toEqual([{ date: "2027-03-02" }]);
});

test("foreign keys are enforced", async () => {
  const { database } = await openTestAccount();
  expect(await database.first("PRAGMA foreign_keys")).toEqual({ foreign_keys: 1 });
});

test("a closed account refuses writes to its database and its settings", async () => {
  const account = await openTestAccount();
  await account.close();
  await expect(mark(account.database, "2027-03-01")).rejects.toThrow("closed");
  await expect(account.settings.update({ late: true })).rejects.toThrow("closed");
});

test("a migration that fails leaves the database as it was", async () => {
  const { databases } = createTestDevice();
  await withoutMigrating(databases, (raw) => raw.execAsync("CREATE TABLE meals (inTheWay)"));

  await expect(openDatabase(databases, "ada")).rejects.toThrow("table meals already exists");
  const tables = await withoutMigrating(databases, (raw) =>
    raw.getAllAsync("SELECT name FROM sqlite_schema"),
  );
  expect(tables).toEqual([{ name: "meals" }]);
});

test("a database from a newer app is refused", async () => {
  const { databases } = createTestDevice();
  await withoutMigrating(databases, (raw) => raw.execAsync("PRAGMA user_version = 999"));
  await expect(openDatabase(databases, "ada")).rejects.toThrow("newer than this app");
});

test("a damaged file is refused and never wiped", async () => {
  const { databases } = createTestDevice();
  const file = path.join(databases.folder, "ada");
  const damaged = "no longer a database ".repeat(100);
  writeFileSync(file, damaged);

  await expect(openDatabase(databases, "ada")).rejects.toThrow("not a database");
  expect(readFileSync(file, "utf8")).toBe(damaged);
});
