import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { datesEnding } from "../../src/rules/dates";
import { setClock, openTab, tap } from "../support/actions";
import { startOnMeals } from "../support/mealActions";
import { storeMeals, timesOn } from "../support/meals";
import { lunchPhoto, makePhoto } from "../support/photoFiles";
import { importFiles } from "../support/photoImport";
import { TODAY } from "../support/testDevice";

const startWithMeals = (times) => startOnMeals({ seed: (account) => storeMeals(account, times) });

const startWithPhoto = (photo, options) =>
  startOnMeals({ seed: (account) => importFiles(account, [photo]), ...options });

test("with no meals, the tab says what to do", async () => {
  await startOnMeals();
  expect(await screen.findByText(/^Import photos of your meals/)).toBeOnTheScreen();
});

test("a snack after midnight is the last meal of the day before", async () => {
  await startWithMeals(["2027-03-17T09:05:00+00:00", "2027-03-18T00:20:00+00:00"]);
  expect(await screen.findByText("09:05 to 00:20")).toBeOnTheScreen();
  expect(screen.getByText("After midnight")).toBeOnTheScreen();
});

test("today's heading moves on when the waking day starts, not at midnight", async () => {
  const phone = await startWithMeals([`${TODAY}T08:00:00+00:00`]);
  await setClock(phone, { now: "2027-03-19T03:30:00+00:00" });
  expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
  await setClock(phone, { now: "2027-03-19T04:00:00+00:00" });
  expect(await screen.findByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
});

test("breakfast on 1 January in Tokyo stays on 1 January in Paris", async () => {
  const tags = { DateTimeOriginal: "2027:01:01 07:30:00", OffsetTimeOriginal: "+09:00" };
  await startWithPhoto(await makePhoto(tags), { timeZone: "Europe/Paris" });
  expect(await screen.findByRole("heading", { name: "Fri 1 Jan" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Meal, 07:30, Local time, UTC+9" })).toBeOnTheScreen();
});

test("older days load when the end of the list comes near", async () => {
  await startWithMeals(timesOn(datesEnding(TODAY, 100), ["08:00"]));
  const list = () => screen.getByLabelText("Meals by day");
  await waitFor(() => expect(list().props.data).toHaveLength(60));
  await fireEventAsync(list(), "endReached");
  await waitFor(() => expect(list().props.data).toHaveLength(100));
});

test("a meal's photo still shows after the app's folder moves", async () => {
  const phone = await startWithPhoto(await lunchPhoto());
  phone.device.photos.moveFolder();
  await phone.launch();
  await openTab("Meals");
  await tap("Meal, 12:31");
  const [uri] = phone.device.photos.storedFiles();
  expect(await screen.findByLabelText("Photo of the meal")).toHaveProp("source", [{ uri }]);
});

test("a file without a meal is swept at launch", async () => {
  const phone = await startWithPhoto(await lunchPhoto());
  await screen.findByText("12:31");
  await phone.rows("DELETE FROM meals");
  await phone.launch();
  await waitFor(() => expect(phone.device.photos.storedFiles()).toEqual([]));
});
