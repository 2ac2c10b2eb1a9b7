import { screen } from "@testing-library/react-native";
import { choose, pick, tap, typeInto } from "../support/actions";
import { startOnMeals } from "../support/mealActions";
import { storeMeals } from "../support/meals";

async function openNewMeal() {
  const phone = await startOnMeals();
  await tap("Add manually");
  return phone;
}

async function openMealAt(takenAt) {
  const phone = await startOnMeals({ seed: (account) => storeMeals(account, [takenAt]) });
  await tap(/^Meal, /);
  return phone;
}

test("a meal added by hand shows in the list with its label, time and note", async () => {
  const phone = await openNewMeal();
  await pick(phone, "Time", 10 * 60 + 30);
  await typeInto("Label", " Brunch ");
  await typeInto("Note", "Eggs at Sam's; 100% good");
  await tap("Save");
  const name = "Brunch, 10:30, Eggs at Sam's; 100% good";
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("a new meal's label follows its time", async () => {
  const phone = await openNewMeal();
  await pick(phone, "Time", 8 * 60);
  expect(screen.getByLabelText("Label")).toHaveDisplayValue("Breakfast");
});

test("a chosen label stays when the time changes", async () => {
  const phone = await openNewMeal();
  await choose("Snack");
  await pick(phone, "Time", 8 * 60);
  expect(screen.getByLabelText("Label")).toHaveDisplayValue("Snack");
});

test("a time in the future is saved only once confirmed", async () => {
  const phone = await openNewMeal();
  await pick(phone, "Date", "2027-03-19");
  await tap("Save");
  await screen.findByText("Fri 19 Mar, 12:00 is in the future.");
  expect(await phone.rows("SELECT id FROM meals")).toEqual([]);
  await tap("Keep it");
  expect(await screen.findByRole("button", { name: "Lunch, 12:00" })).toBeOnTheScreen();
});

test("a meal from another zone keeps its offset when its time is edited", async () => {
  const phone = await openMealAt("2027-03-07T08:40:00+09:00");
  await pick(phone, "Time", 9 * 60);
  await tap("Save");
  const name = "Meal, 09:00, Local time, UTC+9";
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("closing with a typed note asks first", async () => {
  await openNewMeal();
  await typeInto("Note", "Soup");
  await tap("Close");
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("a failed save says so and keeps what was typed", async () => {
  const { device } = await openNewMeal();
  await typeInto("Note", "Soup");
  device.reportError = () => {};
  device.databases.connection.runAsync = () => Promise.reject(new Error("disk is full"));
  await tap("Save");
  await screen.findByText("Couldn't save that");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Soup");
});

test("backing out of the question keeps the meal", async () => {
  const phone = await openMealAt("2027-03-17T13:00:00+00:00");
  await tap("Delete meal");
  await tap("Cancel");
  expect(await phone.rows("SELECT id FROM meals")).toHaveLength(1);
});
