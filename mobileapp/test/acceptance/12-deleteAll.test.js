import { screen } from "@testing-library/react-native";
import { finishOnboarding, signIn, tap } from "../support/actions";
import { everythingOn } from "../support/fillAccount";
import { expectEmptyApp, startOnSettings } from "../support/settingsActions";
import { EMAIL } from "../support/startApp";

test("Delete all", async () => {
  const phone = await startOnSettings();

  await tap(/Delete all data/);
  await tap("Delete everything");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(everythingOn(phone.device)).toEqual([]);

  await signIn(phone, EMAIL);
  await finishOnboarding();
  await expectEmptyApp(phone);
});
