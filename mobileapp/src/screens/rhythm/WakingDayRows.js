import DateRows, { asPercent } from "../../components/charts/DateRows";
import { DAY_MINUTES } from "../../rules/time";

const TICK_HOURS = [4, 12, 20];

/** Where on its lane something lies that happened `minutes` into the waking day. */
export const alongDay = (minutes) => asPercent(minutes / DAY_MINUTES);

/** DateRows whose lanes each span one waking day. */
export default function WakingDayRows({ dayStart, ...props }) {
  const ticks = TICK_HOURS.map((hours) => ({ clock: dayStart + hours * 60, at: hours / 24 }));
  return <DateRows ticks={ticks} {...props} />;
}
