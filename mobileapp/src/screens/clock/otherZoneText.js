import { formatOffset } from "../../rules/format";
import { offsetOf } from "../../rules/time";
import { isFromAnotherZone } from "../../rules/timeZone";

/** "Another time zone (UTC+9)" for a night spent away from the phone's zone, otherwise null. */
export function otherZoneText(night, timeZone) {
  const away = [night.end, night.start].find((time) => isFromAnotherZone(time, timeZone));
  return away ? `Another time zone (${formatOffset(offsetOf(away))})` : null;
}
