import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { openTab, tap } from "./actions";
import { startApp } from "./startApp";
import { storeHabit } from "./habits";

/** Opens the app on the Habits tab, with these habits stored. */
export async function startOnHabits(...habits) {
  const phone = await startApp({
    async seed(account) {
      for (const habit of habits) await storeHabit(account, habit);
    },
  });
  await openTab("Habits");
  return phone;
}

/** Long-presses a habit's card and takes this choice from its menu. */
export async function holdHabit(name, choice) {
  await screen.findByRole("button", { name: new RegExp(name) });
  await act(async () => fireGestureHandler(getByGestureTestId(`hold ${name}`)));
  await tap(choice);
}
