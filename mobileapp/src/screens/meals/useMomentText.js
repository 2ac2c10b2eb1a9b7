import { usePresent } from "../../context/PresentContext";
import useTimeFormat from "../../hooks/useTimeFormat";
import { formatDateFrom } from "../../rules/format";
import { dateOf } from "../../rules/time";

/** Writes a time with its date: "Tue 16 Mar, 20:14". */
export default function useMomentText() {
  const { today } = usePresent();
  const { timeText } = useTimeFormat();
  return (time) => `${formatDateFrom(today, dateOf(time))}, ${timeText(time)}`;
}
