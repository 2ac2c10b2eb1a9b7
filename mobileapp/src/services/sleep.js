import { addDays, weekdayOf } from "../rules/dates";
import { dateToAdd, lastTimes, sleepProblem, stayBetween } from "../rules/sleepEntry";
import { dateOf } from "../rules/time";
import { writeDayOffMark } from "../storage/dayMarks";
import { readLastWakeBefore, readSleepAround, writeManualSleep } from "../storage/sleepSessions";
import { readUser } from "../storage/users";
import Refusal from "./Refusal";
import { loadDays } from "./clock";
import { presentTime } from "./present";

export async function loadDay(account, date) {
  const [before, day, after] = await loadDays(account, addDays(date, 1), 3);
  return { ...day, stay: stayBetween(before, after) };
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
async function writeDayKind(database, date, isDayOff) {
  const isWeeklyDayOff = (await readUser(database)).daysOff.includes(weekdayOf(date));
  await writeDayOffMark(database, date, isDayOff === isWeeklyDayOff ? null : isDayOff);
}

export const markDay = ({ database }, { date, isDayOff }) => writeDayKind(database, date, isDayOff);

/** Adds a manual session, or changes the one with this `id`, and marks the date it ends on. */
export function saveSleep({ database, device }, { id, start, end, isDayOff }) {
  const session = { id: id ?? device.newId(), start, end };
  const present = { now: presentTime(device), uses24Hours: device.clock.uses24Hours() };
  return database.transaction(async (transaction) => {
    const others = await readSleepAround(transaction, dateOf(end), dateOf(end));
    const problem = sleepProblem(session, others, present);
    if (problem) throw new Refusal(problem);
    // An exact copy of a health session would only hide what later syncs bring.
    const isUnchanged = !id && others.some((other) => other.start === start && other.end === end);
    if (!isUnchanged) await writeManualSleep(transaction, session);
    await writeDayKind(transaction, dateOf(end), isDayOff);
  });
}
