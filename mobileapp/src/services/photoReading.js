import { isSamePhoto, timeSet } from "../rules/importRows";
import { readPhotoTime } from "../rules/photoTime";
import { isPhotoSaved, readMealsAround } from "../storage/meals";
import { presentTime } from "./present";
import { loadDayStart } from "./wakingDay";

// A photo is read into memory whole.
const LARGEST_MEGABYTES = 100;

const failed = (problem) => ({ status: "failed", problem });

async function statusOf({ database }, photo, earlierRows) {
  if (await isPhotoSaved(database, photo)) return "duplicate";
  return earlierRows.some((row) => isSamePhoto(photo, row)) ? "repeat" : "open";
}

async function readPhoto(account, photo, earlierRows, now) {
  const { photos, clock } = account.device;
  if (photo.size > LARGEST_MEGABYTES * 1e6) return failed(`Larger than ${LARGEST_MEGABYTES} MB`);

  const bytes = await photos.read(photo.uri);
  if (bytes.length === 0) return failed("The file is empty");

  const { isImage, ...facts } = readPhotoTime(bytes, photo.name, clock.timeZone());
  if (!isImage) return failed("Not a photo");

  const hash = await photos.hash(bytes);
  return {
    ...facts,
    ...(facts.takenAt && timeSet(photo, facts.takenAt, "photo", now)),
    hash,
    status: await statusOf(account, { hash, shot: facts.shot }, earlierRows),
  };
}

/** Reads picked photos one at a time, and hands each one's row to `onRow`. */
export async function readPhotos(account, photos, { onRow, signal }) {
  const now = presentTime(account.device);
  const rows = [];
  for (const photo of photos) {
    const found = await readPhoto(account, photo, rows, now).catch((error) => {
      // Cancelling deletes the file that is being read, which is no fault.
      if (!signal.aborted) account.device.reportError(error);
      return failed("The file could not be read");
    });
    if (signal.aborted) return;
    const row = { ...photo, ...found };
    rows.push(row);
    onRow(row);
  }
}

/** What the preview needs for its labels and hints: the day's start, and the meals near `dates`. */
export async function loadImportSurroundings(account, { today, dates }) {
  const nearEach = dates.map((date) => readMealsAround(account.database, date, date));
  return {
    savedMeals: (await Promise.all(nearEach)).flat(),
    dayStart: await loadDayStart(account, today),
  };
}
