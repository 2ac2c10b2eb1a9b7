// Sums on clock times, which wrap round at midnight.
import { mean, standardDeviation, sum } from "./statistics";
import { DAY_MINUTES } from "./time";

const HALF_DAY = DAY_MINUTES / 2;
const RADIANS_A_MINUTE = (2 * Math.PI) / DAY_MINUTES;

export const wrapClock = (minutes) => ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;

/** Minutes from one clock time to another the shorter way round. Negative means earlier. */
export const clockGap = (from, to) => wrapClock(to - from + HALF_DAY) - HALF_DAY;

/** Moves each clock time by whole days to within 12 hours of the circular mean. */
function gather(clocks) {
  const angles = clocks.map((clock) => clock * RADIANS_A_MINUTE);
  const centre =
    Math.atan2(sum(angles.map(Math.sin)), sum(angles.map(Math.cos))) / RADIANS_A_MINUTE;
  return clocks.map((clock) => clock + Math.round((centre - clock) / DAY_MINUTES) * DAY_MINUTES);
}

export const meanClock = (clocks) => wrapClock(mean(gather(clocks)));

export const clockDeviation = (clocks) => standardDeviation(gather(clocks));
