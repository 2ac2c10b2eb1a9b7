import { openDatabase } from "../storage/database";
import { createQueue } from "../storage/queue";
import { openSettings } from "../storage/settings";
import { insertUserOnce } from "../storage/users";
import { presentTime } from "./present";
import { callServer } from "./server";

/**
 * Opens what belongs to one account on this phone. Every service takes the result as its first
 * argument. `onTokenRefused` runs when the server no longer accepts the login.
 */
export async function openAccount(device, { token, user }, onTokenRefused) {
  const database = await openDatabase(device.databases, user.id);
  const settings = openSettings(device.settings, user.id);
  const reminderQueue = createQueue();
  let closing = null;

  const account = {
    id: user.id,
    email: user.email,
    device,
    database,
    settings,
    isOpen: () => closing === null,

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
    await insertUserOnce(database, {
      id: device.newId(),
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
