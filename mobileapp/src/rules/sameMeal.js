import { MINUTE_MS, instantOf } from "./time";

export const SAME_MEAL_MINUTES = 10;

const withInstant = ({ uri, takenAt }) => ({ uri, takenAt, instant: instantOf(takenAt) });

/**
 * Finds the rows that look like one more shot of a saved meal or of an earlier row. Gives a map
 * from each such row's `uri` to the time of that meal.
 */
export function findExtraShots(rows, savedMeals) {
  const meals = savedMeals.map(withInstant);
  const extraShots = new Map();
  for (const row of rows.map(withInstant).sort((a, b) => a.instant - b.instant)) {
    const sameMeal = meals.find(
      (meal) => Math.abs(meal.instant - row.instant) <= SAME_MEAL_MINUTES * MINUTE_MS,
    );
    if (sameMeal) extraShots.set(row.uri, sameMeal.takenAt);
    else meals.push(row);
  }
  return extraShots;
}
