import { deleteMealAndPhoto } from "../../src/services/meals";
import { dinnerPhoto, lunchPhoto, makePhoto, textFile } from "../support/photoFiles";
import { importFiles, pickFiles, previewFiles, readPicked } from "../support/photoImport";
import { openTestAccount } from "../support/testAccount";

const SHOT = {
  Model: "Pixel 9",
  DateTimeOriginal: "2027:03:16 12:31:00",
  SubSecTimeOriginal: "25",
};

let account;

beforeEach(async () => {
  account = await openTestAccount();
});

const statusesOf = async (files) => (await previewFiles(account, files)).map((row) => row.status);

test("a saved photo is a duplicate under any name", async () => {
  const photo = await lunchPhoto();
  await importFiles(account, [photo]);
  expect(await statusesOf([{ ...photo, name: "renamed.jpg" }])).toEqual(["duplicate"]);
});

test("a saved shot is a duplicate in other bytes", async () => {
  await importFiles(account, [await makePhoto(SHOT)]);
  expect(await statusesOf([await makePhoto(SHOT, { format: "webp" })])).toEqual(["duplicate"]);
});

test("a photo that is twice in a pick counts once", async () => {
  const photo = await lunchPhoto();
  expect(await statusesOf([photo, photo])).toEqual(["open", "repeat"]);
});

test("a shot that is twice in a pick, in other bytes, counts once", async () => {
  const files = [await makePhoto(SHOT), await makePhoto(SHOT)];
  expect(await statusesOf(files)).toEqual(["open", "repeat"]);
});

test("two shots within one second are two photos", async () => {
  const files = [await makePhoto(SHOT), await makePhoto({ ...SHOT, SubSecTimeOriginal: "75" })];
  expect(await statusesOf(files)).toEqual(["open", "open"]);
});

test.each(Object.keys(SHOT))(
  "with a blank %s, two files are never the same shot",
  async (missing) => {
    const tags = { ...SHOT, [missing]: " " };
    const files = [await makePhoto(tags), await makePhoto(tags)];
    expect(await statusesOf(files)).toEqual(["open", "open"]);
  },
);

test("a deleted meal's photo can be imported again", async () => {
  const photo = await makePhoto(SHOT);
  await importFiles(account, [photo]);
  const { id } = await account.database.first("SELECT id FROM meals");
  await deleteMealAndPhoto(account, id);
  expect(await statusesOf([photo])).toEqual(["open"]);
});

test.each([
  ["The file is empty", { name: "empty.jpg", bytes: Buffer.alloc(0) }],
  ["Not a photo", textFile("recipe.jpg")],
  ["Larger than 100 MB", { ...textFile("huge.jpg"), size: 100_000_001 }],
])("a file fails its own row with '%s', and the rest go on", async (problem, file) => {
  expect(await previewFiles(account, [file, await lunchPhoto()])).toMatchObject([
    { status: "failed", problem },
    { status: "open" },
  ]);
});

test("a file that has vanished fails its own row, and the rest go on", async () => {
  account.device.reportError = () => {};
  const picked = await pickFiles(account, [await lunchPhoto(), await dinnerPhoto()]);
  await account.device.photos.discardCopy(picked[0].uri);
  expect(await readPicked(account, picked)).toMatchObject([
    { status: "failed", problem: "The file could not be read" },
    { status: "open" },
  ]);
});
