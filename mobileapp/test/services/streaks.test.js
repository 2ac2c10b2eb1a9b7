import { array, assert, asyncProperty, constantFrom, subarray } from "fast-check";
import { addDays, datesEnding, weekdayOf } from "../../src/rules/dates";
import { EVERY_DAY } from "../../src/rules/weekdays";
import { loadHabit, setChecked } from "../../src/services/habits";
import { storeHabit } from "../support/habits";
import { openTestAccount } from "../support/testAccount";
import { TODAY } from "../support/testDevice";

const MON_WED_FRI = [1, 3, 5];

let account;

beforeEach(async () => {
  account = await openTestAccount();
});

// Today is Thursday 18 March.
const inMarch = (...days) => days.map((day) => addDays("2027-03-01", day - 1));
const streaksNow = async (habitId) => (await loadHabit(account, habitId, TODAY)).streaks;

test.each([
  ["a habit with no checks has no streak", EVERY_DAY, [], 0, 0],
  ["today unchecked breaks nothing", EVERY_DAY, inMarch(16, 17), 2, 2],
  ["a missed yesterday ends the streak", EVERY_DAY, inMarch(15, 16), 0, 2],
  ["an unscheduled day does not break a streak", MON_WED_FRI, inMarch(10, 12, 15, 17), 4, 4],
  ["a check on an unscheduled day adds nothing", MON_WED_FRI, inMarch(15, 16, 17, 18), 2, 2],
  ["a check on tomorrow's date does not count yet", EVERY_DAY, inMarch(18, 19), 1, 1],
  ["the best streak outlives a break", EVERY_DAY, inMarch(1, 2, 3, 18), 1, 3],
  ["a streak runs on over leap days", EVERY_DAY, datesEnding(TODAY, 1500), 1500, 1500],
])("%s", async (_, days, checked, current, best) => {
  expect(await streaksNow(await storeHabit(account, { days, checked }))).toEqual({ current, best });
});

test("checking a missed day joins the runs either side of it", async () => {
  const habitId = await storeHabit(account, { checked: inMarch(13, 14, 15, 17, 18) });
  await setChecked(account, { habitId, date: "2027-03-16", isChecked: true });
  expect(await streaksNow(habitId)).toEqual({ current: 6, best: 6 });
});

test("after any checks and unchecks, the streaks equal a count back day by day", async () => {
  const dates = datesEnding(TODAY, 30);
  const someDays = subarray(EVERY_DAY, { minLength: 1 });
  const someTaps = array(constantFrom(...dates.slice(-7)));

  await assert(
    asyncProperty(someDays, subarray(dates), someTaps, async (days, stored, taps) => {
      const dueDates = dates.filter((date) => days.includes(weekdayOf(date)));
      const habitId = await storeHabit(account, { days, checked: stored });
      const checked = new Set(stored);
      for (const date of taps.filter((tapped) => dueDates.includes(tapped))) {
        if (checked.has(date)) checked.delete(date);
        else checked.add(date);
        await setChecked(account, { habitId, date, isChecked: checked.has(date) });
      }

      const counts = dates.map((today) => {
        const due = dueDates.filter(
          (date) => date < today || (date === today && checked.has(date)),
        );
        return due.length - 1 - due.findLastIndex((date) => !checked.has(date));
      });
      expect(await streaksNow(habitId)).toEqual({
        current: counts.at(-1),
        best: Math.max(...counts),
      });
    }),
    { seed: 20270318 },
  );
});
