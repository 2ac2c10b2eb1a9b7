import { usePresent } from "../../context/PresentContext";
import useTimeFormat from "../../hooks/useTimeFormat";
import { formatDateFrom } from "../../rules/format";
import { dateOf, instantOf } from "../../rules/time";
import { timeInZone } from "../../rules/timeZone";
import { useSyncStatusQuery } from "../../store/sync";

export default function useLastSyncedText() {
  const { today, timeZone } = usePresent();
  const { timeText } = useTimeFormat();
  const { data: sync } = useSyncStatusQuery();

  if (!sync) return null;
  if (sync.isSyncing) return "Syncing…";
  if (!sync.lastSyncAt) return "Not synced yet";
  const time = timeInZone(instantOf(sync.lastSyncAt), timeZone);
  const day = dateOf(time) === today ? "" : `${formatDateFrom(today, dateOf(time))}, `;
  return `Last synced ${day}${timeText(time)}`;
}
