import { phoneDeletionNote, serverDeletionNote } from "../storage/deletionNotes";
import { clearLogin, readLogin } from "../storage/login";
import { removeSettings } from "../storage/settings";

/** Removes what the next person at this phone could see without signing in. */
export const removeTraces = ({ reminders, sharing }) =>
  Promise.all([reminders.removeAll(), sharing.removeAll()]);

/** From here on the account's data will go from the phone, whatever stops the app. */
export async function beginDeletion({ device, id, email }) {
  await phoneDeletionNote(device).write(id);
  await serverDeletionNote(device, email).clear().catch(device.reportError);
}

/**
 * Removes the data of the account that is noted for deletion, if one is. That account must be
 * closed. Every step can be repeated, and the note goes last.
 */
export async function finishDeletion(device) {
  const note = phoneDeletionNote(device);
  const accountId = await note.read();
  if (!accountId) return;

  const login = await readLogin(device);
  if (login?.user.id === accountId) await clearLogin(device);
  await Promise.all([
    device.databases.remove(accountId),
    device.photos.removeAll(accountId),
    removeSettings(device.settings, accountId),
    removeTraces(device),
  ]);
  await note.clear();
}

export async function deleteFromServer(account) {
  await serverDeletionNote(account.device, account.email).write(account.id);
  await account.callServer({ method: "delete", url: "/account" });
}

/**
 * When the server's answer to "Delete account" was lost, the email's next sign-in tells what
 * happened: a new id means that the old account is gone, and its data must not stay behind.
 */
export async function settleServerDeletion(device, user) {
  const note = serverDeletionNote(device, user.email);
  const formerId = await note.read();
  if (formerId && formerId !== user.id) await phoneDeletionNote(device).write(formerId);
  await note.clear();
}
