import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { Platform } from "react-native";
import { MEDICAL_NOTICE } from "../../src/components/ui/MedicalNotice";
import { finishOnboarding, flip, openTab, signIn, tap, tick } from "../support/actions";
import { everythingOn } from "../support/fillAccount";
import { expectEmptyApp, startOnSettings } from "../support/settingsActions";
import { EMAIL } from "../support/startApp";

async function signOut() {
  await tap("Sign out");
  await tap("Sign me out");
  await screen.findByLabelText("Email");
}

async function deleteAccount() {
  await tap(/Delete account/);
  await tap("Delete my account");
}

async function chooseUnit(unit) {
  if (Platform.OS === "ios") await tap(/Weight unit/);
  const picker = await screen.findByLabelText(
    Platform.OS === "ios" ? "Choose a unit" : "Weight unit",
  );
  await fireEventAsync(picker, "valueChange", unit);
  if (Platform.OS === "ios") await tap("Set unit");
}

test("Settings shows the email, the medical notice and the version", async () => {
  await startOnSettings();
  for (const text of [EMAIL, MEDICAL_NOTICE, "Daykeel 1.0.0"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("changed days off show in Settings", async () => {
  await startOnSettings();
  await tap(/Days off/);
  await tick("Friday");
  await tap("Save");
  expect(await screen.findByText("Fri to Sun")).toBeOnTheScreen();
});

test("days off can be said to vary", async () => {
  await startOnSettings();
  await tap(/Days off/);
  await flip("My days off vary");
  await tap("Save");
  expect(await screen.findByText("They vary")).toBeOnTheScreen();
});

test("the chosen weight unit is stored", async () => {
  const phone = await startOnSettings();
  await chooseUnit("lb");
  expect(await phone.rows("SELECT weightUnit FROM users")).toEqual([{ weightUnit: "lb" }]);
});

test("the shared export holds the user and not the token", async () => {
  const { device } = await startOnSettings();
  await tap(/Export data/);
  await waitFor(() => expect(device.sharing.shared).toHaveLength(1));
  const text = readFileSync(device.sharing.shared[0], "utf8");
  const [token] = device.secrets.values.values();
  expect(text).toContain(EMAIL);
  expect(text).not.toContain(token);
});

test("a failed export says so", async () => {
  const { device } = await startOnSettings();
  device.reportError = jest.fn();
  jest.spyOn(device.sharing, "createFile").mockRejectedValue(new Error("No space left"));
  await tap(/Export data/);
  expect(await screen.findByText("Couldn't export your data")).toBeOnTheScreen();
});

test("a sign-out made offline still holds at the next launch", async () => {
  const phone = await startOnSettings();
  phone.server.isReachable = false;
  await signOut();
  await phone.launch();
  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});

test("the data is there again at the next sign-in", async () => {
  const phone = await startOnSettings();
  await signOut();
  await signIn(phone, EMAIL);
  await openTab("Habits");
  expect(await screen.findByRole("checkbox", { name: "Stretch" })).toBeChecked();
});

test("reminders stop at sign-out", async () => {
  const phone = await startOnSettings();
  const { reminders } = phone.device;
  await waitFor(() => expect(reminders.scheduled).toHaveLength(1));
  await signOut();
  expect(reminders.scheduled).toEqual([]);
});

test("reminders return at sign-in", async () => {
  const phone = await startOnSettings();
  await signOut();
  await signIn(phone, EMAIL);
  await waitFor(() => expect(phone.device.reminders.scheduled).toHaveLength(1));
});

test("a second account on the phone sees nothing of the first", async () => {
  const phone = await startOnSettings();
  await signOut();
  await signIn(phone, "bo@example.com");
  await finishOnboarding();
  await expectEmptyApp(phone);
});

test("deleting the account removes it from the server", async () => {
  const phone = await startOnSettings();
  const [{ authSubject }] = await phone.rows("SELECT authSubject FROM users");
  const remove = jest.spyOn(phone.server.store.account, "remove");
  await deleteAccount();
  await screen.findByLabelText("Email");
  expect(remove).toHaveBeenCalledWith(authSubject);
});

test("with the server out of reach, deleting the account says so and deletes nothing", async () => {
  const { device, server } = await startOnSettings();
  const before = everythingOn(device);
  server.isReachable = false;
  await deleteAccount();
  await screen.findByText(/The server can't be reached/);
  expect(everythingOn(device)).toEqual(expect.arrayContaining(before));
});

test("with an expired sign-in, deleting the account asks for a new one", async () => {
  const { server } = await startOnSettings();
  jest.spyOn(server.store.auth, "extendSession").mockResolvedValue(null);
  await deleteAccount();
  expect(await screen.findByText(/Sign in again/)).toBeOnTheScreen();
});

test("nothing is deleted when the question is cancelled", async () => {
  const phone = await startOnSettings();
  await tap(/Delete all data/);
  await tap("Cancel");
  await phone.launch();
  expect(await screen.findByRole("checkbox", { name: "Stretch" })).toBeOnTheScreen();
});

test("a deletion that fails midway says so and can be tried again", async () => {
  const { device } = await startOnSettings();
  device.reportError = jest.fn();
  jest.spyOn(device.photos, "removeAll").mockRejectedValueOnce(new Error("Disk fault"));
  await tap(/Delete all data/);
  await tap("Delete everything");
  await screen.findByText("Couldn't finish deleting");
  await tap("Try again");
  await screen.findByLabelText("Email");
  expect(everythingOn(device)).toEqual([]);
});
