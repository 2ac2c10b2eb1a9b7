import { screen, waitFor } from "@testing-library/react-native";
import { findTab, finishOnboarding, setClock, tap, tick } from "../support/actions";
import { startApp, startOnOnboarding } from "../support/startApp";

test("the notice comes first, and accepting it is recorded", async () => {
  const phone = await startOnOnboarding();
  await screen.findByText("Not a medical device");
  await tap("I understand");
  await screen.findByText("Step 2 of 3");
  expect(await phone.rows("SELECT disclaimerAcceptedAt FROM users")).toEqual([
    { disclaimerAcceptedAt: "2027-03-18T12:00:00+00:00" },
  ]);
});

test("days off start as Saturday and Sunday, and can be changed", async () => {
  const phone = await startOnOnboarding();
  await tap("I understand");
  await tick("Saturday");
  await tick("Monday");
  await tap("Next");
  await screen.findByText("Step 3 of 3");
  expect(await phone.rows("SELECT daysOff FROM users")).toEqual([{ daysOff: "[0,1]" }]);
});

test("the time zone is the phone's", async () => {
  await startOnOnboarding({ timeZone: "America/New_York" });
  await tap("I understand");
  expect(await screen.findByText("America/New York")).toBeOnTheScreen();
});

test("the user's time zone follows the phone afterwards", async () => {
  const phone = await startApp();
  await setClock(phone, { timeZone: "Asia/Tokyo" });
  await waitFor(async () => {
    expect(await phone.rows("SELECT timezone FROM users")).toEqual([{ timezone: "Asia/Tokyo" }]);
  });
});

test("onboarding is shown once", async () => {
  const phone = await startOnOnboarding();
  await finishOnboarding();
  await phone.launch();
  expect(await findTab("Home")).toBeOnTheScreen();
});
