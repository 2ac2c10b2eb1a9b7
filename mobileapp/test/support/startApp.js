import { cleanupAsync, renderAsync } from "@testing-library/react-native";
import { setTimeout as sleep } from "node:timers/promises";
import App from "../../src/App";
import { createSessionKeeper } from "../../src/services/session";
import { updateUser } from "../../src/storage/users";
import { findTab, signIn } from "./actions";
import { afterwards } from "./cleanUp";
import { createTestDevice } from "./testDevice";
import { startTestServer } from "./testServer";

export const EMAIL = "ada@example.com";

// RTK Query leaves a timer of 500 ms running, which is just as long as Jest gives a worker to exit.
afterAll(() => sleep(500));

/** A new phone and its server. `launch` starts the app, or kills it and starts it again. */
export async function setUpPhone(clockSettings) {
  const device = createTestDevice(clockSettings);
  const server = await startTestServer(device.clock);
  device.http.defaults.baseURL = server.url;
  afterwards(cleanupAsync);

  return {
    device,
    server,
    rows: (sql, values) => device.databases.connection.getAllAsync(sql, values),
    async launch() {
      await cleanupAsync();
      await renderAsync(<App device={device} />);
    },
  };
}

async function signInBeforehand({ device, server }, seed) {
  let account;
  const session = createSessionKeeper(device, (state) => ({ account } = state));
  await session.requestCode(EMAIL);
  await session.signIn(EMAIL, server.lastCodeFor(EMAIL));
  const longAgo = "2026-01-01T09:00:00+00:00";
  await updateUser(account.database, { disclaimerAcceptedAt: longAgo, onboardedAt: longAgo });
  await seed?.(account);
  await session.close();
}

/** Opens the app on Home, signed in and past onboarding. `seed(account)` runs before the launch. */
export async function startApp({ seed, ...clockSettings } = {}) {
  const phone = await setUpPhone(clockSettings);
  await signInBeforehand(phone, seed);
  await phone.launch();
  await findTab("Home");
  return phone;
}

/** Opens the app on a new phone and signs in through its screens. */
export async function startOnOnboarding(clockSettings) {
  const phone = await setUpPhone(clockSettings);
  await phone.launch();
  await signIn(phone, EMAIL);
  return phone;
}
