import { existsSync, readFileSync, readdirSync } from "node:fs";
import { datesEnding } from "../../src/rules/dates";
import { exportData } from "../../src/services/exportData";
import { updateSyncState } from "../../src/storage/syncState";
import { fillAccount } from "../support/fillAccount";
import { storeHabit } from "../support/habits";
import { storeHeartRows } from "../support/heartRows";
import { nightsEnding, storeSleep } from "../support/nights";
import { openTestAccount } from "../support/testAccount";
import { TODAY } from "../support/testDevice";

let account;
let sharing;

beforeEach(async () => {
  account = await openTestAccount();
  sharing = account.device.sharing;
});

async function exported() {
  await exportData(account);
  return JSON.parse(readFileSync(sharing.shared.at(-1), "utf8"));
}

function beforeEachPiece(listener) {
  const { createFile } = sharing;
  sharing.createFile = async (name) => {
    const file = await createFile(name);
    async function append(text) {
      listener(text);
      await file.append(text);
    }
    return { ...file, append };
  };
}

async function tableNames() {
  const tables = await account.database.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return tables.map(({ name }) => name);
}

function asStored(value) {
  if (typeof value === "boolean") return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

const rowAsStored = (row) =>
  Object.fromEntries(Object.entries(row).map(([field, value]) => [field, asStored(value)]));

test("an export holds every row of every table", async () => {
  await fillAccount(account);
  const { tables } = await exported();
  for (const name of await tableNames()) {
    const rows = await account.database.all(`SELECT * FROM ${name}`);
    expect({ name, isFilled: rows.length > 0 }).toEqual({ name, isFilled: true });
    expect(tables[name].map(rowAsStored)).toEqual(rows);
  }
});

test("every table has the one-column key that the export pages by", async () => {
  for (const name of await tableNames()) {
    const key = await account.database.all("SELECT name FROM pragma_table_info(?) WHERE pk", [
      name,
    ]);
    expect(key).toHaveLength(1);
  }
});

test.each([1000, 2500])("each of %i rows is exported once", async (count) => {
  const dates = datesEnding(TODAY, count);
  await storeHabit(account, { checked: dates });
  const { tables } = await exported();
  expect(tables.habitChecks.map(({ date }) => date).sort()).toEqual(dates);
});

test("no piece of the file holds more than a thousand rows", async () => {
  await storeHeartRows(account, 10_000);
  const rowCounts = [];
  beforeEachPiece((text) => rowCounts.push(text.split("externalId").length - 1));
  await exportData(account);
  expect(Math.max(...rowCounts)).toBe(1000);
});

test("an export gives its format version, its time and the settings", async () => {
  await updateSyncState(account.settings, { permission: "granted" });
  expect(await exported()).toMatchObject({
    formatVersion: 1,
    exportedAt: `${TODAY}T12:00:00+00:00`,
    settings: { sync: { permission: "granted" } },
  });
});

test("lists and flags are exported as JSON lists and flags", async () => {
  await fillAccount(account);
  expect((await exported()).tables).toMatchObject({
    chatMessages: [{ citations: [] }],
    dayMarks: [{ isDayOff: null, leftOut: true }],
    habits: [{ days: [0, 1, 2, 3, 4, 5, 6], archived: false }],
    stepBuckets: [{ isDayLong: false }],
    users: [{ daysOff: [0, 6] }],
  });
});

test.each(['"]}, \\ 朝ごはん 🌞', "[1,2]"])("the text %s stays text", async (name) => {
  await storeHabit(account, { name });
  expect((await exported()).tables.habits[0].name).toBe(name);
});

test("only the latest export is kept on the phone", async () => {
  await exportData(account);
  account.device.clock.set({ now: "2027-03-20T08:00:00+00:00" });
  await exportData(account);
  expect(readdirSync(sharing.folder)).toEqual(["daykeel-2027-03-20.json"]);
});

test("an export that fails midway leaves no file", async () => {
  beforeEachPiece((text) => {
    if (text.includes("users")) throw new Error("No space left");
  });
  await expect(exportData(account)).rejects.toThrow("No space left");
  expect(existsSync(sharing.folder)).toBe(false);
});

test("an export that outlives the sign-out is not shared", async () => {
  beforeEachPiece(account.close);
  await exportData(account);
  expect(sharing.shared).toEqual([]);
});

test("an export holds the scores as they stand now", async () => {
  await storeSleep(account, nightsEnding(TODAY, 14, { weekday: ["23:00", "07:00"] }));
  expect((await exported()).tables.dailyScores.at(-1)).toMatchObject({ date: TODAY, sleep: 100 });
});
