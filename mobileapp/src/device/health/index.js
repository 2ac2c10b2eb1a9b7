import { Platform } from "react-native";
import healthConnect from "./healthConnect";
import healthKit from "./healthKit";

/**
 * The phone's HealthSource. Its times are instants and its offsets minutes east of UTC. A record
 * has an `offset` or a `timeZone` only if the store knows where it was made.
 *
 * - `name`, `hrvMeasure` and `whereToAllow`, which tells the user where the switches are.
 * - `availability()` gives "ready", "needsInstall" (then call `install()`) or "absent".
 * - `checkPermission()` and `askPermission()` give "granted", "denied" or "unknown".
 * - `openSettings()` leads to the switches.
 * - `read[type]({ from, to })` gives a list, which is empty for a refused type:
 *   - heartRate, hrv: `{ externalId, at, value }`
 *   - sleep: `{ externalId, start, end, startOffset, endOffset, timeZone, isInBed }`
 *   - steps: `{ at, count, offset, longRecord }` for each quarter of an hour that has steps.
 *     `longRecord` is the `{ start, end, count }` of a record of over 12 hours that covers it.
 *   - weight: `{ externalId, at, kg, offset, timeZone }`
 */
export default Platform.OS === "ios" ? healthKit : healthConnect;
