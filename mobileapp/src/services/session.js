import { clearLogin, readLogin, writeLogin } from "../storage/login";
import { openAccount } from "./account";
import { callServer } from "./server";

/**
 * Who is signed in. `onChange` gets `{ status }`, which is "signedOut", "signedIn" (with the open
 * `account`) or "unreadable" when the account's data could not be opened.
 */
export function createSession(device, onChange) {
  let account = null;

  async function restore() {
    try {
      const login = await readLogin(device);
      account = login && (await openAccount(device, login, end));
      onChange(account ? { status: "signedIn", account } : { status: "signedOut" });
    } catch (error) {
      device.reportError(error);
      onChange({ status: "unreadable" });
    }
  }

  /** Forgets the login and leaves the account's data on the phone. */
  async function end() {
    const leaving = account;
    account = null;
    await clearLogin(device);
    onChange({ status: "signedOut" });
    await leaving?.close();
    await device.reminders.removeAll();
  }

  return {
    restore,

    requestCode: (email) => callServer(device.http, { url: "/auth/request", data: { email } }),

    async signIn(email, code) {
      const login = await callServer(device.http, { url: "/auth/verify", data: { email, code } });
      await writeLogin(device, login);
      await restore();
    },

    async signOut() {
      const leaving = account;
      await end();
      // Signing out works offline. The token is gone from the phone whether or not this arrives.
      leaving?.callServer({ url: "/auth/sign-out" }).catch(() => {});
    },

    close: () => account?.close(),
  };
}
