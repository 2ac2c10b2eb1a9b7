import { usePresent } from "../context/PresentContext";
import { formatClock } from "../rules/format";
import { minuteOf } from "../rules/time";

/** Writes clock times in the phone's 12- or 24-hour style. */
export default function useTimeFormat() {
  const { uses24Hours } = usePresent();
  const clockText = (clock) => formatClock(clock, uses24Hours);
  // A record's time drops its seconds, as a clock does; an average is rounded.
  const timeText = (time) => clockText(minuteOf(time));
  return {
    clockText,
    timeText,
    clockSpanText: ({ from, to }) => `${clockText(from)} to ${clockText(to)}`,
    timeSpanText: ({ start, end }) => `${timeText(start)} to ${timeText(end)}`,
  };
}
