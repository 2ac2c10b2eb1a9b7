import { deleteDatabaseAsync } from "expo-sqlite";
import photos from "./photos";
import reminders from "./reminders";
import sharing from "./sharing";
import timePicker from "./timePicker";

/** Stand-ins for the parts of the phone that a browser lacks. */
export const browserParts = (phone) => ({
  databases: { ...phone.databases, remove: deleteDatabaseAsync },
  haptics: { tick() {} },
  photos: { ...phone.photos, ...photos },
  reminders,
  secrets: phone.settings,
  sharing,
  timePicker,
});
