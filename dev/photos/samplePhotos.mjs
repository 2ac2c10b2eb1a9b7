import { mkdir, rm } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { drawPlate } from "./plate.mjs";

const FOLDER = path.join(import.meta.dirname, "../sample-photos");
const WIDTH = 1600;

/** The year, month and day of a date gone by on this machine, joined by `separator`. */
function daysAgo(days, separator) {
  const date = new Date();
  date.setDate(date.getDate() - days);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, "0")).join(separator);
}

const shotAt = (days, clock) => ({ IFD2: { DateTimeOriginal: `${daysAgo(days, ":")} ${clock}` } });

const SAMPLES = [
  { name: "breakfast.jpg", exif: shotAt(1, "08:12:00") },
  { name: "lunch.jpg", exif: shotAt(1, "12:31:00") },
  { name: "lunch-second-shot.jpg", exif: shotAt(1, "12:33:00") },
  { name: "dinner.jpg", exif: shotAt(1, "20:14:00") },
  { name: "midnight-snack.jpg", exif: shotAt(1, "00:20:00") },
  { name: "late-breakfast.jpg", exif: shotAt(2, "10:05:00") },
  { name: `time-in-name_${daysAgo(2, "")}_130200.jpg`, exif: {} },
  { name: "no-time.jpg", exif: {} },
];

/** Draws meal photos of the last few days, and gives the path of their folder. */
export async function drawSamplePhotos() {
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER);
  await Promise.all(
    SAMPLES.map(({ name, exif }, index) =>
      sharp(Buffer.from(drawPlate(index, WIDTH)))
        .withExif(exif)
        .toFile(path.join(FOLDER, name)),
    ),
  );
  return FOLDER;
}
