import { screen } from "@testing-library/react-native";
import { datesEnding } from "../../src/rules/dates";
import { instantOf } from "../../src/rules/time";
import { setClock, tap } from "../support/actions";
import { connectedTo, heartSample, sleepPiece } from "../support/health";
import { march } from "../support/march";
import { storeMeals, timesOn } from "../support/meals";
import { night, nightsEnding, storeSleep } from "../support/nights";
import { startApp } from "../support/startApp";
import { TODAY } from "../support/testDevice";

const YESTERDAY = "2027-03-17";
const steadyNights = (count) => nightsEnding(YESTERDAY, count, { weekday: ["23:00", "07:00"] });

async function steadyWeeksThenALateMeal(account) {
  const lunches = timesOn(datesEnding(YESTERDAY, 21), ["12:00"]);
  await storeSleep(account, steadyNights(21));
  await storeMeals(account, [...lunches, march(17, "18:00")]);
}

test("Home names the week's change and the least steady rhythm", async () => {
  await startApp({ seed: steadyWeeksThenALateMeal });
  expect(await screen.findByText("Down 20 this week")).toBeOnTheScreen();
  expect(screen.getByText("Meal timing varies most.")).toBeOnTheScreen();
});

test("Home's line holds the score of each of 14 days", async () => {
  await startApp({ seed: steadyWeeksThenALateMeal });
  const name = /^Score by day: 5 Mar, 100; .* 17 Mar, 100; 18 Mar, 80$/;
  expect(await screen.findByRole("img", { name })).toBeOnTheScreen();
});

test("this morning's night counts once the app has stayed open until tomorrow", async () => {
  const seed = (account) => storeSleep(account, [night(TODAY, "23:00", "07:00")]);
  const phone = await startApp({ seed });
  await screen.findByLabelText("Nights of sleep: 0 of 7");
  await setClock(phone, { now: march(19, "04:00") });
  expect(await screen.findByLabelText("Nights of sleep: 1 of 7")).toBeOnTheScreen();
});

test("a rhythm with no score opens too, and counts its valid days", async () => {
  await startApp({ seed: (account) => storeSleep(account, steadyNights(3)) });
  await tap("Sleep: no score yet");
  expect(await screen.findByText(/^Valid days: 3 of 14/)).toBeOnTheScreen();
});

test("a night added from the detail is listed at once, as not counted yet", async () => {
  await startApp();
  await tap(/^Sleep:/);
  await tap("Add sleep");
  await tap("Save");
  expect(await screen.findByText(/Not counted yet/)).toBeOnTheScreen();
});

test("the meals detail shows both SDs and the formula in the user's numbers", async () => {
  await startApp({ seed: steadyWeeksThenALateMeal });
  await tap(/^Meals: 60/);
  expect(await screen.findByLabelText("First meal (SD): 0 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("Last meal (SD): 96 min")).toBeOnTheScreen();
  expect(screen.getByText("100 × (1 − 48 / 120)")).toBeOnTheScreen();
});

test("the activity detail gives each day's midpoint, or why it is not scored", async () => {
  const [start, end] = [17, 18].map((day) => instantOf(march(day, "00:00")));
  const longRecord = { start, end, count: 8000 };
  const steps = [
    { at: instantOf(march(15, "09:00")), count: 2000 },
    { at: instantOf(march(16, "09:00")), count: 300 },
    { at: instantOf(march(17, "12:00")), count: 8000, longRecord },
  ];
  await startApp({ seed: connectedTo({ steps }) });
  await tap(/^Activity:/);
  expect(await screen.findByText("Midpoint 09:30")).toBeOnTheScreen();
  expect(screen.getByText("Under 500 steps, so not scored")).toBeOnTheScreen();
  expect(screen.getByText("One total with no hours, so not scored")).toBeOnTheScreen();
});

test("the HRV detail names its measure", async () => {
  await startApp();
  await tap(/^HRV:/);
  expect(await screen.findByText(/RMSSD/)).toBeOnTheScreen();
});

test("the sleeping heart rate leaves out the day's", async () => {
  const sleep = [sleepPiece(night(YESTERDAY, "23:00", "07:00", "+09:00"))];
  const heartRate = [
    heartSample(march(17, "01:00", "+09:00"), 52),
    heartSample(march(17, "05:00", "+09:00"), 56),
    heartSample(march(17, "12:00", "+09:00"), 120),
  ];
  await startApp({ seed: connectedTo({ sleep, heartRate }), timeZone: "Asia/Tokyo" });
  await tap(/^HRV:/);
  expect(await screen.findByLabelText("Sleeping heart rate: 54 bpm")).toBeOnTheScreen();
});
