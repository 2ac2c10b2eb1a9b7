import { addDays, datesEnding } from "../rules/dates";
import { mealsByWakingDate } from "../rules/mealDays";
import { nightlyMeans } from "../rules/nightlyMeans";
import { sleepOnDates } from "../rules/nights";
import { scoreRhythms } from "../rules/scores";
import { stepsByWakingDate } from "../rules/stepDays";
import { SCORE_DAYS } from "../rules/wakingDay";
import { readSleepingHeartRates } from "../storage/heartSamples";
import { loadRhythmRecords, loadScoreDate } from "./scores";

// Today, and the next date, which has begun by the calendar or by the waking day but not by both.
const LATER_DAYS = 2;

/**
 * Today's `scores`, the 14 `days` behind them, and the `laterDays` that do not count yet. A day is
 * `{ date, night, naps, meals, steps, hrv, heartRate }`.
 */
export async function loadRhythms(account, now) {
  const today = await loadScoreDate(account, now);
  const dates = datesEnding(addDays(today, LATER_DAYS - 1), SCORE_DAYS + LATER_DAYS);
  const records = await loadRhythmRecords(account, dates[0], dates.at(-1));
  const scores = scoreRhythms(records, today);

  const sleepDays = sleepOnDates(records.sleep, dates);
  const mealsOn = mealsByWakingDate(records.meals, scores.dayStart);
  const stepsOn = stepsByWakingDate(records.steps, scores.dayStart);
  const hrvMeans = nightlyMeans(sleepDays, records.hrv);
  const nights = sleepDays.map((day) => day.night);
  const heartRates = await readSleepingHeartRates(account.database, nights);

  const days = sleepDays.map((day, index) => ({
    ...day,
    meals: mealsOn.get(day.date) ?? [],
    steps: stepsOn.get(day.date) ?? null,
    hrv: hrvMeans[index],
    heartRate: heartRates[index],
  }));
  return { scores, days: days.slice(0, SCORE_DAYS), laterDays: days.slice(SCORE_DAYS) };
}
