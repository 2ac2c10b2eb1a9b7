import { useState } from "react";
import { usePresent } from "../../context/PresentContext";
import { entryOf, sessionOf } from "../../rules/sleepEntry";
import { useDayQuery, useSaveSleepMutation } from "../../store/clock";

/**
 * The sleep form's values, for a new night (`suggestion`) or a stored one (`original`). Whatever
 * the user has not set follows the rest: the kind of day follows the date, and a new night's times
 * follow the kind of day.
 */
export default function useSleepForm({ suggestion, original }) {
  const { timeZone } = usePresent();
  const [edits, setEdits] = useState({});
  const [saveSleep, saving] = useSaveSleepMutation();

  const stored = original && entryOf(original);
  const date = edits.date ?? stored?.date ?? suggestion.date;
  const { currentData: day } = useDayQuery(date);
  const isDayOff = edits.isDayOff ?? day?.isDayOff;
  const times = stored ?? (isDayOff ? suggestion.dayOffTimes : suggestion.workdayTimes);
  const entry = { ...times, ...edits, date, isDayOff };
  const session = sessionOf(entry, timeZone, original ?? day?.stay);

  // A health session stays as it is: the user's own session hides it.
  const id = original?.source === "manual" ? original.id : undefined;
  // Once a save has begun, the date's night may be the very one in this form.
  const hasOtherNight = saving.isUninitialized && day?.night && day.night.id !== id;

  function edit(changes) {
    saving.reset();
    setEdits({ ...edits, ...changes });
  }

  return {
    entry,
    session,
    otherNight: hasOtherNight ? day.night : null,
    hasEdits: Object.keys(edits).length > 0,
    canSave: Boolean(day) && !saving.isLoading && !saving.isSuccess,
    problem: saving.error?.refusal,
    edit,
    // Setting one time fixes both, so that the other stops following the kind of day.
    editTime: (change) => edit({ bedtime: entry.bedtime, wake: entry.wake, ...change }),
    async save() {
      const { error } = await saveSleep({ id, ...session, isDayOff });
      return !error;
    },
  };
}
