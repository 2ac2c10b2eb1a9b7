export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const shortWeekday = (day) => WEEKDAY_NAMES[day].slice(0, 3);

export const isDaily = (days) => days.length === EVERY_DAY.length;

/** "Every day", "Mon to Fri" or "Mon, Wed, Fri". */
export function formatWeekdays(days) {
  if (isDaily(days)) return "Every day";
  const ordered = WEEK_FROM_MONDAY.filter((day) => days.includes(day));
  const names = ordered.map(shortWeekday);
  const span = WEEK_FROM_MONDAY.indexOf(ordered.at(-1)) - WEEK_FROM_MONDAY.indexOf(ordered[0]) + 1;
  const isRange = days.length > 2 && days.length === span;
  return isRange ? `${names[0]} to ${names.at(-1)}` : names.join(", ");
}
