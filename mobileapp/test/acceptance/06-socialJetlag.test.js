import { screen } from "@testing-library/react-native";
import { lightTheme } from "../../src/constants/theme";
import { fourWeeks } from "../support/chronotype";
import { startOnClock } from "../support/startOnClock";

test("Social jetlag", async () => {
  await startOnClock(fourWeeks(["23:00", "07:00"], ["01:30", "09:30"]));

  expect(await screen.findByText("2.5 h")).toHaveStyle({ color: lightTheme.colors.amber });
  expect(screen.getByRole("heading", { name: "Evening" })).toBeOnTheScreen();
});
