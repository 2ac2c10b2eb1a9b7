import { clockGap, meanClock } from "./clockMath";
import { nightsOf } from "./nights";

const LEAST_MINUTES_EITHER_SIDE = 6 * 60;
const MOST_TICKS = 4;
const TICK_HOURS = [4, 6, 8, 12, 24];

/**
 * A time axis centred on the user's own sleep, so that no bar is cut in two, whenever they sleep.
 * `placeOf(session)` and each tick's `at` are fractions of the axis' width.
 */
export function sleepAxis(days) {
  const nights = nightsOf(days);
  const sessions = [...nights, ...days.flatMap((day) => day.naps)];
  const midSleeps = (nights.length > 0 ? nights : sessions).map((session) => session.midSleep);
  const centre = midSleeps.length > 0 ? meanClock(midSleeps) : 3 * 60;

  const startOf = (session) => centre + clockGap(centre, session.midSleep) - session.minutes / 2;
  const endOf = (session) => startOf(session) + session.minutes;
  const first = Math.min(centre - LEAST_MINUTES_EITHER_SIDE, ...sessions.map(startOf));
  const last = Math.max(centre + LEAST_MINUTES_EITHER_SIDE, ...sessions.map(endOf));
  const span = last - first;

  const step = 60 * TICK_HOURS.find((hours) => span < MOST_TICKS * hours * 60 || hours === 24);
  const ticks = [];
  for (let clock = Math.ceil(first / step) * step; clock <= last; clock += step) {
    ticks.push({ clock, at: (clock - first) / span });
  }

  return {
    ticks,
    placeOf: (session) => ({
      at: (startOf(session) - first) / span,
      width: session.minutes / span,
    }),
  };
}
