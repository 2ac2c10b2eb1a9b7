import { assert, integer, property, subarray } from "fast-check";
import { addDays, datesEnding, weekdayOf } from "../../src/rules/dates";
import { streaksOf } from "../../src/rules/streaks";
import { EVERY_DAY } from "../../src/rules/weekdays";

const THURSDAY = "2027-03-18";
const MON_WED_FRI = [1, 3, 5];

const inMarch = (...days) => days.map((day) => addDays("2027-03-01", day - 1));
const currentOf = (days, checked) => streaksOf(days, checked, THURSDAY).current;

test("a habit with no checks has no streak", () => {
  expect(streaksOf(EVERY_DAY, [], THURSDAY)).toEqual({ current: 0, best: 0 });
});

test("today unchecked breaks nothing", () => {
  expect(currentOf(EVERY_DAY, inMarch(16, 17))).toBe(2);
});

test("a missed yesterday ends the streak", () => {
  expect(currentOf(EVERY_DAY, inMarch(15, 16))).toBe(0);
});

test("an unscheduled day does not break a streak", () => {
  expect(currentOf(MON_WED_FRI, inMarch(10, 12, 15, 17))).toBe(4);
});

test("a check on a day that is no longer scheduled adds nothing", () => {
  expect(currentOf(MON_WED_FRI, inMarch(15, 16, 17, 18))).toBe(2);
});

test("a check on tomorrow's date does not count yet", () => {
  expect(streaksOf(EVERY_DAY, inMarch(18, 19), THURSDAY)).toEqual({ current: 1, best: 1 });
});

test("the best streak outlives a break", () => {
  expect(streaksOf(EVERY_DAY, inMarch(1, 2, 3, 18), THURSDAY)).toEqual({ current: 1, best: 3 });
});

test("a streak runs on over new years, leap days and clock changes", () => {
  expect(currentOf(EVERY_DAY, datesEnding(THURSDAY, 1500))).toBe(1500);
});

test("any streak equals a count back from today, day by day", () => {
  const dates = datesEnding(THURSDAY, 30);
  function countBack(days, checked, today) {
    const due = dates.filter((date) => date <= today && days.includes(weekdayOf(date)));
    if (due.at(-1) === today && !checked.includes(today)) due.pop();
    return due.length - 1 - due.findLastIndex((date) => !checked.includes(date));
  }

  const someDays = subarray(EVERY_DAY, { minLength: 1 });
  const someToday = integer({ min: 0, max: 6 }).map((back) => addDays(THURSDAY, -back));
  assert(
    property(someDays, subarray(dates), someToday, (days, checked, today) => {
      const counts = dates
        .filter((date) => date <= today)
        .map((date) => countBack(days, checked, date));
      expect(streaksOf(days, checked, today)).toEqual({
        current: counts.at(-1),
        best: Math.max(...counts),
      });
    }),
  );
});
