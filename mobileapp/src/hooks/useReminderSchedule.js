import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { toastProblem } from "../components/ui/Toasts";
import { useDevice } from "../context/DeviceContext";
import { usePresent } from "../context/PresentContext";
import { scheduleReminders, useRemindersQuery } from "../store/habits";

/** Keeps the phone's notifications the same as the habits' reminders. */
export default function useReminderSchedule() {
  const device = useDevice();
  const dispatch = useDispatch();
  const { timeZone } = usePresent();
  const { data: reminders, refetch } = useRemindersQuery();

  // Permission is changed in the phone's settings, and the clock ticks on the way back from there.
  useEffect(() => device.clock.subscribe(refetch), [device, refetch]);

  // Android fixes a reminder's next instant when it is set, so a new time zone sets them again.
  useEffect(() => {
    if (!reminders) return;
    dispatch(scheduleReminders(reminders.areAllowed ? reminders.wanted : [])).then(
      ({ isFault }) => {
        if (!isFault) return;
        toastProblem("Couldn't set your reminders", "Daykeel will try again when it next starts.");
      },
    );
  }, [dispatch, reminders, timeZone]);
}
