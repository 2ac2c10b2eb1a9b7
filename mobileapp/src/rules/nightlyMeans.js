import { mean } from "./statistics";
import { instantOf } from "./time";

/** How many of the sorted samples come before an instant, by binary search. */
function countBefore(sorted, instant) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sorted[middle].instant < instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** For each day, the mean of the samples from the start to the end of its night, or null. */
export function nightlyMeans(days, samples) {
  const sorted = samples
    .map(({ at, value }) => ({ instant: instantOf(at), value }))
    .sort((a, b) => a.instant - b.instant);

  return days.map(({ night }) => {
    if (!night) return null;
    const asleep = sorted.slice(
      countBefore(sorted, instantOf(night.start)),
      countBefore(sorted, instantOf(night.end) + 1),
    );
    return asleep.length > 0 ? mean(asleep.map((sample) => sample.value)) : null;
  });
}
