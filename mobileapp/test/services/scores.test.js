import { datesEnding } from "../../src/rules/dates";
import { syncHealth } from "../../src/services/healthSync";
import { loadScores } from "../../src/services/scores";
import { connectedTo, heartSample } from "../support/health";
import { march } from "../support/march";
import { storeMeals, timesOn } from "../support/meals";
import { nightsEnding, storeSleep } from "../support/nights";
import { openTestAccount } from "../support/testAccount";
import { TODAY } from "../support/testDevice";

const NOON = march(18, "12:00");
const DATES = datesEnding("2027-03-17", 8);

async function accountWithEightSteadyDays() {
  const account = await openTestAccount();
  await storeSleep(account, nightsEnding(DATES.at(-1), 8, { weekday: ["23:00", "07:00"] }));
  await storeMeals(account, timesOn(DATES, ["12:00"]));
  return account;
}

const savedScores = ({ database }) =>
  database.all("SELECT date, sleep, meals, activity, hrv, total FROM dailyScores ORDER BY date");

test("there is a daily score for the 14 dates up to today, with no total before the seventh day", async () => {
  const { daily } = await loadScores(await accountWithEightSteadyDays(), NOON);
  expect(daily.map((day) => day.date)).toEqual(datesEnding(TODAY, 14));
  expect(daily.map((day) => day.total)).toEqual([...Array(12).fill(null), 100, 100]);
});

test("the saved scores follow a change in the records", async () => {
  const account = await accountWithEightSteadyDays();
  await loadScores(account, NOON);
  await storeMeals(account, [march(17, "21:00")]);
  const { daily } = await loadScores(account, NOON);
  expect(daily.at(-1).meals).toBe(20);
  expect(await savedScores(account)).toEqual(daily);
});

test("until the waking day starts, yesterday's score stands", async () => {
  const { current } = await loadScores(await accountWithEightSteadyDays(), march(18, "02:00"));
  expect(current.date).toBe("2027-03-17");
});

test("HRV of another measure stays out of the score", async () => {
  const account = await accountWithEightSteadyDays();
  const { health } = account.device;
  await connectedTo({ hrv: [heartSample(march(16, "03:00"), 30)] })(account);
  await syncHealth(account);
  health.hrvMeasure = "SDNN";
  health.records.hrv = [heartSample(march(17, "03:00"), 50)];
  await syncHealth(account);
  expect((await loadScores(account, NOON)).current.hrv.validDays).toBe(1);
});

test("the scores are still given when they cannot be saved", async () => {
  const account = await accountWithEightSteadyDays();
  account.device.reportError = () => {};
  await account.database.run("PRAGMA query_only = ON");
  expect((await loadScores(account, NOON)).current.total).toBe(100);
});
