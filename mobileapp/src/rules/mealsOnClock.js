import { clockGap, wrapClock } from "./clockMath";
import { mealsByWakingDate } from "./mealDays";
import { mean } from "./statistics";
import { minutesBetween } from "./time";

export const FEWEST_MEAL_DAYS = 2;
const FEWEST_MEALS_A_DAY = 2;

// Past this much social jetlag, the one start that all days share falls among the meals of one kind.
const MOST_HOURS_APART = 6;

function usualMeals(mealDays, dayStart) {
  const first = mean(mealDays.map((day) => day.meals[0].minutes));
  const last = mean(mealDays.map((day) => day.meals.at(-1).minutes));
  return {
    first: wrapClock(dayStart + first),
    last: wrapClock(dayStart + last),
    midpoint: wrapClock(dayStart + (first + last) / 2),
  };
}

/** The night after a day's meals is the next date's, unless it ends before midnight. */
function minutesToSleep({ meals, night, nextNight }) {
  return [night, nextNight]
    .filter(Boolean)
    .map(({ start }) => minutesBetween(meals.at(-1).takenAt, start))
    .find((minutes) => minutes >= 0);
}

function lastMealToSleep(mealDays) {
  const gaps = mealDays.map(minutesToSleep).filter((minutes) => minutes !== undefined);
  return gaps.length > 0 ? mean(gaps) : null;
}

/**
 * When the user eats on the Clock's `days`. The waking day `today` is still under way, so its last
 * meal is not known and it is left out. With too few days the result holds only `dayCounts`, and
 * with too much social `jetlag` only `areDaysTooUnlike`.
 */
export function mealsOnClock({ meals, days, jetlag, dayStart }, today) {
  if (jetlag?.hours > MOST_HOURS_APART) return { areDaysTooUnlike: true };

  const mealsOn = mealsByWakingDate(meals, dayStart);
  const mealDays = days
    .map((day, index) => ({
      ...day,
      meals: mealsOn.get(day.date) ?? [],
      nextNight: days[index + 1]?.night,
    }))
    .filter((day) => day.date < today && day.meals.length >= FEWEST_MEALS_A_DAY);

  const onWorkdays = mealDays.filter((day) => !day.isDayOff);
  const onDaysOff = mealDays.filter((day) => day.isDayOff);
  const dayCounts = { workdays: onWorkdays.length, daysOff: onDaysOff.length };
  if (Math.min(dayCounts.workdays, dayCounts.daysOff) < FEWEST_MEAL_DAYS) return { dayCounts };

  const workdays = usualMeals(onWorkdays, dayStart);
  const daysOff = usualMeals(onDaysOff, dayStart);
  return {
    dayCounts,
    workdays,
    daysOff,
    eatingJetlagMinutes: clockGap(workdays.midpoint, daysOff.midpoint),
    lastMealToSleepMinutes: lastMealToSleep(mealDays),
  };
}
