import { screen } from "@testing-library/react-native";
import { finishOnboarding } from "../support/actions";
import { startOnOnboarding } from "../support/startApp";

test("Empty home", async () => {
  await startOnOnboarding();
  await finishOnboarding();

  expect(await screen.findByRole("img", { name: /^Alignment score/ })).toHaveTextContent("—");
  expect(screen.getByText("Need 7 days of data in 2 rhythms")).toBeOnTheScreen();
});
