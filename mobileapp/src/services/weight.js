import { instantOf } from "../rules/time";
import { editedTime, wallTimeInZone } from "../rules/timeZone";
import { writeManualWeight } from "../storage/weightEntries";
import Refusal from "./Refusal";

/** Adds a manual weight, or changes the `original`. */
export async function saveWeight({ database, device }, { original, wallTime, kg }) {
  const timeZone = device.clock.timeZone();
  const at = original
    ? editedTime(original.at, wallTime, timeZone)
    : wallTimeInZone(wallTime, timeZone);
  if (instantOf(at) > device.clock.now()) throw new Refusal("That time is in the future.");
  await writeManualWeight(database, { id: original?.id ?? device.newId(), kg, at });
}
