import { dateOf } from "../rules/time";
import { readPage, readTables } from "../storage/allRows";
import { presentTime } from "./present";

// Raise it when a field is renamed, removed or changes meaning. See docs/data-and-privacy.md.
const FORMAT_VERSION = 1;

const asFlag = (value) => (value === null ? null : value === 1);

// SQLite has no lists and no true or false, but the file does.
const READERS = {
  dayMarks: { isDayOff: asFlag, leftOut: asFlag },
  habits: { days: JSON.parse, archived: asFlag },
  stepBuckets: { isDayLong: asFlag },
  users: { daysOff: JSON.parse },
};

async function writeRows(transaction, table, file) {
  const readers = Object.entries(READERS[table.name] ?? {});
  function lineOf(row) {
    for (const [field, read] of readers) row[field] = read(row[field]);
    return `\n${JSON.stringify(row)}`;
  }

  let rows = await readPage(transaction, table);
  let separator = "";
  while (rows.length > 0) {
    await file.append(separator + rows.map(lineOf).join(","));
    separator = ",";
    rows = await readPage(transaction, table, rows.at(-1));
  }
}

async function writeTables(transaction, file) {
  let separator = "";
  for (const table of await readTables(transaction)) {
    await file.append(`${separator}\n"${table.name}":[`);
    await writeRows(transaction, table, file);
    await file.append("]");
    separator = ",";
  }
}

/** Writes every record to a JSON file, a page of rows at a time, and offers it for sharing. */
export async function exportData(account) {
  const { database, device, settings } = account;
  const exportedAt = presentTime(device);
  const settingsJson = JSON.stringify(await settings.read());

  // One transaction, so that a sync cannot change the rows midway and sign-out waits for the end.
  const file = await database.transaction(async (transaction) => {
    await device.sharing.removeAll();
    const draft = await device.sharing.createFile(`daykeel-${dateOf(exportedAt)}.json`);
    try {
      await draft.append(`{"formatVersion":${FORMAT_VERSION},"exportedAt":"${exportedAt}",`);
      await draft.append(`\n"settings":${settingsJson},\n"tables":{`);
      await writeTables(transaction, draft);
      await draft.append("}}\n");
      return draft;
    } catch (error) {
      // Half a file is of no use, and may be what filled the phone.
      await device.sharing.removeAll();
      throw error;
    }
  });

  if (account.isOpen()) await file.share();
}
