import { loadSyncStatus, syncHealth } from "../../src/services/healthSync";
import { connectedTo, heartSample, sleepPiece } from "../support/health";
import { march } from "../support/march";
import { night } from "../support/nights";
import { openTestAccount } from "../support/testAccount";
import { TODAY } from "../support/testDevice";

async function connectedAccount() {
  const account = await openTestAccount();
  await connectedTo({
    sleep: [sleepPiece(night(TODAY, "23:00", "07:00"))],
    hrv: [heartSample(march(18, "03:00"), 50)],
  })(account);
  return account;
}

const sleepOf = ({ database }) => database.all("SELECT * FROM sleepSessions");

test("another account on the same phone reads nothing until it says yes itself", async () => {
  const first = await connectedAccount();
  const second = await openTestAccount(first.device);
  await syncHealth(second);
  expect(await sleepOf(second)).toEqual([]);
});

test("two syncs at once read the store once", async () => {
  const account = await connectedAccount();
  const readSleep = jest.spyOn(account.device.health.read, "sleep");
  await Promise.all([syncHealth(account), syncHealth(account)]);
  expect(readSleep).toHaveBeenCalledTimes(1);
});

test("the time of the last sync comes from the clock", async () => {
  const account = await connectedAccount();
  await syncHealth(account);
  expect((await loadSyncStatus(account)).lastSyncAt).toBe(march(18, "12:00"));
});

test("a type that cannot be read leaves everything as it was", async () => {
  const account = await connectedAccount();
  account.device.reportError = jest.fn();
  account.device.health.failure = new Error("Rate limited");
  await syncHealth(account);
  expect(await sleepOf(account)).toEqual([]);
  expect(await loadSyncStatus(account)).toMatchObject({ status: "failed", lastSyncAt: null });
});

test("a write that fails halfway leaves everything as it was", async () => {
  const account = await connectedAccount();
  account.device.reportError = jest.fn();
  await account.database.run(
    "CREATE TRIGGER fail BEFORE INSERT ON heartSamples BEGIN SELECT RAISE(FAIL, 'disk full'); END",
  );
  expect(await syncHealth(account)).toBe("failed");
  expect(await sleepOf(account)).toEqual([]);
});

test("signing out during a sync stops it without a fault", async () => {
  const account = await connectedAccount();
  account.device.reportError = jest.fn();
  account.device.health.read.hrv = () => account.close().then(() => []);
  expect(await syncHealth(account)).toBe("failed");
  expect(account.device.reportError).not.toHaveBeenCalled();
});
