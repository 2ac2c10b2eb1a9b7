import { readPhotoTags } from "./photoTags";
import { instantOf, withOffset } from "./time";
import { timeInZone, wallTimeInZone } from "./timeZone";
import { readNameTime, readTagTime } from "./writtenTimes";

function timeFromTags(timeText, offsetText, timeZone) {
  const written = readTagTime(timeText, offsetText);
  if (!written) return null;
  const { wallTime, offset } = written;
  return offset === null ? wallTimeInZone(wallTime, timeZone) : withOffset(wallTime, offset);
}

function timeFromName(fileName, timeZone) {
  const wallTime = readNameTime(fileName)?.wallTime;
  if (!wallTime) return null;
  // Pixel phones name their photos in UTC.
  return fileName.includes("PXL_")
    ? timeInZone(instantOf(withOffset(wallTime, 0)), timeZone)
    : wallTimeInZone(wallTime, timeZone);
}

function guessTime(tags, fileName, timeZone) {
  const named = timeFromName(fileName, timeZone);
  if (named) return { guess: named, guessOrigin: "name" };
  const edited = timeFromTags(tags.DateTime, tags.OffsetTime, timeZone);
  if (edited) return { guess: edited, guessOrigin: "edit" };
  return { guess: null, dateInName: readNameTime(fileName)?.date };
}

function shotOf({ Model, DateTimeOriginal, SubSecTimeOriginal }) {
  const parts = [Model, readTagTime(DateTimeOriginal)?.wallTime, SubSecTimeOriginal];
  return parts.every(Boolean) ? parts.join("|") : null;
}

/**
 * What a file says about when it was taken. See docs/photo-import.md.
 *
 * - `takenAt`: the photo's own time, or null.
 * - `guess`: failing that, a time for the user to accept, or null. `guessOrigin` is "name" or "edit".
 * - `dateInName`: failing both, a date for the picker to open on, if the name has one.
 * - `shot`: equal for all files made from one press of the shutter, or null.
 */
export function readPhotoTime(bytes, fileName, timeZone) {
  const found = readPhotoTags(bytes);
  const tags = found ?? {};
  const takenAt =
    timeFromTags(tags.DateTimeOriginal, tags.OffsetTimeOriginal, timeZone) ??
    timeFromTags(tags.DateTimeDigitized, tags.OffsetTimeDigitized, timeZone);
  return {
    isImage: found !== null,
    shot: shotOf(tags),
    takenAt,
    ...(takenAt ? { guess: null } : guessTime(tags, fileName, timeZone)),
  };
}
