import { screen } from "@testing-library/react-native";
import { openTab } from "../support/actions";
import { setOnline } from "../support/coach";
import { startApp } from "../support/startApp";

test("Coach offline", async () => {
  const phone = await startApp();
  await setOnline(phone, false);

  await openTab("Coach");

  expect(await screen.findByText("Offline")).toBeVisible();
  expect(screen.getByLabelText("Your question")).toBeDisabled();
  expect(screen.getByText(/does not replace medical diagnosis or treatment/)).toBeVisible();
});
