/** A date whose scores are as they were is left alone, so opening Home seldom writes to disk. */
export const writeDailyScores = (database, daily, computedAt) =>
  database.run(
    `INSERT INTO dailyScores (date, sleep, meals, activity, hrv, total, computedAt)
     SELECT value ->> 'date', value ->> 'sleep', value ->> 'meals', value ->> 'activity',
       value ->> 'hrv', value ->> 'total', ?2
     FROM json_each(?1) WHERE true
     ON CONFLICT (date) DO UPDATE SET
       sleep = excluded.sleep, meals = excluded.meals, activity = excluded.activity,
       hrv = excluded.hrv, total = excluded.total, computedAt = excluded.computedAt
     WHERE (sleep, meals, activity, hrv)
       IS NOT (excluded.sleep, excluded.meals, excluded.activity, excluded.hrv)`,
    [JSON.stringify(daily), computedAt],
  );
