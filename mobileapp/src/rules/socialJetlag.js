import { countedNights } from "./clockDays";
import { clockGap, meanClock, wrapClock } from "./clockMath";

export const HIGH_JETLAG_HOURS = 2;

// A larger gap, or earlier days off, may be shift work, where "get up earlier" is bad advice.
const ADVICE_HOURS = { from: 1, to: 4 };

const meanMidSleep = (nights) => meanClock(nights.map((night) => night.midSleep));

/** `minutes` is positive when days off are later. `isHigh` goes by the rounded `hours` shown. */
export function jetlagBetween({ workdays, daysOff }) {
  if (workdays.length === 0 || daysOff.length === 0) return null;
  const minutes = clockGap(meanMidSleep(workdays), meanMidSleep(daysOff));
  const hours = Math.round(Math.abs(minutes) / 6) / 10;
  return { minutes, hours, isHigh: hours >= HIGH_JETLAG_HOURS };
}

/** A `{ firstDate, jetlag }` for every 7 days. A week without both kinds of night has null. */
export function weeklyJetlag(days) {
  return Array.from({ length: days.length / 7 }, (_, index) => {
    const week = days.slice(index * 7, (index + 1) * 7);
    return { firstDate: week[0].date, jetlag: jetlagBetween(countedNights(week)) };
  });
}

/** The time to be up by on days off, an hour after the workday time, or null for no advice. */
export function suggestedWake(jetlag, workdayWake) {
  const applies =
    jetlag.minutes > 0 && jetlag.hours >= ADVICE_HOURS.from && jetlag.hours <= ADVICE_HOURS.to;
  return applies ? wrapClock(workdayWake + 60) : null;
}
