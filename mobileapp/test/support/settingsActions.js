import { screen } from "@testing-library/react-native";
import { openTab, tap } from "./actions";
import { fillAccount } from "./fillAccount";
import { startApp } from "./startApp";

/** Opens Settings in an account that holds something of every kind. */
export async function startOnSettings() {
  const phone = await startApp({ seed: fillAccount });
  await tap("Settings");
  await screen.findByText("Signed in");
  return phone;
}

/** Looks for what `fillAccount` would have left. */
export async function expectEmptyApp({ device, rows }) {
  await screen.findByText("Need 7 days of data in 2 rhythms");
  await screen.findByText("Not synced yet");
  await openTab("Meals");
  await screen.findByText("No meals yet");
  await openTab("Habits");
  await screen.findByText("Start a habit");
  expect(await rows("SELECT id FROM sleepSessions UNION SELECT id FROM chatMessages")).toEqual([]);
  expect(device.reminders.scheduled).toEqual([]);
}
