import { wrapClock } from "./clockMath";
import { textToClock } from "./time";

// The bands go round the whole clock, so that a mid-sleep of 23:52 is early and not late.
// Morning and Evening meet opposite the middle of Intermediate.
export const CHRONOTYPE_BANDS = [
  { label: "Morning", from: textToClock("16:15"), to: textToClock("03:29") },
  { label: "Intermediate", from: textToClock("03:30"), to: textToClock("05:00") },
  { label: "Evening", from: textToClock("05:01"), to: textToClock("16:14") },
];

// The 10th to 90th percentiles of corrected mid-sleep, computed from CDC's NHANES 2017–2020.
const US_DECILES = [
  "01:30",
  "02:00",
  "02:30",
  "02:45",
  "03:04",
  "03:30",
  "03:49",
  "04:19",
  "05:09",
];

const isWithin = (clock, from, length) => wrapClock(clock - from) <= length;

/** Orders clock times from the earliest Morning type to the latest Evening type. */
const lateness = (clock) => wrapClock(Math.round(clock) - CHRONOTYPE_BANDS[0].from);

export function chronotypeOf(midSleep) {
  const minute = Math.round(midSleep);
  return CHRONOTYPE_BANDS.find(({ from, to }) => isWithin(minute, from, wrapClock(to - from)))
    .label;
}

/** The other labels whose bands lie within `margin` minutes of a mid-sleep. */
export function labelsNear(midSleep, margin) {
  const first = Math.round(midSleep - margin);
  const length = Math.round(midSleep + margin) - first;
  return CHRONOTYPE_BANDS.filter(
    ({ label, from }) => label === chronotypeOf(first) || isWithin(from, first, length),
  )
    .map((band) => band.label)
    .filter((label) => label !== chronotypeOf(midSleep));
}

/** In how many whole tenths of US adults mid-sleep comes before this one, and in how many after. */
export function amongUsAdults(midSleep) {
  const deciles = US_DECILES.map((text) => lateness(textToClock(text)));
  return {
    tenthsEarlier: deciles.filter((decile) => decile < lateness(midSleep)).length,
    tenthsLater: deciles.filter((decile) => decile > lateness(midSleep)).length,
  };
}
