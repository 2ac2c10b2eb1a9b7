import { screen } from "@testing-library/react-native";
import { datesEnding } from "../../src/rules/dates";
import { tick } from "../support/actions";
import { startOnHabits } from "../support/habitActions";
import { TODAY } from "../support/testDevice";

test("Streak", async () => {
  await startOnHabits({ name: "Stretch", checked: datesEnding(TODAY, 4) });
  await screen.findByLabelText("Streak: 4 days");

  await tick("Stretch");

  expect(await screen.findByLabelText("Streak: 3 days")).toHaveTextContent("3");
  expect(screen.getByRole("checkbox", { name: "Stretch" })).not.toBeChecked();
});
