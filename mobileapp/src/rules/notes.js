import { formatOffset } from "./format";
import { offsetOf } from "./time";
import { isFromAnotherZone } from "./timeZone";

/** "Local time, UTC+9" for a time from another zone than the phone's, else null. */
export const zoneNote = (time, timeZone) =>
  isFromAnotherZone(time, timeZone) ? `Local time, ${formatOffset(offsetOf(time))}` : null;

/** One line of those notes that apply, or null if none does. */
export const joinNotes = (...notes) => notes.filter(Boolean).join(" · ") || null;
