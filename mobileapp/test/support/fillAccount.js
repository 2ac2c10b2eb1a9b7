import { existsSync, readdirSync } from "node:fs";
import { loadScores } from "../../src/services/scores";
import { writeLeftOutMark } from "../../src/storage/dayMarks";
import { updateSyncState } from "../../src/storage/syncState";
import { storeHabit } from "./habits";
import { storeHeartRows } from "./heartRows";
import { night, storeSleep } from "./nights";
import { lunchPhoto } from "./photoFiles";
import { importFiles } from "./photoImport";
import { TODAY } from "./testDevice";

const NINE_TODAY = `${TODAY}T09:00:00+00:00`;

const ROWS = [
  `INSERT INTO chatMessages (id, turn, role, text, status, createdAt)
   VALUES ('question', 1, 'user', 'Why am I tired?', 'sent', ?)`,
  "INSERT INTO stepBuckets (id, hourStart, count, source) VALUES ('walk', ?, 900, 'manual')",
  "INSERT INTO weightEntries (id, kg, at, source) VALUES ('weight', 70.4, ?, 'manual')",
];

/** Gives an account a row in every table, a photo, a setting and a reminder. */
export async function fillAccount(account) {
  await storeSleep(account, [night(TODAY, "23:00", "07:00")]);
  await writeLeftOutMark(account.database, TODAY, true);
  await importFiles(account, [await lunchPhoto()]);
  await storeHeartRows(account, 3);
  for (const sql of ROWS) await account.database.run(sql, [NINE_TODAY]);
  await loadScores(account, NINE_TODAY);
  await storeHabit(account, { name: "Stretch", reminderTime: "07:30", checked: [TODAY] });
  await account.device.reminders.ask();
  await updateSyncState(account.settings, { lastSyncAt: NINE_TODAY });
}

/** Every file, stored value and reminder that the app has on the phone. */
export const everythingOn = ({ databases, photos, reminders, secrets, keyValues, sharing }) => [
  ...readdirSync(databases.folder),
  ...(existsSync(sharing.folder) ? readdirSync(sharing.folder) : []),
  ...photos.storedFiles(),
  ...photos.copiesLeft(),
  ...keyValues.values.keys(),
  ...secrets.values.keys(),
  ...reminders.scheduled,
];
