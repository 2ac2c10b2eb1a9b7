import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { wrapClock } from "./clockMath";
import { daysBetween } from "./dates";
import { clockToText } from "./time";

const DATE_PATTERNS = {
  weekday: "EEE", // Sun
  weekdayDay: "EEE d", // Sun 14
  dayMonth: "d MMM", // 14 Mar
  short: "EEE d MMM", // Sun 14 Mar
  long: "EEEE d MMMM", // Sunday 14 March
  withYear: "d MMM yyyy", // 14 Mar 2027
};

export const formatDate = (date, style) => format(parseISO(date), DATE_PATTERNS[style]);

/** "Sun 14 Mar" within half a year of `today`, and "14 Mar 2024" beyond. */
export const formatDateFrom = (today, date) =>
  formatDate(date, Math.abs(daysBetween(date, today)) <= 182 ? "short" : "withYear");

const onTwelveHourClock = (hour) => hour % 12 || 12;
const halfOfDay = (hour) => (hour < 12 ? "AM" : "PM");

/** "19:05" or "7:05 PM", to the nearest minute. */
export function formatClock(clock, uses24Hours) {
  const minute = wrapClock(Math.round(clock));
  const text = clockToText(minute);
  if (uses24Hours) return text;
  const hour = Math.floor(minute / 60);
  return `${onTwelveHourClock(hour)}:${text.slice(3)}\u00a0${halfOfDay(hour)}`;
}

/** A whole hour on a chart's axis: "19:00" or "7 PM". */
export function formatHour(clock, uses24Hours) {
  const hour = wrapClock(clock) / 60;
  return uses24Hours
    ? clockToText(hour * 60)
    : `${onTwelveHourClock(hour)}\u00a0${halfOfDay(hour)}`;
}

/** "19 min", "2 h" or "2 h 05 min", never broken over two lines. */
export function formatLength(minutes) {
  const whole = Math.round(minutes);
  if (whole < 60) return `${whole}\u00a0min`;
  const hours = `${Math.floor(whole / 60)}\u00a0h`;
  const rest = String(whole % 60).padStart(2, "0");
  return rest === "00" ? hours : `${hours}\u00a0${rest}\u00a0min`;
}

/** "UTC+9", "UTC−3:30" or "UTC". */
export function formatOffset(offset) {
  if (offset === 0) return "UTC";
  const size = clockToText(Math.abs(offset)).replace(/^0|:00$/g, "");
  return `UTC${offset < 0 ? "−" : "+"}${size}`;
}

/** "1 night", "2 nights". */
export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;
