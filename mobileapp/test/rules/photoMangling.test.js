import { array, assert, nat, option, property, string, tuple } from "fast-check";
import { readPhotoTime } from "../../src/rules/photoTime";
import { makePhoto } from "../support/photoFiles";

const TAGS = {
  ImageDescription: "The same bytes in every run",
  Model: "Pixel 9",
  DateTime: "2027:03:17 09:00:00",
  DateTimeOriginal: "2027:03:16 12:31:00",
  OffsetTimeOriginal: "+01:00",
  SubSecTimeOriginal: "250",
};

const TIME_OR_NULL = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d|null)$/;

/** Copies of the bytes with some overwritten, and perhaps the end cut off. */
const manglingsOf = (bytes) =>
  tuple(
    array(tuple(nat(bytes.length - 1), nat(255)), { maxLength: 40, size: "max" }),
    option(nat(bytes.length), { nil: bytes.length, freq: 2 }),
  ).map(([overwrites, length]) => {
    const mangled = Uint8Array.from(bytes);
    for (const [index, byte] of overwrites) mangled[index] = byte;
    return mangled.subarray(0, length);
  });

test.each(["jpeg", "png", "webp", "avif"])(
  "no mangling of a %s makes the reader throw, hang or give a malformed time",
  async (format) => {
    // exifreader warns of each HEIF feature that it lacks, and mangling switches some on.
    console.warn.mockImplementation(() => {});
    const { bytes } = await makePhoto(TAGS, { format });

    assert(
      property(manglingsOf(bytes), string(), (mangled, name) => {
        const { takenAt, guess } = readPhotoTime(mangled, name, "Europe/London");
        expect(String(takenAt ?? guess)).toMatch(TIME_OR_NULL);
      }),
      { seed: 20270316, numRuns: 2000 },
    );
  },
);
