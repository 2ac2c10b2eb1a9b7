import { HOUR_MS, instantOf, offsetOf, timeAtOffset } from "../../../src/rules/time";
import { march } from "../march";

/** An hour's step record, as it lies in a phone's health store. */
export const walk = (start, value, writer = "watch") => ({
  start,
  end: timeAtOffset(instantOf(start) + HOUR_MS, offsetOf(start)),
  value,
  writer,
});

export const wholeDay = (day) => ({
  start: march(day, "00:00"),
  end: march(day + 1, "00:00"),
  value: 7250,
});
