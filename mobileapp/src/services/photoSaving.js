import { insertPhotoMeal } from "../storage/meals";
import { presentTime } from "./present";

const STORED_SIDE_PIXELS = 1280;

/** Null if neither the photo nor any other copy of it in the pick can be decoded. */
async function shrinkAnyCopy(photos, row) {
  for (const { uri } of [row, ...row.repeats]) {
    const smallCopy = await photos.shrink(uri, STORED_SIDE_PIXELS);
    if (smallCopy) return smallCopy;
  }
  return null;
}

/**
 * False if the database refused the meal as a duplicate. The file is in place before its meal, so
 * a kill between the two leaves only a spare file, which the next launch sweeps away.
 */
async function storeMeal(account, row, smallCopy) {
  const { device, database } = account;
  const id = device.newId();
  const photoName = smallCopy && `${id}.jpg`;
  let isAdded = false;
  try {
    if (photoName) await device.photos.keep(account.id, photoName, smallCopy);
    isAdded = await insertPhotoMeal(database, {
      id,
      takenAt: row.takenAt,
      label: row.label,
      photoName,
      photoHash: row.hash,
      photoShot: row.shot,
      timeSource: row.origin === "photo" ? "exif" : "manual",
      createdAt: presentTime(device),
    });
    return isAdded;
  } finally {
    if (photoName && !isAdded) await device.photos.remove(account.id, photoName);
  }
}

/**
 * Saves rows as meals, one at a time, and hands each row's change to `onRow`. A fault, such as a
 * full disk, stops it and leaves the remaining rows as they were, ready for another try.
 */
export async function savePhotos(account, rows, { onRow, signal }) {
  const { photos } = account.device;
  const result = { added: 0, withoutPicture: 0, duplicates: 0, hasFailed: false };
  try {
    for (const row of rows) {
      const smallCopy = await shrinkAnyCopy(photos, row);
      // Leaving the import deletes the picker's copies, which must not pass for a broken picture.
      if (signal.aborted) break;

      const isAdded = await storeMeal(account, row, smallCopy);
      result[isAdded ? "added" : "duplicates"] += 1;
      if (isAdded && !smallCopy) result.withoutPicture += 1;
      onRow({ uri: row.uri, status: isAdded ? "saved" : "duplicate" });
      await photos.discardCopy(row.uri);
    }
  } catch (error) {
    account.reportFault(error);
    result.hasFailed = true;
  }
  return result;
}
