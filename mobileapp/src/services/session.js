import { clearLogin, readLogin, writeLogin } from "../storage/login";
import { createQueue } from "../storage/queue";
import { openAccount } from "./account";
import { beginDeletion, finishDeletion, readBegunDeletion, removeTraces } from "./deletion";
import { callServer } from "./server";

/**
 * Who is signed in. `onChange` gets `{ status }`, which is "signedOut", "signedIn" (with the open
 * `account`) or "unreadable" when storage failed. With that comes `isHalfDeleted` if it failed
 * during a deletion, which has to finish before anyone signs in. `expiredEmail` is set when the
 * server has ended the login, and `isDeleted` when the user has deleted their data.
 */
export function createSessionKeeper(device, onChange) {
  const queue = createQueue();
  let account = null;

  async function reopen() {
    await account?.close().catch(device.reportError);
    account = null;
    let deletion = null;
    try {
      deletion = await readBegunDeletion(device);
      if (deletion) await finishDeletion(device, deletion);

      const login = await readLogin(device);
      if (login) account = await openAccount(device, login, () => expire(login.user.email));
      else await removeTraces(device).catch(device.reportError);
      return account ? { status: "signedIn", account } : { status: "signedOut" };
    } catch (error) {
      device.reportError(error);
      return { status: "unreadable", isHalfDeleted: deletion !== null };
    }
  }

  /** Makes the session what storage says it is. Runs at launch and after every change. */
  const restore = (news) => queue.inTurn(async () => onChange({ ...(await reopen()), ...news }));

  /** Forgets the login and leaves the account's data on the phone. */
  async function expire(email) {
    await clearLogin(device);
    await restore({ expiredEmail: email });
  }

  // Leaving works offline. The token goes from the phone whether or not this arrives.
  function revokeToken() {
    account?.callServer({ url: "/auth/sign-out" }).catch(() => {});
  }

  return {
    restore: () => restore(),

    requestCode: (email) => callServer(device.http, { url: "/auth/request", data: { email } }),

    async signIn(email, code) {
      const login = await callServer(device.http, { url: "/auth/verify", data: { email, code } });
      await writeLogin(device, login);
      await restore();
    },

    async signOut() {
      await clearLogin(device);
      revokeToken();
      await restore();
    },

    async deleteData() {
      await beginDeletion(account);
      revokeToken();
      await restore({ isDeleted: true });
    },

    /** Throws a ServerError, and deletes nothing here, unless the server confirms. */
    async deleteAccount() {
      const leaving = account;
      await leaving.callServer({ method: "delete", url: "/account" });
      await beginDeletion(leaving);
      await restore({ isDeleted: true });
    },

    close: () => account?.close(),
  };
}
