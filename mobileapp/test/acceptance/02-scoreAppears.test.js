import { screen, within } from "@testing-library/react-native";
import { march } from "../support/march";
import { storeMeals } from "../support/meals";
import { nightsEnding, storeSleep } from "../support/nights";
import { startApp } from "../support/startApp";

// Their SD is 60 minutes, which scores 50.
const LUNCHES = ["11:00", "11:00", "11:00", "12:00", "13:00", "13:00", "13:00"];

const tile = (title) => within(screen.getByRole("button", { name: new RegExp(`^${title}:`) }));

test("Score appears", async () => {
  await startApp({
    async seed(account) {
      await storeSleep(account, nightsEnding("2027-03-17", 7, { weekday: ["23:00", "07:00"] }));
      await storeMeals(
        account,
        LUNCHES.map((clock, index) => march(11 + index, clock)),
      );
    },
  });

  expect(await screen.findByRole("img", { name: /^Alignment score/ })).toHaveTextContent("75");
  expect(tile("Sleep").getByText("100")).toBeOnTheScreen();
  expect(tile("Meals").getByText("50")).toBeOnTheScreen();
  expect(tile("Activity").getByText("—")).toBeOnTheScreen();
  expect(tile("HRV").getByText("—")).toBeOnTheScreen();
});
