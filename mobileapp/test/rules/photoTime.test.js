import { readPhotoTime } from "../../src/rules/photoTime";
import { makePhoto } from "../support/photoFiles";

const PARIS = "Europe/Paris";
const EVENING = "2025:01:14 18:31:30";

async function read(tags, { timeZone = PARIS, ...file } = {}) {
  const { bytes, name } = await makePhoto(tags, file);
  return readPhotoTime(bytes, name, timeZone);
}

const takenAtOf = async (tags, options) => (await read(tags, options)).takenAt;

describe("the photo's own time", () => {
  test.each(["jpeg", "png", "webp", "avif"])(
    "is read from %s, whatever its name",
    async (format) => {
      const takenAt = await takenAtOf({ DateTimeOriginal: EVENING }, { format, name: "photo.gif" });
      expect(takenAt).toBe("2025-01-14T18:31:30+01:00");
    },
  );

  test("is read from a file of the HEIC brand", async () => {
    // sharp has no HEIC encoder. AVIF is the same container under another brand.
    const { bytes } = await makePhoto({ DateTimeOriginal: EVENING }, { format: "avif" });
    bytes.write("heic", bytes.indexOf("avif"));
    expect(readPhotoTime(bytes, "1000012345.jpeg", PARIS).takenAt).toBe(
      "2025-01-14T18:31:30+01:00",
    );
  });

  test("stays 16:18 with no offset on a phone in Auckland", async () => {
    const tags = { DateTimeOriginal: "2022:10:02 16:18:17" };
    const takenAt = await takenAtOf(tags, { timeZone: "Pacific/Auckland" });
    expect(takenAt).toBe("2022-10-02T16:18:17+13:00");
  });

  test("takes the offset that the phone's zone had on that date", async () => {
    const takenAt = await takenAtOf({ DateTimeOriginal: "2025:07:14 12:00:00" });
    expect(takenAt).toBe("2025-07-14T12:00:00+02:00");
  });

  test("takes OffsetTimeOriginal, not the last edit's OffsetTime", async () => {
    const tags = { DateTimeOriginal: EVENING, OffsetTimeOriginal: "+02:00", OffsetTime: "+01:00" };
    expect(await takenAtOf(tags)).toBe("2025-01-14T18:31:30+02:00");
  });

  test("does not borrow OffsetTime when it has no offset", async () => {
    const tags = { DateTimeOriginal: EVENING, OffsetTime: "+09:00" };
    expect(await takenAtOf(tags)).toBe("2025-01-14T18:31:30+01:00");
  });

  test.each([
    ["+05:45", "+05:45"],
    ["+00:00", "+00:00"],
    ["-5:00", "-05:00"],
    ["-03:30", "-03:30"],
    ["   :  ", "+01:00"],
    ["+25:00", "+01:00"],
  ])("with the offset tag '%s' gets %s in Paris", async (OffsetTimeOriginal, offset) => {
    const takenAt = await takenAtOf({ DateTimeOriginal: EVENING, OffsetTimeOriginal });
    expect(takenAt).toBe(`2025-01-14T18:31:30${offset}`);
  });

  test.each([
    ["2025:01:14 18:31:30+0000", "2025-01-14T18:31:30+00:00"],
    ["2025-01-14T18:31:30.25Z", "2025-01-14T18:31:30+00:00"],
    ["2025.01.14  18:31:30", "2025-01-14T18:31:30+01:00"],
    ["2025/01/14 18:31", "2025-01-14T18:31:00+01:00"],
    ["2025:01:14 24:10:00", "2025-01-14T00:10:00+01:00"],
  ])("written as '%s' is %s", async (DateTimeOriginal, expected) => {
    expect(await takenAtOf({ DateTimeOriginal })).toBe(expected);
  });

  test.each([
    "    :  :     :  :  ",
    "0000:00:00 00:00:00",
    "2025:02:30 12:00:00",
    "2025:01:14 25:00:00",
    "2025:01:14 06:31:30 PM",
  ])("written as '%s' counts as absent", async (DateTimeOriginal) => {
    expect(await takenAtOf({ DateTimeOriginal })).toBeNull();
  });

  test("is the digitised time, with its own offset, when the original is missing", async () => {
    const takenAt = await takenAtOf({ DateTimeDigitized: EVENING, OffsetTimeDigitized: "+09:00" });
    expect(takenAt).toBe("2025-01-14T18:31:30+09:00");
  });

  test("is the original when the digitised time differs", async () => {
    const tags = { DateTimeOriginal: EVENING, DateTimeDigitized: "2002:12:08 12:00:00" };
    expect(await takenAtOf(tags)).toBe("2025-01-14T18:31:30+01:00");
  });
});

describe("the guess", () => {
  test.each([
    ["IMG_20270315_130210.jpg", "2027-03-15T13:02:10+01:00"],
    ["IMG20270315130210.jpg", "2027-03-15T13:02:10+01:00"],
    ["PXL_20270315_233000123.jpg", "2027-03-16T00:30:00+01:00"],
    ["photo_2027-03-15_13-02-10.jpg", "2027-03-15T13:02:10+01:00"],
    ["Screenshot 2027-03-15 at 1.02.10\u202fPM.png", "2027-03-15T13:02:10+01:00"],
    ["WhatsApp Image 2027-03-15 at 7.05.30 p.m..jpeg", "2027-03-15T19:05:30+01:00"],
    ["WhatsApp Image 2027-03-15 at 12.40.00 AM.jpeg", "2027-03-15T00:40:00+01:00"],
    ["WhatsApp Image 2027-03-15 at 12.40.00 PM.jpeg", "2027-03-15T12:40:00+01:00"],
    ["1000054321.jpg", null],
    ["IMG_20270431_120000.jpg", null],
    ["IMG_81230301_120000.jpg", null],
  ])("for a photo named %s is %s", async (name, guess) => {
    expect(await read({}, { name })).toMatchObject({ takenAt: null, guess });
  });

  test("is the last edit when the name has no time", async () => {
    expect(await read({ DateTime: EVENING, OffsetTime: "+02:00" })).toMatchObject({
      takenAt: null,
      guess: "2025-01-14T18:31:30+02:00",
    });
  });

  test("prefers the name to the last edit", async () => {
    const { guess } = await read({ DateTime: EVENING }, { name: "20241201_090000.jpg" });
    expect(guess).toBe("2024-12-01T09:00:00+01:00");
  });

  test("is not made up from a date alone", async () => {
    const found = await read({}, { name: "IMG-20270315-WA0007.jpg" });
    expect(found).toMatchObject({ guess: null, dateInName: "2027-03-15" });
  });
});

test.each(["20270315-1302-4abc-9def-0123456789ab.jpg", "2027031599.jpg"])(
  "an id that starts like a date, as in %s, is no date",
  async (name) => {
    expect((await read({}, { name })).dateInName).toBeUndefined();
  },
);
