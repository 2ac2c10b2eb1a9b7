import { screen } from "@testing-library/react-native";
import { finishOnboarding, signIn } from "../support/actions";
import { EMAIL, setUpPhone } from "../support/startApp";

test("Empty home", async () => {
  const phone = await setUpPhone();
  await phone.launch();
  await signIn(phone, EMAIL);
  await finishOnboarding();

  expect(await screen.findByRole("img", { name: /^Alignment score/ })).toHaveTextContent("—");
  expect(screen.getByText("Need 7 days of data in 2 rhythms")).toBeOnTheScreen();
});
