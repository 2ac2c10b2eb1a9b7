import { datesEnding, weekdayOf } from "./dates";
import { nightsOf, sleepOnDates } from "./nights";

export const CLOCK_DAYS = 28;

/**
 * `{ date, isDayOff, leftOut, night, naps }` for the `count` dates up to and including `last`.
 * A date's own mark wins over the weekly days off.
 */
export function clockDays({ sleep, daysOff, dayMarks }, last, count = CLOCK_DAYS) {
  const marks = new Map(dayMarks.map((mark) => [mark.date, mark]));
  return sleepOnDates(sleep, datesEnding(last, count)).map((day) => ({
    ...day,
    isDayOff: marks.get(day.date)?.isDayOff ?? daysOff.includes(weekdayOf(day.date)),
    leftOut: marks.get(day.date)?.leftOut ?? false,
  }));
}

/** The nights that count for chronotype and social jetlag, by the kind of day they end on. */
export function countedNights(days) {
  const counted = days.filter((day) => !day.leftOut);
  return {
    workdays: nightsOf(counted.filter((day) => !day.isDayOff)),
    daysOff: nightsOf(counted.filter((day) => day.isDayOff)),
  };
}
