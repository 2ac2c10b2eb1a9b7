import useCoachOutbox from "../hooks/useCoachOutbox";
import useFollowTimeZone from "../hooks/useFollowTimeZone";
import usePhotoHousekeeping from "../hooks/usePhotoHousekeeping";
import useReminderSchedule from "../hooks/useReminderSchedule";
import useScheduledSync from "../hooks/useScheduledSync";

/** The work that goes on while someone is signed in, whichever screen shows. */
export default function BackgroundJobs() {
  useFollowTimeZone();
  useScheduledSync();
  usePhotoHousekeeping();
  useReminderSchedule();
  useCoachOutbox();
  return null;
}
