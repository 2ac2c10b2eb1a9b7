// A "date" is YYYY-MM-DD. The sums run in UTC, where every day has 24 hours.
import { DAY_MS } from "./time";

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (first, last) => (Date.parse(last) - Date.parse(first)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

/** The `count` dates up to and including `last`, oldest first. */
export const datesEnding = (last, count) =>
  Array.from({ length: count }, (_, index) => addDays(last, index + 1 - count));
