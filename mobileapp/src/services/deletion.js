import { localIdNote, phoneDeletionNote } from "../storage/accountNotes";
import { clearLogin } from "../storage/login";
import { removeSettings } from "../storage/settings";

/** Removes what the next person at this phone could see without signing in. */
export const removeTraces = ({ reminders, sharing }) =>
  Promise.all([reminders.removeAll(), sharing.removeAll()]);

/** From here on the account's data will go from the phone, whatever stops the app. */
export const beginDeletion = ({ device, id, email }) =>
  phoneDeletionNote(device).write({ id, email });

export const readBegunDeletion = (device) => phoneDeletionNote(device).read();

/** The account must be closed. Every step can be repeated, and the deletion's note goes last. */
export async function finishDeletion(device, { id, email }) {
  await clearLogin(device);
  await Promise.all([
    device.databases.remove(id),
    device.photos.removeAll(id),
    removeSettings(device.keyValues, id),
    removeTraces(device),
    localIdNote(device, email).clear(),
  ]);
  await phoneDeletionNote(device).clear();
}
