import { addDays } from "../rules/dates";
import { changeInWeek, leastSteady, scoresEnding } from "../rules/scores";
import { dateOf } from "../rules/time";
import { SCORE_DAYS, wakingToday } from "../rules/wakingDay";
import { writeDailyScores } from "../storage/dailyScores";
import { readHeartSamplesAround } from "../storage/heartSamples";
import { readMealsAround } from "../storage/meals";
import { readSleepAround } from "../storage/sleepSessions";
import { readStepsAround } from "../storage/stepBuckets";
import { presentTime } from "./present";
import { loadDayStart } from "./wakingDay";

const LINE_DAYS = 14;

/** The date that the scores take as today at the time `now`. */
export const loadScoreDate = async (account, now) =>
  wakingToday(now, await loadDayStart(account, dateOf(now)));

export const loadRhythmRecords = async ({ database, device }, firstDate, lastDate) => ({
  sleep: await readSleepAround(database, firstDate, lastDate),
  meals: await readMealsAround(database, firstDate, lastDate),
  steps: await readStepsAround(database, firstDate, lastDate),
  hrv: await readHeartSamplesAround(database, device.health.hrvMeasure, firstDate, lastDate),
});

const toDailyScore = ({ date, sleep, meals, activity, hrv, total }) => ({
  date,
  sleep: sleep.score,
  meals: meals.score,
  activity: activity.score,
  hrv: hrv.score,
  total,
});

/**
 * Works out and saves the scores. `daily` holds the last 14, oldest first, and `current` the
 * newest with each rhythm's variation and valid days.
 */
export async function loadScores(account, now) {
  const today = await loadScoreDate(account, now);
  const firstDate = addDays(today, 1 - LINE_DAYS - SCORE_DAYS);
  const scores = scoresEnding(await loadRhythmRecords(account, firstDate, today), today, LINE_DAYS);
  const daily = scores.map(toDailyScore);
  // The scores still show on a phone that is too full to save them.
  await writeDailyScores(account.database, daily, presentTime(account.device)).catch(
    account.reportFault,
  );

  const current = scores.at(-1);
  return { daily, current, weekChange: changeInWeek(daily), leastSteady: leastSteady(current) };
}
