import { mealsOnClock } from "../../src/rules/mealsOnClock";
import { textToClock } from "../../src/rules/time";
import { analyse, fourWeeks } from "../support/chronotype";
import { TODAY } from "../support/testDevice";

const mealsAt = (date, ...times) => times.map((time) => ({ takenAt: `${date}T${time}:00+00:00` }));

const WORKDAYS = [
  ...mealsAt("2027-03-10", "08:00", "19:00"),
  ...mealsAt("2027-03-11", "08:00", "19:00"),
];
const SATURDAY = mealsAt("2027-03-13", "10:00", "21:00");
const FOUR_DAYS = [...WORKDAYS, ...SATURDAY, ...mealsAt("2027-03-14", "10:00", "21:00")];

function eating(meals, sleep = fourWeeks(["01:00", "07:00"])) {
  const { days, jetlag } = analyse(sleep);
  return mealsOnClock({ meals, days, jetlag, dayStart: 240 }, TODAY);
}

test("eating jetlag is the shift in the midpoint of first and last meal", () => {
  expect(eating(FOUR_DAYS).eatingJetlagMinutes).toBe(120);
});

test("last meal to sleep runs to the start of the next date's night", () => {
  expect(eating(FOUR_DAYS).lastMealToSleepMinutes).toBe(5 * 60);
});

test("last meal to sleep is unknown when no night follows", () => {
  expect(eating(FOUR_DAYS, []).lastMealToSleepMinutes).toBeNull();
});

test("a snack after midnight is the last meal of the evening before", () => {
  const { daysOff } = eating([...FOUR_DAYS, ...mealsAt("2027-03-15", "00:30")]);
  expect(daysOff.last).toBe(textToClock("22:45"));
});

test("a day with one meal does not count", () => {
  const meals = [...WORKDAYS, ...SATURDAY, ...mealsAt("2027-03-14", "10:00")];
  expect(eating(meals)).toEqual({ dayCounts: { workdays: 2, daysOff: 1 } });
});

test("today's lunch is not taken for a last meal", () => {
  const { workdays } = eating([...FOUR_DAYS, ...mealsAt(TODAY, "08:00", "12:00")]);
  expect(workdays.last).toBe(textToClock("19:00"));
});

test("last meal to sleep runs to the same date's night for someone who sleeps until 22:00", () => {
  const meals = ["10", "11", "13", "14"].flatMap((day) =>
    mealsAt(`2027-03-${day}`, "05:00", "12:30"),
  );
  expect(eating(meals, fourWeeks(["14:30", "22:00"])).lastMealToSleepMinutes).toBe(120);
});

test("a night worker who sleeps at night on days off gets no figures rather than wrong ones", () => {
  const sleep = fourWeeks(["08:00", "15:00"], ["23:00", "07:00"]);
  expect(eating(FOUR_DAYS, sleep)).toEqual({ areDaysTooUnlike: true });
});
