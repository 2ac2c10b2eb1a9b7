import { waitFor } from "@testing-library/react-native";
import { existsSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { exportData } from "../../src/services/exportData";
import { EMAIL, setUpPhone } from "../support/startApp";
import { launchSession } from "../support/testSession";

const REMINDERS = [{ name: "Stretch", time: "07:30" }];

let device, server, session, account;

beforeEach(async () => {
  ({ device, server } = await setUpPhone());
  session = await launchSession({ device, server });
  account = await session.signInAs(EMAIL);
});

test.each([
  ["signing out", "signOut"],
  ["deleting all data", "deleteData"],
])("%s has the server revoke the token", async (name, action) => {
  const removeSession = jest.spyOn(server.store.auth, "removeSession");
  await session[action]();
  await waitFor(() => expect(removeSession).toHaveBeenCalled());
});

test("signing out removes the last export", async () => {
  await exportData(account);
  await session.signOut();
  expect(existsSync(device.sharing.shared[0])).toBe(false);
});

test("reminders that are still being set do not outlive the sign-out", async () => {
  const { replaceAll } = device.reminders;
  device.reminders.replaceAll = (reminders) => sleep(50).then(() => replaceAll(reminders));
  await Promise.all([account.scheduleReminders(REMINDERS), session.signOut()]);
  expect(device.reminders.scheduled).toEqual([]);
});

test("a token that the server refuses also stops the reminders", async () => {
  await account.scheduleReminders(REMINDERS);
  await server.store.account.remove(account.id);
  await expect(account.callServer({ url: "/coach/messages" })).rejects.toThrow("unauthorised");
  expect(device.reminders.scheduled).toEqual([]);
});

test("two tries at once to open the account leave no connection open after sign-out", async () => {
  const open = jest.spyOn(device.databases, "open");
  await Promise.all([session.restore(), session.restore()]);
  await session.signOut();
  const connections = await Promise.all(open.mock.results.map(({ value }) => value));
  const reads = await Promise.allSettled(connections.map((each) => each.getAllAsync("SELECT 1")));
  expect(reads.map(({ status }) => status)).toEqual(["rejected", "rejected"]);
});
