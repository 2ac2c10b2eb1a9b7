import { addDays, datesEnding, weekdayOf } from "../../mobileapp/src/rules/dates";
import { dateOf, instantOf, wallTimeOf } from "../../mobileapp/src/rules/time";
import { wallTimeInZone } from "../../mobileapp/src/rules/timeZone";
import { saveHabit } from "../../mobileapp/src/services/habits";
import { importHealth } from "../../mobileapp/src/services/healthImport";
import { presentTime } from "../../mobileapp/src/services/present";
import { saveSleep } from "../../mobileapp/src/services/sleep";
import { recountStreaks } from "../../mobileapp/src/services/streaks";
import { writeLeftOutMark } from "../../mobileapp/src/storage/dayMarks";
import { insertCheck } from "../../mobileapp/src/storage/habitChecks";
import { insertPhotoMeal } from "../../mobileapp/src/storage/meals";
import { updateSyncState } from "../../mobileapp/src/storage/syncState";
import { readUser, updateUser } from "../../mobileapp/src/storage/users";
import { createFakeHealth } from "../health/fakeHealth";
import { wobble } from "../health/madeUpDay";
import { loadPlates } from "./plates";

const DEMO_DAYS = 28;
const PHOTO_PIXELS = 640;

// Minutes after midnight.
const MEALS = [
  { label: "Breakfast", weekday: 480, weekend: 600 },
  { label: "Lunch", weekday: 765, weekend: 840 },
  { label: "Dinner", weekday: 1170, weekend: 1230 },
];

const HABITS = [
  { name: "Morning daylight", days: [0, 1, 2, 3, 4, 5, 6], missedDaysAgo: [12] },
  { name: "No coffee after 2", days: [1, 2, 3, 4, 5], missedDaysAgo: [0, 7, 8, 9] },
  { name: "Kitchen closed by 9", days: [0, 1, 2, 3, 4, 5, 6], missedDaysAgo: [6, 11, 20] },
];

const timeOn = ({ device }, date, clock) =>
  wallTimeInZone(wallTimeOf(date, clock), device.clock.timeZone());

async function addHealthData(account, now) {
  const { device, settings } = account;
  const health = createFakeHealth(device.clock);
  await importHealth({ ...account, device: { ...device, health } }, { now, lastSyncAt: null });
  // On a phone's real health store, access stays off: a sync would replace the made-up nights.
  if (device.health.name === health.name) {
    await updateSyncState(settings, { permission: "granted", lastSyncAt: now });
  }
}

async function addNapAndLeftOutNight(account, today) {
  const lastSunday = addDays(today, -(weekdayOf(today) || 7));
  const [start, end] = [14 * 60, 15 * 60].map((clock) => timeOn(account, lastSunday, clock));
  await saveSleep(account, { id: "demo-nap", start, end, isDayOff: true });
  await writeLeftOutMark(account.database, addDays(lastSunday, -11), true);
}

async function addMeals(account, now) {
  const { photos, newId } = account.device;
  const plates = await loadPlates();
  const meals = datesEnding(dateOf(now), DEMO_DAYS).flatMap((date) =>
    MEALS.map(({ label, weekday, weekend }) => {
      const usual = [0, 6].includes(weekdayOf(date)) ? weekend : weekday;
      return { label, takenAt: timeOn(account, date, usual + 30 * wobble(date, usual)) };
    }),
  );

  for (const [index, meal] of meals.entries()) {
    if (instantOf(meal.takenAt) > instantOf(now)) break;
    const id = newId();
    const photoName = `${id}.jpg`;
    const copy = await photos.shrink(plates[index % plates.length], PHOTO_PIXELS);
    await photos.keep(account.id, photoName, copy);
    const photo = { photoName, photoHash: id, photoShot: null, timeSource: "exif" };
    await insertPhotoMeal(account.database, { id, ...meal, ...photo, createdAt: now });
  }
}

async function addHabits(account, today) {
  for (const { name, days, missedDaysAgo } of HABITS) {
    const habitId = await saveHabit(account, { name, days, reminderTime: null });
    const missed = missedDaysAgo.map((daysAgo) => addDays(today, -daysAgo));
    for (const date of datesEnding(today, DEMO_DAYS)) {
      if (!days.includes(weekdayOf(date)) || missed.includes(date)) continue;
      await insertCheck(account.database, { id: account.device.newId(), habitId, date });
    }
    await recountStreaks(account.database, { id: habitId, days });
  }
}

/** Gives a new account four weeks of health data, photographed meals and habits. */
export async function fillDemoAccount(account) {
  if ((await readUser(account.database)).onboardedAt) return;
  const now = presentTime(account.device);
  await addHealthData(account, now);
  await addNapAndLeftOutNight(account, dateOf(now));
  await addMeals(account, now);
  await addHabits(account, dateOf(now));
  await updateUser(account.database, { disclaimerAcceptedAt: now, onboardedAt: now });
}
