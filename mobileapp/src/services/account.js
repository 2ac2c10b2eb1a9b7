import { localIdNote } from "../storage/accountNotes";
import { openDatabase } from "../storage/database";
import { createQueue } from "../storage/queue";
import { openSettings } from "../storage/settings";
import { writeUser } from "../storage/users";
import { presentTime } from "./present";
import { callServer } from "./server";

/**
 * An email's data stays under the id that it first had on this phone. So if the server comes to know
 * the email by another id (the account was deleted from another phone, say), nothing is stranded.
 */
async function localIdOf(device, user) {
  const note = localIdNote(device, user.email);
  const knownId = await note.read();
  if (!knownId) await note.write(user.id);
  return knownId ?? user.id;
}

/**
 * Opens what belongs to one account on this phone, for the services that work on its records.
 * `onTokenRefused` runs when the server no longer accepts the login.
 */
export async function openAccount(device, { token, user }, onTokenRefused) {
  const id = await localIdOf(device, user);
  const database = await openDatabase(device.databases, id);
  const settings = openSettings(device.keyValues, id);
  const reminderQueue = createQueue();
  let closing = null;

  const account = {
    id,
    email: user.email,
    device,
    database,
    settings,
    isOpen: () => closing === null,

    /** Work that sign-out cut short fails as a matter of course, so that is not reported. */
    reportFault(error) {
      if (account.isOpen()) device.reportError(error);
    },

    scheduleReminders: (reminders) =>
      reminderQueue.inTurn(() => device.reminders.replaceAll(reminders)),

    async callServer(request) {
      try {
        return await callServer(device.http, { ...request, token });
      } catch (error) {
        if (error.kind === "unauthorised" && account.isOpen()) await onTokenRefused();
        throw error;
      }
    },

    close() {
      closing ??= Promise.all([database.close(), settings.close(), reminderQueue.close()]);
      return closing;
    },
  };

  try {
    await writeUser(database, {
      id,
      authSubject: user.id,
      email: user.email,
      displayName: user.email.split("@")[0],
      timezone: device.clock.timeZone(),
      createdAt: presentTime(device),
    });
  } catch (error) {
    await account.close();
    throw error;
  }
  return account;
}
