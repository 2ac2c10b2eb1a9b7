import { localIdNote, phoneDeletionNote, serverDeletionNote } from "../storage/accountNotes";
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
    serverDeletionNote(device, email).clear(),
  ]);
  await phoneDeletionNote(device).clear();
}

export async function deleteFromServer(account) {
  await serverDeletionNote(account.device, account.email).write(account.authSubject);
  await account.callServer({ method: "delete", url: "/account" });
}

/**
 * When the server's answer to "Delete account" was lost, the email's next sign-in tells what
 * happened: a new id means that the old account is gone, and its data must not stay behind.
 */
export async function settleServerDeletion(device, { id: authSubject, email }) {
  const note = serverDeletionNote(device, email);
  const formerSubject = await note.read();
  if (formerSubject && formerSubject !== authSubject) {
    const former = { device, email, id: await localIdNote(device, email).read() };
    await beginDeletion(former);
    await finishDeletion(device, former);
  }
  await note.clear();
}
