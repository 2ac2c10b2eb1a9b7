import * as fc from "fast-check";
import { datesEnding } from "../../src/rules/dates";
import { formatFormula } from "../../src/rules/scoreText";
import { leastSteady, scoreRhythms, scoresEnding } from "../../src/rules/scores";
import { clockToText } from "../../src/rules/time";
import { march } from "../support/march";
import { night } from "../support/nights";

const TODAY = "2027-03-18";
const NOTHING = { sleep: [], meals: [], steps: [], hrv: [] };
const WEEK = [11, 12, 13, 14, 15, 16, 17];

// These have a sample SD of exactly 1.
const SHIFTS = [-1, -1, -1, 0, 1, 1, 1];

const score = (records) => scoreRhythms({ ...NOTHING, ...records }, TODAY);
const shifted = (hour) =>
  WEEK.map((day, index) => march(day, clockToText((hour + SHIFTS[index]) * 60)));
const steady = (clock) => WEEK.map((day) => march(day, clock));
const nightOn = (day, bedtime = "23:00", wake = "07:00") =>
  night(march(day, wake).slice(0, 10), bedtime, wake);
const steadyNights = WEEK.map((day) => nightOn(day));
const mealsAt = (times) => times.map((takenAt) => ({ takenAt }));
const stepsAt = (times, count, source = "health") =>
  times.map((hourStart) => ({ hourStart, count, source }));

test("mid-sleeps an hour either side of midnight have an SD of 60 minutes and score 50", () => {
  const sleep = WEEK.map((day, index) =>
    nightOn(day, `${20 + SHIFTS[index]}:00`, `0${4 + SHIFTS[index]}:00`),
  );
  expect(score({ sleep }).sleep).toEqual({ score: 50, variation: 60, validDays: 7 });
});

test("six valid days give no score", () => {
  expect(score({ sleep: steadyNights.slice(1) }).sleep).toMatchObject({
    score: null,
    validDays: 6,
  });
});

test("only the 14 days that end yesterday count", () => {
  const sleep = [3, 4, 17, 18].map((day) => nightOn(day));
  expect(score({ sleep }).sleep.validDays).toBe(2);
});

test("meals score by the mean of the first and the last meal's SD", () => {
  const meals = mealsAt([...steady("08:00"), ...shifted(13), ...shifted(19)]);
  expect(score({ meals }).meals).toMatchObject({ score: 75, variation: 30 });
});

test("a snack after midnight is the last meal of the evening before", () => {
  const meals = mealsAt([march(16, "08:00"), march(17, "00:15")]);
  expect(score({ meals }).meals.validDays).toBe(1);
});

test("the activity midpoint is weighted by steps", () => {
  const steps = [...stepsAt(steady("09:00"), 3000), ...stepsAt(shifted(18), 1000)];
  expect(score({ steps }).activity.variation).toBe(15);
});

test("a day counts from 500 steps on", () => {
  const steps = [...stepsAt([march(16, "09:00")], 499), ...stepsAt([march(17, "09:00")], 500)];
  expect(score({ steps }).activity.validDays).toBe(1);
});

test("a manual hour of steps hides the health store's", () => {
  const hour = [march(17, "09:00")];
  const steps = [...stepsAt(hour, 5000), ...stepsAt(hour, 100, "manual")];
  expect(score({ steps }).activity.validDays).toBe(0);
});

test("HRV scores by the CV of the means of each night, not of the day", () => {
  const asleep = steady("03:00").map((at, index) => ({ at, value: 50 + 5 * SHIFTS[index] }));
  const hrv = [...asleep, { at: march(15, "07:01"), value: 200 }];
  expect(score({ sleep: steadyNights, hrv }).hrv).toMatchObject({ score: 67, variation: 0.1 });
});

test("a score never falls below 0", () => {
  const meals = mealsAt(WEEK.map((day) => march(day, day % 2 ? "07:00" : "21:00")));
  expect(score({ meals }).meals.score).toBe(0);
});

test("one rhythm gives no total", () => {
  expect(score({ sleep: steadyNights }).total).toBeNull();
});

test("the least steady rhythm is the one that scores lowest", () => {
  expect(leastSteady(score({ sleep: steadyNights, meals: mealsAt(shifted(12)) }))).toBe("meals");
});

test("no rhythm is least steady when all score the same", () => {
  expect(leastSteady(score({ sleep: steadyNights, meals: mealsAt(steady("12:00")) }))).toBeNull();
});

test("each point of the line is the score as of its own date", () => {
  const dates = datesEnding(TODAY, 28);
  const clock = fc.integer({ min: 0, max: 23 }).map((hour) => clockToText(hour * 60));
  const days = fc.array(fc.tuple(clock, clock, clock), { minLength: 28, maxLength: 28 });
  fc.assert(
    fc.property(days, (clocks) => {
      const times = clocks.map((day, index) => `${dates[index]}T${day[2]}:00+00:00`);
      const records = {
        sleep: clocks.map(([bedtime, wake], index) => night(dates[index], bedtime, wake)),
        meals: mealsAt(times),
        steps: stepsAt(times, 900),
        hrv: times.map((at, index) => ({ at, value: 40 + index })),
      };
      expect(scoresEnding(records, TODAY, 14)).toEqual(
        dates.slice(-14).map((date) => scoreRhythms(records, date)),
      );
    }),
    { seed: 20270318 },
    { numRuns: 20 },
  );
});

test.each([
  ["sleep", 53.1, "100 × (1 − 53 / 120)"],
  ["sleep", 53.46, "100 × (1 − 53.5 / 120)"],
  ["hrv", 0.12, "100 × (1 − 0.12 / 0.30)"],
  ["meals", 150, "100 × (1 − 150 / 120), and no lower than 0"],
])("the formula for %s at %d comes out at the score shown", (rhythm, variation, formula) => {
  expect(formatFormula(rhythm, variation)).toBe(formula);
});
