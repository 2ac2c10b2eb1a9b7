import { formatDate } from "../../rules/format";

/** What a screen reader says for a timeline, or null when `describe` finds nothing on any day. */
export function chartSummary(subject, days, describe) {
  const parts = days
    .filter(describe)
    .map((day) => `${formatDate(day.date, "weekdayDay")}, ${describe(day)}`);
  return parts.length > 0 ? `${subject} by day: ${parts.join("; ")}` : null;
}
