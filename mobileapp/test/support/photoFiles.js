// Each gives `{ name, bytes }`, which is what the test picker takes.
import { randomUUID } from "node:crypto";
import sharp from "sharp";

const greyPicture = (width) =>
  sharp({ create: { width, height: width * 0.75, channels: 3, background: "grey" } });

/** A real image with these EXIF tags. A random description makes its bytes unlike any other's. */
export async function makePhoto(
  tags = {},
  { name = "IMG_0001.jpg", format = "jpeg", width = 64 } = {},
) {
  const { ImageDescription = randomUUID(), Model, DateTime, ...shotTags } = tags;
  const fileTags = { ImageDescription, ...(Model && { Model }), ...(DateTime && { DateTime }) };
  const image = greyPicture(width).withExif({ IFD0: fileTags, IFD2: shotTags });
  return { name, bytes: await image.toFormat(format).toBuffer() };
}

export const photoTakenAt = (DateTimeOriginal) => makePhoto({ DateTimeOriginal });

export const photoNamed = (name) => makePhoto({}, { name });

export const lunchPhoto = () => photoTakenAt("2027:03:16 12:31:00");

export const dinnerPhoto = () => photoTakenAt("2027:03:16 20:14:00");

/** The tags are whole and the picture is missing. */
export function cutOff({ name, bytes }) {
  const startOfScan = bytes.lastIndexOf("ffda", undefined, "hex");
  return { name, bytes: bytes.subarray(0, startOfScan) };
}

export const textFile = (name) => ({ name, bytes: Buffer.from("Eggs, flour, milk and butter.") });
