import { screen } from "@testing-library/react-native";
import { setClock, signIn, tap } from "../support/actions";
import { connectedTo, sleepPiece } from "../support/health";
import { march } from "../support/march";
import { night } from "../support/nights";
import { pullToRefresh } from "../support/pullToRefresh";
import { EMAIL, setUpPhone, startApp } from "../support/startApp";

const sleep = [sleepPiece(night("2027-03-17", "23:00", "07:00"))];

const oneNightCounted = () => screen.findByLabelText("Nights of sleep: 1 of 7");

async function startAtThirdStep(healthState) {
  const phone = await setUpPhone();
  Object.assign(phone.device.health, healthState);
  phone.device.health.records.sleep = sleep;
  await phone.launch();
  await signIn(phone, EMAIL);
  await tap("I understand");
  await tap("Next");
  return phone;
}

async function startRefused() {
  const phone = await startAtThirdStep({ answer: "denied" });
  await tap("Connect health data");
  await screen.findByText("Health access off");
  return phone;
}

async function startSynced() {
  const phone = await startApp({ seed: connectedTo({ sleep }) });
  await screen.findByText("Last synced 12:00");
  return phone;
}

test("granting access in onboarding brings the records to Home", async () => {
  await startAtThirdStep();
  await tap("Connect health data");
  expect(await oneNightCounted()).toBeOnTheScreen();
});

test("after a refusal the banner leads to the health store's switches", async () => {
  const phone = await startRefused();
  await tap("Open Health Connect");
  expect(phone.device.health.opened).toEqual(["settings"]);
});

test("access turned on outside the app is noticed on return", async () => {
  const phone = await startRefused();
  phone.device.health.permission = "granted";
  await setClock(phone, { now: march(18, "12:01") });
  expect(await oneNightCounted()).toBeOnTheScreen();
  expect(screen.queryByText("Health access off")).toBeNull();
});

test("onboarding leads to where a missing store can be installed", async () => {
  const phone = await startAtThirdStep({ store: "needsInstall" });
  await tap("Get Health Connect");
  expect(phone.device.health.opened).toEqual(["install"]);
});

test("onboarding offers access once a missing store has been installed", async () => {
  const phone = await startAtThirdStep({ store: "needsInstall" });
  await screen.findByRole("button", { name: "Get Health Connect" });
  phone.device.health.store = "ready";
  await setClock(phone, { now: march(18, "12:01") });
  expect(await screen.findByRole("button", { name: "Connect health data" })).toBeOnTheScreen();
});

test("a phone with no health store says so and offers nothing", async () => {
  await startApp({ seed: ({ device }) => (device.health.store = "absent") });
  expect(await screen.findByText("Health access off")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /health/i })).toBeNull();
});

test("when every type comes back empty, Home says where to check", async () => {
  await startApp({ seed: connectedTo({}) });
  expect(await screen.findByText("Nothing arrived from Health Connect")).toBeOnTheScreen();
  expect(screen.getByText(/tap App permissions, then Daykeel/)).toBeOnTheScreen();
});

test("coming back from the switches syncs at once", async () => {
  const phone = await startApp({ seed: connectedTo({}) });
  await tap("Open Health Connect");
  phone.device.health.records.sleep = sleep;
  await setClock(phone, { now: march(18, "12:01") });
  expect(await oneNightCounted()).toBeOnTheScreen();
});

test("a failed sync says so until one succeeds", async () => {
  const phone = await startSynced();
  phone.device.reportError = jest.fn();
  phone.device.health.failure = new Error("Rate limited");
  await setClock(phone, { now: march(18, "13:00") });
  await pullToRefresh();
  expect(await screen.findByText("Sync failed")).toBeOnTheScreen();

  phone.device.health.failure = null;
  await tap("Sync again");
  await screen.findByText("Last synced 13:00");
  expect(screen.queryByText("Sync failed")).toBeNull();
});

test("each launch syncs", async () => {
  const phone = await startSynced();
  await setClock(phone, { now: march(18, "12:30") });
  await phone.launch();
  expect(await screen.findByText("Last synced 12:30")).toBeOnTheScreen();
});

test("an open app syncs again after six hours, and not before", async () => {
  const phone = await startSynced();
  await setClock(phone, { now: march(18, "17:59") });
  await setClock(phone, { now: march(18, "18:00") });
  expect(await screen.findByText("Last synced 18:00")).toBeOnTheScreen();
});

test("a sync from before midnight is shown with its date", async () => {
  const phone = await startApp({ seed: connectedTo({ sleep }), now: march(18, "23:00") });
  await screen.findByText("Last synced 23:00");
  await setClock(phone, { now: march(19, "00:30") });
  expect(await screen.findByText("Last synced Thu 18 Mar, 23:00")).toBeOnTheScreen();
});
