import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { openTab } from "./actions";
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

export async function holdHabit(name) {
  await screen.findByRole("button", { name: new RegExp(name) });
  await act(async () => fireGestureHandler(getByGestureTestId(`hold ${name}`)));
}
