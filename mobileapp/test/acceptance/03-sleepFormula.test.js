import { screen } from "@testing-library/react-native";
import { tap } from "../support/actions";
import { nightsEnding, storeSleep } from "../support/nights";
import { startApp } from "../support/startApp";

test("Sleep formula", async () => {
  const sameMidSleep = { weekday: ["23:30", "06:30"], weekend: ["22:00", "08:00"] };
  await startApp({
    seed: (account) => storeSleep(account, nightsEnding("2027-03-17", 14, sameMidSleep)),
  });

  await tap(/^Sleep: 100/);

  expect(await screen.findByLabelText("Score: 100")).toBeOnTheScreen();
  expect(screen.getByText("100 × (1 − 0 / 120)")).toBeOnTheScreen();
});
