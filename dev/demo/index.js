import { openAccount } from "../../mobileapp/src/services/account";
import { fillDemoAccount } from "./fillDemoAccount";

const DEMO_EMAIL = "demo@daykeel.test";

/** Fills the demo account as it signs in, just before the app opens it. */
export function fillDemoAccountOnSignIn(device) {
  device.http.interceptors.response.use(async (response) => {
    if (response.config.url === "/auth/verify" && response.data.user.email === DEMO_EMAIL) {
      const account = await openAccount(device, response.data);
      await fillDemoAccount(account).finally(account.close);
    }
    return response;
  });
}
