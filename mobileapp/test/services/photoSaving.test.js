import { sweepPhotos } from "../../src/services/photoSweep";
import { cutOff, dinnerPhoto, lunchPhoto } from "../support/photoFiles";
import { importFiles, pickFiles, previewFiles, saveRows } from "../support/photoImport";
import { openTestAccount } from "../support/testAccount";

let account;
let photos;

beforeEach(async () => {
  account = await openTestAccount();
  ({ photos } = account.device);
});

const readMeals = () => account.database.all("SELECT * FROM meals ORDER BY takenAt");

function failOnce(owner, method) {
  account.device.reportError = () => {};
  jest.spyOn(owner, method).mockRejectedValueOnce(new Error("The disk is full."));
}

/** Resolves when a save has kept its file and is stuck before its meal, as a killed app would be. */
const saveUntilKilled = (rows) =>
  new Promise((onKilled) => {
    jest.spyOn(account.database, "run").mockImplementationOnce(() => new Promise(onKilled));
    saveRows(account, rows);
  });

test("what is kept is the 1280 px copy, not the original", async () => {
  const shrink = jest.spyOn(photos, "shrink");
  const keep = jest.spyOn(photos, "keep");
  await importFiles(account, [await lunchPhoto()]);
  expect(shrink).toHaveBeenCalledWith(expect.any(String), 1280);
  expect(keep.mock.lastCall.at(-1)).toBe(await shrink.mock.results[0].value);
});

test("the picker's copy is deleted once its row is saved", async () => {
  await importFiles(account, [await lunchPhoto()]);
  expect(photos.copiesLeft()).toEqual([]);
});

test("two photos with one name become two meals with a file each", async () => {
  const files = [await lunchPhoto(), await dinnerPhoto()];
  await importFiles(
    account,
    files.map((file) => ({ ...file, name: "image.jpg" })),
  );
  expect(await readMeals()).toHaveLength(2);
  expect(photos.storedFiles()).toHaveLength(2);
});

test("a row that is saved twice at once makes one meal and one file", async () => {
  const rows = await previewFiles(account, [await lunchPhoto()]);
  await Promise.all([saveRows(account, rows), saveRows(account, rows)]);
  expect(await readMeals()).toHaveLength(1);
  expect(photos.storedFiles()).toHaveLength(1);
});

test("a cut-off photo becomes a meal with its time and no picture", async () => {
  await importFiles(account, [cutOff(await lunchPhoto())]);
  expect(await readMeals()).toMatchObject([
    { takenAt: "2027-03-16T12:31:00+00:00", timeSource: "exif", photoName: null },
  ]);
});

test.each(["shrink", "keep"])(
  "a full disk at '%s' leaves no meal without its file",
  async (step) => {
    failOnce(photos, step);
    expect(await importFiles(account, [await lunchPhoto()])).toMatchObject({ hasFailed: true });
    expect(await readMeals()).toEqual([]);
  },
);

test("a full database leaves no file without its meal", async () => {
  failOnce(account.database, "run");
  await importFiles(account, [await lunchPhoto()]);
  expect(photos.storedFiles()).toEqual([]);
});

test("a save that outlives the sign-out leaves no file", async () => {
  const rows = await previewFiles(account, [await lunchPhoto()]);
  await account.close();
  await saveRows(account, rows);
  expect(photos.storedFiles()).toEqual([]);
});

test("leaving in mid-save does not save the photo in hand", async () => {
  const controller = new AbortController();
  const saving = saveRows(account, await previewFiles(account, [await lunchPhoto()]), controller);
  controller.abort();
  await saving;
  expect(await readMeals()).toEqual([]);
});

test("the sweep deletes the file of a killed save and keeps those of meals", async () => {
  await importFiles(account, [await lunchPhoto()]);
  const filesOfMeals = photos.storedFiles();
  await saveUntilKilled(await previewFiles(account, [await dinnerPhoto()]));
  expect(photos.storedFiles()).toHaveLength(2);

  await sweepPhotos(account);
  expect(photos.storedFiles()).toEqual(filesOfMeals);
});

test("the sweep deletes the picker's copies", async () => {
  await pickFiles(account, [await lunchPhoto()]);
  await sweepPhotos(account);
  expect(photos.copiesLeft()).toEqual([]);
});

test("the sweep leaves another account's photos alone", async () => {
  await importFiles(account, [await lunchPhoto()]);
  await sweepPhotos(await openTestAccount(account.device));
  expect(photos.storedFiles()).toHaveLength(1);
});
