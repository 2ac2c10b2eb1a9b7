import { groupBy } from "./groupBy";
import { minutesIntoDay, wakingDateOf } from "./wakingDay";

/**
 * A map from each waking date to its meals, first to last. Each meal gains `minutes`, counted from
 * the day's start.
 */
export function mealsByWakingDate(meals, dayStart) {
  const timed = meals
    .map((meal) => ({ ...meal, minutes: minutesIntoDay(meal.takenAt, dayStart) }))
    .sort((a, b) => a.minutes - b.minutes);
  return groupBy(timed, (meal) => wakingDateOf(meal.takenAt, dayStart));
}
