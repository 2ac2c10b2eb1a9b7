import { weekdayOf } from "../rules/dates";
import { dateToAdd, lastTimes, sleepProblem } from "../rules/sleepEntry";
import { dateOf } from "../rules/time";
import { writeDayOffMark } from "../storage/dayMarks";
import { readLastWakeBefore, readSleepAround, writeManualSleep } from "../storage/sleepSessions";
import { readUser } from "../storage/users";
import Refusal from "./Refusal";
import { loadDays } from "./clock";
import { presentTime } from "./present";

export async function loadDay(account, date) {
  const [day] = await loadDays(account, date, 1);
  return day;
}

/** Four weeks, newest first, and the date on which the next page with any sleep in it starts. */
export async function loadNightsPage(account, lastDate) {
  const days = await loadDays(account, lastDate);
  const earlierWake = await readLastWakeBefore(account.database, days[0].date);
  return { days: days.reverse(), earlierDate: earlierWake && dateOf(earlierWake) };
}

/** What the form for a new night opens on: a date up to `latestDate`, and times for either kind. */
export async function suggestNight(account, latestDate) {
  const now = presentTime(account.device);
  const recent = await loadDays(account, dateOf(now));
  return {
    date: dateToAdd(await loadDays(account, latestDate), now),
    workdayTimes: lastTimes(recent, false),
    dayOffTimes: lastTimes(recent, true),
  };
}

/** A date that agrees with the weekly setting keeps no mark, so it follows a change of that. */
export async function markDay(database, date, isDayOff) {
  const isWeeklyDayOff = (await readUser(database)).daysOff.includes(weekdayOf(date));
  await writeDayOffMark(database, date, isDayOff === isWeeklyDayOff ? null : isDayOff);
}

/** Adds a manual session, or changes the one with this `id`, and marks the date it ends on. */
export function saveSleep({ database, device }, { id = device.newId(), start, end, isDayOff }) {
  const session = { id, start, end };
  const present = { now: presentTime(device), uses24Hours: device.clock.uses24Hours() };
  return database.transaction(async (transaction) => {
    const others = await readSleepAround(transaction, dateOf(end), dateOf(end));
    const problem = sleepProblem(session, others, present);
    if (problem) throw new Refusal(problem);
    await writeManualSleep(transaction, session);
    await markDay(transaction, dateOf(end), isDayOff);
  });
}
