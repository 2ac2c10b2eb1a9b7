import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { tap } from "../support/actions";
import { startOnMeals, startOnPreview } from "../support/mealActions";
import { cutOff, dinnerPhoto, lunchPhoto, textFile } from "../support/photoFiles";
import { startApp } from "../support/startApp";

const LUNCH_ROW = "Tue 16 Mar, 12:31";

const twoPhotos = () => Promise.all([lunchPhoto(), dinnerPhoto()]);
const neverEnds = () => new Promise(() => {});

function onSecondPhoto({ device }, step, behaviour) {
  const usual = device.photos[step];
  jest.spyOn(device.photos, step).mockImplementationOnce(usual).mockImplementationOnce(behaviour);
}

async function startStuckOnSecondPhoto() {
  const phone = await startOnMeals();
  onSecondPhoto(phone, "read", neverEnds);
  phone.device.photos.answers.push(await twoPhotos());
  await tap("Import photos");
}

test("rows appear while the rest are still being read", async () => {
  await startStuckOnSecondPhoto();
  expect(await screen.findByText(LUNCH_ROW)).toBeOnTheScreen();
  expect(screen.getByText("Reading 2 of 2")).toBeOnTheScreen();
});

test("cancelling the reading keeps the rows read so far", async () => {
  await startStuckOnSecondPhoto();
  await screen.findByText(LUNCH_ROW);
  await tap("Cancel");
  expect(await screen.findByRole("button", { name: "Save 1 meal" })).toBeOnTheScreen();
});

test("saving shows its progress", async () => {
  const phone = await startOnPreview(await twoPhotos());
  onSecondPhoto(phone, "shrink", neverEnds);
  await tap("Save 2 meals");
  expect(await screen.findByText("Saved 1 of 2")).toBeOnTheScreen();
});

test("a double tap on Save adds nothing more", async () => {
  const phone = await startOnPreview(await twoPhotos());
  const save = await screen.findByRole("button", { name: "Save 2 meals" });
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  await screen.findByText("2 meals added");
  expect(await phone.rows("SELECT id FROM meals")).toHaveLength(2);
});

test("after a full disk the unsaved rows stay, and can be saved again", async () => {
  const phone = await startOnPreview(await twoPhotos());
  phone.device.reportError = () => {};
  onSecondPhoto(phone, "keep", () => Promise.reject(new Error("The disk is full.")));
  await tap("Save 2 meals");
  expect(await screen.findByRole("alert")).toHaveTextContent(/free space/);
  await tap("Save 1 meal");
  expect(await screen.findByText("12:31 to 20:14")).toBeOnTheScreen();
});

test("a file that is no photo is named, with the reason", async () => {
  await startOnPreview([textFile("recipe.jpg"), await lunchPhoto()]);
  expect(await screen.findByText("Not a photo")).toBeOnTheScreen();
  expect(screen.getByText("recipe.jpg")).toBeOnTheScreen();
});

test("a failed row stays on screen after the rest are saved", async () => {
  await startOnPreview([textFile("recipe.jpg"), await lunchPhoto()]);
  await tap("Save 1 meal");
  await screen.findByRole("button", { name: "Done" });
  expect(screen.getByRole("heading", { name: "Saved" })).toBeOnTheScreen();
  expect(screen.getByText("recipe.jpg")).toBeOnTheScreen();
});

test("the user is told of a meal that was saved without its picture", async () => {
  await startOnPreview([cutOff(await lunchPhoto())]);
  await tap("Save 1 meal");
  expect(await screen.findByText(/^1 saved without a picture/)).toBeOnTheScreen();
});

test("a pick that fails whole can be tried again", async () => {
  const { device } = await startOnMeals();
  device.reportError = () => {};
  device.photos.answers.push(new Error("Failed to read the image"), [await lunchPhoto()]);
  await tap("Import photos");
  await screen.findByText("Couldn't open those photos");
  await tap("Try again");
  expect(await screen.findByText(LUNCH_ROW)).toBeOnTheScreen();
});

test("a pick that Android interrupted is taken up at the next launch", async () => {
  const photo = await lunchPhoto();
  const phone = await startApp();
  phone.device.photos.interruptedAnswers.push([photo]);
  await phone.launch();
  expect(await screen.findByText(LUNCH_ROW)).toBeOnTheScreen();
});

test("leaving with unsaved rows asks first", async () => {
  await startOnPreview([await lunchPhoto()]);
  await tap("Close");
  await screen.findByText("Leave without saving?");
  await tap("Stay");
  expect(await screen.findByText(LUNCH_ROW)).toBeOnTheScreen();
});

test("dropping a row deletes the picker's copy", async () => {
  const { device } = await startOnPreview(await twoPhotos());
  await tap(`Drop photo: ${LUNCH_ROW}`);
  expect(device.photos.copiesLeft()).toHaveLength(1);
});

test("leaving deletes the picker's copies", async () => {
  const { device } = await startOnPreview(await twoPhotos());
  await tap("Close");
  await tap("Leave");
  await waitFor(() => expect(device.photos.copiesLeft()).toEqual([]));
});
