import { formatLength } from "../../rules/format";

/** How days off differ from workdays: "2 h 05 min later". */
export function shiftText(minutes) {
  if (Math.abs(minutes) < 0.5) return "at the same time";
  return `${formatLength(Math.abs(minutes))} ${minutes > 0 ? "later" : "earlier"}`;
}
