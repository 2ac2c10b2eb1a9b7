import { deleteDatabaseAsync } from "expo-sqlite";
import photos from "./photos";
import reminders from "./reminders";
import sharing from "./sharing";
import timePicker from "./timePicker";

const uses24Hours = () => !Intl.DateTimeFormat([], { hour: "numeric" }).resolvedOptions().hour12;

/** Stand-ins for the parts of the phone that a browser lacks. */
export const browserParts = (phone) => ({
  clock: { ...phone.clock, uses24Hours },
  databases: { ...phone.databases, remove: deleteDatabaseAsync },
  haptics: { tick() {} },
  photos: { ...phone.photos, ...photos },
  reminders,
  secrets: phone.keyValues,
  sharing,
  timePicker,
});
