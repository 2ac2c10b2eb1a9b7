import { screen, waitFor, within } from "@testing-library/react-native";
import { addDays, datesEnding } from "../../src/rules/dates";
import { openTab, tap } from "../support/actions";
import { storeMeals, timesOn } from "../support/meals";
import { dinnerPhoto } from "../support/photoFiles";
import { importFiles } from "../support/photoImport";
import { startApp } from "../support/startApp";
import { TODAY } from "../support/testDevice";

async function seedSteadyWeekAndOneDinner(account) {
  const week = datesEnding(addDays(TODAY, -1), 7);
  await storeMeals(account, timesOn(week, ["13:00"]));
  await importFiles(account, [await dinnerPhoto()]);
}

async function findMealsScore(score) {
  return within(await screen.findByRole("button", { name: /^Meals:/ })).findByText(score);
}

test("Delete meal", async () => {
  const { device } = await startApp({ seed: seedSteadyWeekAndOneDinner });
  // The dinner gives the last meals an SD of 164 minutes, beside 0 for the first meals.
  expect(await findMealsScore("32")).toBeOnTheScreen();
  expect(device.photos.storedFiles()).toHaveLength(1);

  await openTab("Meals");
  await tap("Meal, 20:14");
  await tap("Delete meal");
  await tap("Delete");

  await screen.findAllByRole("button", { name: "Meal, 13:00" });
  await waitFor(() => expect(screen.queryByText("20:14")).not.toBeOnTheScreen());
  expect(device.photos.storedFiles()).toEqual([]);
  await openTab("Home");
  expect(await findMealsScore("100")).toBeOnTheScreen();
});
