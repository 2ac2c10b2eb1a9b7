// What an earlier release stored must open whole in this one.
import { copyFileSync, readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { loadChronotype } from "../../src/services/clock";
import { exportData } from "../../src/services/exportData";
import { loadHabits } from "../../src/services/habits";
import { TODAY, createTestDevice } from "../support/testDevice";
import { launchSession } from "../support/testSession";

const RELEASES = path.join(__dirname, "../releases");

const readJson = (file) => JSON.parse(readFileSync(file, "utf8"));

describe.each(readdirSync(RELEASES))("a phone that ran release %s", (release) => {
  const kept = (name) => path.join(RELEASES, release, name);
  const oldExport = readJson(kept("export.json"));
  let account;

  beforeEach(async () => {
    const device = createTestDevice();
    const [user] = oldExport.tables.users;
    copyFileSync(kept("database.sqlite"), path.join(device.databases.folder, user.id));
    for (const [part, values] of Object.entries(readJson(kept("stored.json")))) {
      for (const [key, value] of Object.entries(values)) await device[part].setItem(key, value);
    }
    ({ account } = (await launchSession({ device })).state);
  });

  test("is still signed in", () => {
    expect(account.email).toBe("ada@example.com");
  });

  test("exports every record and setting that it did then", async () => {
    await exportData(account);
    expect(readJson(account.device.sharing.shared[0])).toMatchObject(oldExport);
  });

  test("has the same chronotype", async () => {
    expect(await loadChronotype(account, TODAY)).toMatchObject({
      label: "Evening",
      socialJetlagHours: 2.5,
    });
  });

  test("has the same streaks", async () => {
    expect((await loadHabits(account, TODAY)).map((habit) => habit.streaks.current)).toEqual([
      1, 4,
    ]);
  });
});
