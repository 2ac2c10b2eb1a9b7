import { MINUTE_MS, timeAtOffset } from "../../src/rules/time";
import { isSyncDue, loadSyncStatus, syncHealth } from "../../src/services/healthSync";
import { connectedAccount, heartSample, sleepPiece } from "../support/health";
import { march } from "../support/march";
import { night } from "../support/nights";
import { openTestAccount } from "../support/testAccount";
import { TODAY } from "../support/testDevice";

const RECORDS = {
  sleep: [sleepPiece(night(TODAY, "23:00", "07:00"))],
  hrv: [heartSample(march(18, "03:00"), 50)],
};

const sleepOf = ({ database }) => database.all("SELECT * FROM sleepSessions");

test("another account on the same phone reads nothing until it says yes itself", async () => {
  const first = await connectedAccount(RECORDS);
  const second = await openTestAccount(first.device);
  await syncHealth(second);
  expect(await sleepOf(second)).toEqual([]);
});

test("two syncs at once read the store once", async () => {
  const account = await connectedAccount(RECORDS);
  const readSleep = jest.spyOn(account.device.health.read, "sleep");
  await Promise.all([syncHealth(account), syncHealth(account)]);
  expect(readSleep).toHaveBeenCalledTimes(1);
});

test("the time of the last sync comes from the clock", async () => {
  const account = await connectedAccount(RECORDS);
  await syncHealth(account);
  expect((await loadSyncStatus(account)).lastSyncAt).toBe(march(18, "12:00"));
});

test("a type that cannot be read leaves everything as it was", async () => {
  const account = await connectedAccount(RECORDS);
  account.device.reportError = jest.fn();
  account.device.health.failure = new Error("Rate limited");
  await syncHealth(account);
  expect(await sleepOf(account)).toEqual([]);
  expect(await loadSyncStatus(account)).toMatchObject({ status: "failed", lastSyncAt: null });
});

test("a write that fails halfway leaves everything as it was", async () => {
  const account = await connectedAccount(RECORDS);
  account.device.reportError = jest.fn();
  await account.database.run(
    "CREATE TRIGGER fail BEFORE INSERT ON heartSamples BEGIN SELECT RAISE(FAIL, 'disk full'); END",
  );
  expect(await syncHealth(account)).toBe("failed");
  expect(await sleepOf(account)).toEqual([]);
});

test("signing out during a sync stops it without a fault", async () => {
  const account = await connectedAccount(RECORDS);
  account.device.reportError = jest.fn();
  account.device.health.read.hrv = () => account.close().then(() => []);
  expect(await syncHealth(account)).toBe("failed");
  expect(account.device.reportError).not.toHaveBeenCalled();
});

test("a sync that stored its records has not failed, though its time cannot be saved", async () => {
  const account = await connectedAccount(RECORDS);
  account.device.reportError = jest.fn();
  account.device.keyValues.setItem = () => Promise.reject(new Error("Disk full"));
  expect(await syncHealth(account)).toBe("synced");
});

describe("after a failed sync", () => {
  async function failAndCountMinutesUntilDue(account) {
    const { clock, health } = account.device;
    account.device.reportError = jest.fn();
    health.failure = new Error("The phone is locked");
    await syncHealth(account);
    health.failure = null;

    const failedAt = clock.now();
    while (!isSyncDue(account)) clock.set({ now: timeAtOffset(clock.now() + MINUTE_MS, 0) });
    return (clock.now() - failedAt) / MINUTE_MS;
  }

  test("the wait is two minutes, and doubles with each failure up to six hours", async () => {
    const account = await connectedAccount(RECORDS);
    const waits = [];
    while (waits.length < 10) waits.push(await failAndCountMinutesUntilDue(account));
    expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 360, 360]);
  });

  test("one that succeeds starts the waits over", async () => {
    const account = await connectedAccount(RECORDS);
    await failAndCountMinutesUntilDue(account);
    await syncHealth(account);
    expect(await failAndCountMinutesUntilDue(account)).toBe(2);
  });
});

test("a sync is due when the phone's date is set back", async () => {
  const account = await connectedAccount(RECORDS);
  await syncHealth(account);
  account.device.clock.set({ now: march(6, "12:00") });
  expect(isSyncDue(account)).toBe(true);
});
