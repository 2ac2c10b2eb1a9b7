import { screen } from "@testing-library/react-native";
import { doubleTap, openTab, tap, typeInto } from "../support/actions";
import { startOnCoach } from "../support/coach";
import { startApp } from "../support/startApp";

test("a double tap on Save makes one habit", async () => {
  const phone = await startApp();
  await openTab("Habits");
  await tap("Add a habit");
  await typeInto("Name", "Walk");
  await doubleTap("Save");
  await screen.findByText("Habit saved");
  expect(await phone.rows("SELECT name FROM habits")).toEqual([{ name: "Walk" }]);
});

test("a double tap on Send asks the coach once", async () => {
  const phone = await startOnCoach();
  await typeInto("Your question", "coffee");
  await doubleTap("Send");
  await screen.findByText("About coffee");
  expect(await phone.rows("SELECT text FROM chatMessages WHERE role = 'user'")).toHaveLength(1);
});
