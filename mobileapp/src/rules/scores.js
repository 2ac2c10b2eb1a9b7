// The four rhythm scores and their total. See docs/figures.md.
import { clockDeviation } from "./clockMath";
import { datesEnding } from "./dates";
import { mealsByWakingDate } from "./mealDays";
import { nightlyMeans } from "./nightlyMeans";
import { nightsOf, sleepOnDates } from "./nights";
import { mean, standardDeviation } from "./statistics";
import { stepsByWakingDate } from "./stepDays";
import { SCORE_DAYS, dayStartOf } from "./wakingDay";

export const RHYTHMS = ["sleep", "meals", "activity", "hrv"];
export const FEWEST_VALID_DAYS = 7;
export const FEWEST_RHYTHMS = 2;

/** The variation that scores 0: an SD in minutes, and for HRV a CV. */
export const VARIATION_LIMITS = { sleep: 120, meals: 120, activity: 120, hrv: 0.3 };

/** The SDs of the first and of the last meal, over lists of one day's meals each. */
export const mealDeviations = (mealDays) => ({
  first: standardDeviation(mealDays.map((meals) => meals[0].minutes)),
  last: standardDeviation(mealDays.map((meals) => meals.at(-1).minutes)),
});

const VARIATION_OF = {
  sleep: clockDeviation,
  meals: (mealDays) => mean(Object.values(mealDeviations(mealDays))),
  activity: standardDeviation,
  hrv: (means) => standardDeviation(means) / mean(means),
};

const isKnown = (value) => value !== null && value !== undefined;

export const scoreOf = (rhythm, variation) =>
  Math.max(0, Math.round(100 * (1 - variation / VARIATION_LIMITS[rhythm])));

function scoreRhythm(rhythm, valueOfEachDay) {
  const values = valueOfEachDay.filter(isKnown);
  const validDays = values.length;
  if (validDays < FEWEST_VALID_DAYS) return { score: null, variation: null, validDays };
  const variation = VARIATION_OF[rhythm](values);
  return { score: scoreOf(rhythm, variation), variation, validDays };
}

function scoreDays(days, { mealsOn, stepsOn }) {
  const midSleeps = days.map((day) => day.night?.midSleep);
  const mealDays = days.map((day) => mealsOn.get(day.date));
  const midpoints = days.map((day) => stepsOn.get(day.date)?.midpoint);
  const hrvMeans = days.map((day) => day.hrv);
  const rhythms = {
    sleep: scoreRhythm("sleep", midSleeps),
    meals: scoreRhythm("meals", mealDays),
    activity: scoreRhythm("activity", midpoints),
    hrv: scoreRhythm("hrv", hrvMeans),
  };
  const scores = RHYTHMS.map((rhythm) => rhythms[rhythm].score).filter(isKnown);
  return { ...rhythms, total: scores.length < FEWEST_RHYTHMS ? null : Math.round(mean(scores)) };
}

/**
 * `{ date, dayStart, total, sleep, meals, activity, hrv }` as of each of the `count` dates up to
 * `today`, oldest first. Each rhythm is `{ score, variation, validDays }`.
 */
export function scoresEnding({ sleep, meals, steps, hrv }, today, count) {
  const dates = datesEnding(today, SCORE_DAYS + count);
  const sleepDays = sleepOnDates(sleep, dates);
  const hrvMeans = nightlyMeans(sleepDays, hrv);
  const days = sleepDays.map((day, index) => ({ ...day, hrv: hrvMeans[index] }));

  const windows = dates.slice(SCORE_DAYS).map((date, index) => {
    const daysBefore = days.slice(index, index + SCORE_DAYS);
    return { date, daysBefore, dayStart: dayStartOf(nightsOf(daysBefore)) };
  });

  // Windows overlap and mostly share their day's start, so the days are summed up once a start.
  const sumsByStart = new Map(
    [...new Set(windows.map((window) => window.dayStart))].map((dayStart) => [
      dayStart,
      { mealsOn: mealsByWakingDate(meals, dayStart), stepsOn: stepsByWakingDate(steps, dayStart) },
    ]),
  );

  return windows.map(({ date, daysBefore, dayStart }) => ({
    date,
    dayStart,
    ...scoreDays(daysBefore, sumsByStart.get(dayStart)),
  }));
}

export const scoreRhythms = (records, today) => scoresEnding(records, today, 1)[0];

/** How far the last total lies above that of a week before, or null if either is missing. */
export function changeInWeek(daily) {
  const latest = daily.at(-1).total;
  const weekBefore = daily.at(-8).total;
  return isKnown(latest) && isKnown(weekBefore) ? latest - weekBefore : null;
}

/** The rhythm that varies most for its limit, or null when all score the same. */
export function leastSteady(scores) {
  const scored = RHYTHMS.filter((rhythm) => isKnown(scores[rhythm].score));
  if (new Set(scored.map((rhythm) => scores[rhythm].score)).size < 2) return null;
  const share = (rhythm) => scores[rhythm].variation / VARIATION_LIMITS[rhythm];
  return scored.sort((a, b) => share(b) - share(a))[0];
}
