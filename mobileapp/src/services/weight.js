import { instantOf } from "../rules/time";
import { editedTime } from "../rules/timeZone";
import { writeManualWeight } from "../storage/weightEntries";
import Refusal from "./Refusal";

/** Adds a manual weight, or changes the `original`. */
export async function saveWeight({ database, device }, { original, wallTime, kg }) {
  const at = editedTime(original?.at, wallTime, device.clock.timeZone());
  if (instantOf(at) > device.clock.now()) throw new Refusal("That time is in the future.");
  await writeManualWeight(database, { id: original?.id ?? device.newId(), kg, at });
}
