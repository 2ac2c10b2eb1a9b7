// jest-expo stubs fetch, so tests take the build of axios that uses Node's own HTTP client.
import axios from "axios/dist/node/axios.cjs";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterwards } from "./cleanUp";
import { createTestClock } from "./testClock";
import { createTestDatabases } from "./testDatabases";
import { createTestHealth } from "./testHealth";
import { createTestKeyValues } from "./testKeyValues";
import { createTestNetwork } from "./testNetwork";
import { createTestPhotos } from "./testPhotos";
import { createTestReminders } from "./testReminders";
import { createTestSharing } from "./testSharing";

/** A Thursday. London is on UTC then, and for the four months before. */
export const TODAY = "2027-03-18";

/** A phone made of a scratch folder and Node's own modules. */
export function createTestDevice({
  now = `${TODAY}T12:00:00+00:00`,
  timeZone = "Europe/London",
  uses24Hours = true,
} = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), "daykeel-"));
  afterwards(() => rmSync(folder, { recursive: true, force: true }));

  const timePicker = { answers: [], requests: [] };
  timePicker.open = async (request) => {
    timePicker.requests.push(request);
    return timePicker.answers.shift() ?? null;
  };
  const opened = [];

  return {
    about: { version: "1.0.0", supportEmail: "support@daykeel.test" },
    clock: createTestClock({ now, timeZone, uses24Hours }),
    databases: createTestDatabases(path.join(folder, "databases")),
    haptics: { tick() {} },
    health: createTestHealth(),
    hideSplash() {},
    http: axios.create({ proxy: false }),
    keyValues: createTestKeyValues(),
    links: {
      opened,
      open: async (url) => opened.push(url),
      openSettings: async () => opened.push("settings"),
    },
    network: createTestNetwork(),
    newId: randomUUID,
    photos: createTestPhotos(path.join(folder, "photos")),
    reminders: createTestReminders(),
    // A logged error fails the test. One that expects a fault replaces this.
    reportError: (error) => console.error(error),
    secrets: createTestKeyValues(),
    sharing: createTestSharing(path.join(folder, "exports")),
    timePicker,
  };
}
