import { analyseChronotype } from "../rules/chronotype";
import { CLOCK_DAYS, clockDays } from "../rules/clockDays";
import { addDays } from "../rules/dates";
import { mealsOnClock } from "../rules/mealsOnClock";
import { dateOf } from "../rules/time";
import { dayStartOn, wakingToday } from "../rules/wakingDay";
import { readDayMarks } from "../storage/dayMarks";
import { readMealsAround } from "../storage/meals";
import { readLastWakeBefore, readSleepAround } from "../storage/sleepSessions";
import { readUser } from "../storage/users";

async function readRecords(database, lastDate, count) {
  const firstDate = addDays(lastDate, 1 - count);
  return {
    sleep: await readSleepAround(database, firstDate, lastDate),
    dayMarks: await readDayMarks(database, firstDate, lastDate),
    daysOff: (await readUser(database)).daysOff,
  };
}

export async function loadDays({ database }, lastDate, count = CLOCK_DAYS) {
  return clockDays(await readRecords(database, lastDate, count), lastDate, count);
}

export async function loadChronotype({ database }, today) {
  return analyseChronotype(await readRecords(database, today, CLOCK_DAYS), today);
}

/** Everything on the Clock tab. */
export async function loadClock({ database }, now) {
  const today = dateOf(now);
  const records = await readRecords(database, today, 2 * CLOCK_DAYS);
  const chronotype = analyseChronotype(records, today);
  const before = analyseChronotype(records, addDays(today, -CLOCK_DAYS));

  const { days, jetlag } = chronotype;
  const meals = await readMealsAround(database, days[0].date, today);
  const dayStart = dayStartOn(records.sleep, today);
  return {
    chronotype,
    jetlagBefore: before.jetlag ?? null,
    eating: mealsOnClock({ meals, days, jetlag, dayStart }, wakingToday(now, dayStart)),
    hasWeeklyDaysOff: records.daysOff.length > 0,
    hasSleep: (await readLastWakeBefore(database, addDays(today, 1))) !== null,
  };
}
