import healthConnect from "../../../src/device/health/healthConnect";
import healthKit from "../../../src/device/health/healthKit";
import { askForHealthAccess, syncHealth } from "../../../src/services/healthSync";
import { openTestAccount } from "../testAccount";
import { createTestDevice } from "../testDevice";
import { fillNativeStore } from "./store";

jest.mock("@kingstinct/react-native-healthkit", () => require("./healthKitLibrary"));
jest.mock("react-native-health-connect", () => require("./healthConnectLibrary"));

export { healthConnect, healthKit };
export const HEALTH_SOURCES = [healthKit, healthConnect];

/** An account that syncs through a real adapter. `sync(contents)` first refills the store. */
export async function connectedPhone(health, clockSettings) {
  fillNativeStore({});
  const account = await openTestAccount({ ...createTestDevice(clockSettings), health });
  await askForHealthAccess(account);
  const { all } = account.database;

  return {
    account,
    setClock: account.device.clock.set,
    sync(contents) {
      fillNativeStore(contents);
      return syncHealth(account);
    },
    sleep: () => all(`SELECT start, "end" FROM sleepSessions ORDER BY start`),
    steps: () => all("SELECT hourStart, count FROM stepBuckets ORDER BY unixepoch(hourStart)"),
    weights: () => all("SELECT at, kg FROM weightEntries ORDER BY at"),
    heart: () => all("SELECT kind, measure, at, value FROM heartSamples ORDER BY kind, at"),
  };
}
