import { screen } from "@testing-library/react-native";
import { choose, tap } from "../support/actions";
import { giveTime, startOnPreview } from "../support/mealActions";
import { storeMeals } from "../support/meals";
import {
  cutOff,
  dinnerPhoto,
  lunchPhoto,
  makePhoto,
  photoNamed,
  photoTakenAt,
} from "../support/photoFiles";
import { importFiles } from "../support/photoImport";

async function saveAndRead(phone, button) {
  await tap(button);
  await screen.findByText(/meals? added$/);
  return phone.rows("SELECT * FROM meals ORDER BY takenAt");
}

test("a time from another zone says so", async () => {
  const tags = { DateTimeOriginal: "2027:03:07 08:40:00", OffsetTimeOriginal: "+09:00" };
  await startOnPreview([await makePhoto(tags)]);
  expect(await screen.findByText("From the photo · Local time, UTC+9")).toBeOnTheScreen();
});

test("a guess is accepted in one tap, and saved as a manual time", async () => {
  const phone = await startOnPreview([await photoNamed("IMG_20270315_130200.jpg")]);
  await screen.findByText("The file name says Mon 15 Mar, 13:02");
  await tap("Use that time");
  expect(await saveAndRead(phone, "Save 1 meal")).toMatchObject([
    { takenAt: "2027-03-15T13:02:00+00:00", timeSource: "manual" },
  ]);
});

test("all guesses are accepted at once", async () => {
  const edited = await makePhoto({ DateTime: "2027:03:14 19:00:00" });
  const phone = await startOnPreview([await photoNamed("20270315_130200.jpg"), edited]);
  await tap("Use both guesses");
  expect(await saveAndRead(phone, "Save 2 meals")).toHaveLength(2);
});

test("the picker opens on the date of the nearest dated photo", async () => {
  const { device } = await startOnPreview([await lunchPhoto(), await photoNamed("1000012345.jpg")]);
  await tap("Pick a time");
  expect(device.timePicker.requests).toMatchObject([{ mode: "date", value: "2027-03-16" }]);
});

test("backing out of the time picker sets no time", async () => {
  const phone = await startOnPreview([await makePhoto()]);
  await giveTime(phone, "Pick a time", "2027-03-16", null);
  expect(screen.getByText("No time found")).toBeOnTheScreen();
});

test.each([
  ["In the future", "2027:03:19 08:00:00"],
  ["More than 2 years ago", "2024:01:03 19:40:00"],
])("a time marked '%s' can be saved only once it is confirmed", async (doubt, written) => {
  const phone = await startOnPreview([await photoTakenAt(written)]);
  await screen.findByText(doubt);
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  await tap("Keep it");
  expect(await saveAndRead(phone, "Save 1 meal")).toHaveLength(1);
});

test("all doubtful times are confirmed at once", async () => {
  const times = ["2027:03:19 08:00:00", "2024:01:03 19:40:00"];
  const phone = await startOnPreview(await Promise.all(times.map(photoTakenAt)));
  await tap("Keep both times");
  expect(await saveAndRead(phone, "Save 2 meals")).toHaveLength(2);
});

test("a changed time is saved, with the label that it suggests", async () => {
  const phone = await startOnPreview([await lunchPhoto()]);
  await giveTime(phone, "Change time", "2027-03-15", 19 * 60);
  expect(await saveAndRead(phone, "Save 1 meal")).toMatchObject([
    { takenAt: "2027-03-15T19:00:00+00:00", label: "Dinner", timeSource: "manual" },
  ]);
});

test("a changed label is saved", async () => {
  const phone = await startOnPreview([await lunchPhoto()]);
  await tap("Label: Lunch");
  await choose("Snack");
  expect(await saveAndRead(phone, "Save 1 meal")).toMatchObject([{ label: "Snack" }]);
});

test("a dropped row is not saved", async () => {
  const phone = await startOnPreview([await lunchPhoto(), await dinnerPhoto()]);
  await tap("Drop photo: Tue 16 Mar, 12:31");
  expect(await saveAndRead(phone, "Save 1 meal")).toMatchObject([{ label: "Dinner" }]);
});

test("one tap keeps the first of several shots of a plate", async () => {
  const times = ["2027:03:16 12:33:00", "2027:03:16 12:31:00", "2027:03:16 12:35:00"];
  const phone = await startOnPreview(await Promise.all(times.map(photoTakenAt)));
  expect(await screen.findAllByText("Same meal as 12:31?")).toHaveLength(2);
  await tap("Keep one photo a meal");
  expect(await saveAndRead(phone, "Save 1 meal")).toMatchObject([
    { takenAt: "2027-03-16T12:31:00+00:00" },
  ]);
});

test("a photo close to a saved meal is pointed out", async () => {
  const seed = (account) => storeMeals(account, ["2027-03-16T12:25:00+00:00"]);
  await startOnPreview([await lunchPhoto()], { seed });
  expect(await screen.findByText("Same meal as 12:25?")).toBeOnTheScreen();
});

test("saving takes the ready rows and leaves the others on screen", async () => {
  const phone = await startOnPreview([await lunchPhoto(), await makePhoto()]);
  expect(await saveAndRead(phone, "Save 1 meal")).toHaveLength(1);
  expect(screen.getByText("No time found")).toBeOnTheScreen();
  expect(screen.queryByText("Tue 16 Mar, 12:31")).not.toBeOnTheScreen();
});

test("the result counts the meals added and the duplicates skipped", async () => {
  const [lunch, dinner] = [await lunchPhoto(), await dinnerPhoto()];
  await startOnPreview([lunch, dinner, dinner], {
    seed: (account) => importFiles(account, [lunch]),
  });
  await tap("Save 1 meal");
  expect(await screen.findByText("1 meal added")).toBeOnTheScreen();
  expect(screen.getByText("2 duplicates skipped")).toBeOnTheScreen();
});

describe("of two copies of one shot", () => {
  const shot = {
    Model: "Pixel 9",
    DateTimeOriginal: "2027:03:16 12:31:00",
    SubSecTimeOriginal: "25",
  };

  test("the second can be saved once the first is dropped", async () => {
    const phone = await startOnPreview([await makePhoto(shot), await makePhoto(shot)]);
    await tap("Drop photo: Tue 16 Mar, 12:31");
    expect(await saveAndRead(phone, "Save 1 meal")).toHaveLength(1);
  });

  test("neither stays when one photo a meal is kept", async () => {
    const first = await photoTakenAt("2027:03:16 12:28:00");
    const phone = await startOnPreview([first, await makePhoto(shot), await makePhoto(shot)]);
    await tap("Keep one photo a meal");
    expect(await saveAndRead(phone, "Save 1 meal")).toHaveLength(1);
  });

  test("the whole one gives the picture when the first is cut off", async () => {
    const phone = await startOnPreview([cutOff(await makePhoto(shot)), await makePhoto(shot)]);
    expect(await saveAndRead(phone, "Save 1 meal")).toMatchObject([
      { photoName: expect.any(String) },
    ]);
  });
});
