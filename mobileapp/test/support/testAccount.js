import { randomUUID } from "node:crypto";
import { openAccount } from "../../src/services/account";
import { afterwards } from "./cleanUp";
import { createTestDevice } from "./testDevice";

/** An open account with no screens and no server, for tests of services and for benchmarks. */
export async function openTestAccount(device = createTestDevice()) {
  const user = { id: randomUUID(), email: `${randomUUID()}@example.com` };
  const account = await openAccount(device, { user });
  afterwards(account.close);
  return account;
}
