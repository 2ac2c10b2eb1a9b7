import { exportData } from "../../src/services/exportData";
import { askForHealthAccess, syncHealth } from "../../src/services/healthSync";
import { everythingOn, fillAccount } from "../support/fillAccount";
import { heartSample } from "../support/health";
import { dinnerPhoto } from "../support/photoFiles";
import { previewFiles, saveRows } from "../support/photoImport";
import { EMAIL, setUpPhone } from "../support/startApp";
import { TODAY } from "../support/testDevice";
import { launchSession } from "../support/testSession";

const REMINDERS = [{ name: "Stretch", time: "07:30" }];

let phone, device, session, account;

beforeEach(async () => {
  phone = await setUpPhone();
  device = phone.device;
  session = await launchSession(phone);
  account = await session.signInAs(EMAIL);
  await fillAccount(account);
  await account.scheduleReminders(REMINDERS);
  await exportData(account);
});

/** Has all data deleted just after this call of the device, before its caller goes on. */
function deleteDuring(part, method) {
  const call = part[method];
  jest.spyOn(part, method).mockImplementationOnce(async (...values) => {
    const result = await call(...values);
    await session.deleteData();
    return result;
  });
}

test("deleting all data leaves nothing on the phone, with no network", async () => {
  phone.server.isReachable = false;
  await session.deleteData();
  expect(everythingOn(device)).toEqual([]);
});

test("deleting one account's data leaves another's alone", async () => {
  await session.signOut();
  const before = everythingOn(device);
  await fillAccount(await session.signInAs("bo@example.com"));
  await session.deleteData();
  expect(everythingOn(device)).toEqual(before);
});

test("a sync under way writes nothing after the deletion", async () => {
  device.health.records.heartRate = [heartSample(`${TODAY}T11:00:00+00:00`, 62)];
  await askForHealthAccess(account);
  deleteDuring(device.health.read, "heartRate");
  await syncHealth(account);
  expect(everythingOn(device)).toEqual([]);
});

test("an import under way writes nothing after the deletion", async () => {
  const rows = await previewFiles(account, [await dinnerPhoto()]);
  deleteDuring(device.photos, "shrink");
  await saveRows(account, rows);
  expect(everythingOn(device)).toEqual([]);
});

test("reminders cannot be set after the deletion", async () => {
  await session.deleteData();
  await expect(account.scheduleReminders(REMINDERS)).rejects.toThrow("closed");
});

describe.each([
  ["secrets", "removeItem"],
  ["keyValues", "removeItem"],
  ["databases", "remove"],
  ["photos", "removeAll"],
  ["reminders", "removeAll"],
  ["sharing", "removeAll"],
])("a deletion that stops at %s", (part, method) => {
  test("by a fault is reported as half done", async () => {
    device.reportError = jest.fn();
    jest.spyOn(device[part], method).mockRejectedValue(new Error("Disk fault"));
    await session.deleteData();
    expect(session.state.isHalfDeleted).toBe(true);
  });

  test("by a kill is finished at the next launch", async () => {
    const never = new Promise(() => {});
    await new Promise((onKilled) => {
      jest.spyOn(device[part], method).mockImplementationOnce(() => {
        onKilled();
        return never;
      });
      session.deleteData();
    });
    // A killed app lets go of its database.
    await session.close();

    await launchSession(phone);
    expect(everythingOn(device)).toEqual([]);
  });
});

test("deleting the account leaves nothing on the phone", async () => {
  await session.deleteAccount();
  expect(everythingOn(device)).toEqual([]);
});

test("a try to delete the account that gets no answer deletes nothing", async () => {
  const before = everythingOn(device);
  phone.server.isReachable = false;
  await expect(session.deleteAccount()).rejects.toMatchObject({ kind: "unavailable" });
  expect(everythingOn(device)).toEqual(before);
});

describe("after the account was deleted from another phone", () => {
  let reopened;

  beforeEach(async () => {
    await session.signOut();
    await phone.server.store.account.remove(account.id);
    reopened = await session.signInAs(EMAIL);
  });

  test("this phone's records open under the email's new account", async () => {
    expect(await reopened.database.first("SELECT authSubject FROM users")).not.toEqual({
      authSubject: account.id,
    });
    expect(await reopened.database.all("SELECT name FROM habits")).toEqual([{ name: "Stretch" }]);
  });

  test("deleting all data still leaves nothing", async () => {
    await session.deleteData();
    expect(everythingOn(device)).toEqual([]);
  });
});

test("storage that cannot be read is not taken for a deletion", async () => {
  device.reportError = () => {};
  jest.spyOn(device.keyValues, "getItem").mockRejectedValue(new Error("Disk fault"));
  await session.restore();
  expect(session.state).toEqual({ status: "unreadable", isHalfDeleted: false });
});
