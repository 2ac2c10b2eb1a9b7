import { useEffect } from "react";
import { toastProblem } from "../components/ui/Toasts";
import { useDevice } from "../context/DeviceContext";
import { usePresent } from "../context/PresentContext";
import { useSession } from "../context/SessionContext";
import { useRemindersQuery } from "../store/habits";

/** Keeps the phone's notifications the same as the habits' reminders. */
export default function useReminderSchedule() {
  const device = useDevice();
  const { account } = useSession();
  const { timeZone } = usePresent();
  const { data: reminders, refetch } = useRemindersQuery();

  // Permission is changed in the phone's settings, and the clock ticks on the way back from there.
  useEffect(() => device.clock.subscribe(refetch), [device, refetch]);

  // Android fixes a reminder's next instant when it is set, so a new time zone sets them again.
  useEffect(() => {
    if (!reminders) return;
    account.scheduleReminders(reminders.areAllowed ? reminders.wanted : []).catch((error) => {
      if (!account.isOpen()) return;
      device.reportError(error);
      toastProblem("Couldn't set your reminders", "Daykeel will try again when it next starts.");
    });
  }, [account, device, reminders, timeZone]);
}
