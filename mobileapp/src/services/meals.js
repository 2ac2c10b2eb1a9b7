import { wrapClock } from "../rules/clockMath";
import { mealsByWakingDate } from "../rules/mealDays";
import { dateOf, wallTimeOf } from "../rules/time";
import { calendarDateOf, wakingDateOf } from "../rules/wakingDay";
import {
  deleteMealRow,
  readMeal,
  readMealTimeBack,
  readMealsBetween,
  writeMeal,
} from "../storage/meals";
import { presentTime } from "./present";
import { loadDayStart } from "./wakingDay";

const MEALS_A_PAGE = 60;

// These sort before and after the text of every time.
const START_OF_TIME = "0000";
export const END_OF_TIME = "9999-99";

async function withPhotoUri({ id, device }, meal) {
  return { ...meal, photoUri: meal.photoName && (await device.photos.uriOf(id, meal.photoName)) };
}

function startOfWakingDay(time, dayStart) {
  const clock = wrapClock(dayStart);
  return wallTimeOf(calendarDateOf(wakingDateOf(time, dayStart), clock, dayStart), clock);
}

/**
 * The waking `days` that lie before a wall time, latest first, each with its meals first to last.
 * A page never splits a day. `nextBefore` asks for the next page, and is null on the last.
 */
export async function loadMealPage(account, today, before) {
  const dayStart = await loadDayStart(account, today);
  const oldest = await readMealTimeBack(account.database, before, MEALS_A_PAGE);
  const nextBefore = oldest && startOfWakingDay(oldest, dayStart);

  const rows = await readMealsBetween(account.database, nextBefore ?? START_OF_TIME, before);
  const meals = await Promise.all(rows.map((meal) => withPhotoUri(account, meal)));
  const days = [...mealsByWakingDate(meals, dayStart)]
    .map(([date, mealsOfDay]) => ({ date, meals: mealsOfDay }))
    .sort((a, b) => (a.date < b.date ? 1 : -1));
  return { days, dayStart, nextBefore };
}

/** What the meal sheet starts from: the saved meal, or without an `id` a new one. */
export async function loadMealDraft(account, id) {
  const now = presentTime(account.device);
  const meal = id
    ? await withPhotoUri(account, await readMeal(account.database, id))
    : { id: account.device.newId(), takenAt: now, label: null, note: null };
  return { meal, dayStart: await loadDayStart(account, dateOf(now)) };
}

export const saveMeal = ({ database, device }, { id, takenAt, label, note }) =>
  writeMeal(database, {
    id,
    takenAt,
    label: label.trim() || null,
    note: note.trim() || null,
    createdAt: presentTime(device),
  });

/** The row goes first: a file that is left behind is swept at the next launch. */
export async function deleteMealAndPhoto(account, id) {
  const meal = await readMeal(account.database, id);
  await deleteMealRow(account.database, id);
  if (meal?.photoName) await account.device.photos.remove(account.id, meal.photoName);
}
