import { load as loadTags } from "exifreader";

// DateTime is the tag that ExifTool calls ModifyDate.
const TAG_NAMES = [
  "DateTimeOriginal",
  "OffsetTimeOriginal",
  "SubSecTimeOriginal",
  "DateTimeDigitized",
  "OffsetTimeDigitized",
  "DateTime",
  "OffsetTime",
  "Model",
];

/** The text of an image's time and camera tags, by name. Null if the bytes are no image. */
export function readPhotoTags(bytes) {
  try {
    const { exif = {}, file } = loadTags(bytes, {
      expanded: true,
      includeTags: { exif: TAG_NAMES, file: ["FileType"] },
    });
    // The library also reads XMP sidecar files, which hold no picture.
    if (file.FileType.value === "xml") return null;
    return Object.fromEntries(
      Object.entries(exif).map(([name, tag]) => [name, String(tag.description).trim()]),
    );
  } catch (error) {
    // Any other error means an image whose metadata is damaged.
    return error.name === "UnsupportedFormatError" ? null : {};
  }
}
