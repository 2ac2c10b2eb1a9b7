import { dateOf } from "../rules/time";
import { readJsonPage, readTables } from "../storage/jsonPages";
import { presentTime } from "./present";
import { loadScores } from "./scores";

// Raise it when a field is renamed, removed or changes meaning. See docs/data-and-privacy.md.
const FORMAT_VERSION = 1;

async function writeRows(transaction, table, file) {
  let page = await readJsonPage(transaction, table);
  let separator = "";
  while (page.json !== null) {
    await file.append(`${separator}\n${page.json}`);
    separator = ",";
    page = await readJsonPage(transaction, table, page);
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
  await loadScores(account, exportedAt);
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
