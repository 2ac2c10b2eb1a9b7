import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { clearExpiredRows } from "../src/database/clearExpiredRows.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../src/time.js";
import { startApi } from "./support/api.js";
import { setUpDatabase } from "./support/database.js";
import { startServer } from "./support/serverProcess.js";

describe("Clearing expired rows", () => {
  const database = setUpDatabase();

  async function startWithARowInEachTable(context, parts) {
    const api = await startApi(context, { postgres: { databaseUrl: database.url }, ...parts });
    await api.ask((await api.signIn()).token).expect(200);
    await api.receiveCode();
    return api;
  }

  async function clearAfter(api, milliseconds) {
    api.clock.advance(milliseconds);
    await clearExpiredRows(api.store, api.clock.now());
  }

  const lifetimes = [
    ["an IP address's count after 15 minutes", "sign_in_calls", 15 * MINUTE_MS],
    ["a coach counter when its UTC day ends", "coach_usage", 6 * HOUR_MS],
    ["an unused code when its daily count ends", "sign_in_codes", DAY_MS],
    ["a session after a year without use", "sessions", 365 * DAY_MS],
  ];
  for (const [row, table, lifetimeMs] of lifetimes) {
    it(`removes ${row}, and no sooner`, async (context) => {
      const api = await startWithARowInEachTable(context);
      await clearAfter(api, lifetimeMs - 1);
      assert.equal((await database.rowsOf(table)).length, 1);
      await clearAfter(api, 1);
      assert.equal((await database.rowsOf(table)).length, 0);
    });
  }

  it("never removes an account", async (context) => {
    await clearAfter(await startWithARowInEachTable(context), 3650 * DAY_MS);
    assert.equal((await database.rowsOf("accounts")).length, 1);
  });

  it("happens when the server starts", async (context) => {
    const api = await startWithARowInEachTable(context, { now: () => new Date("2020-01-01") });
    await startServer(context, { DATABASE_URL: database.url, SMTP_URL: api.mail.url });
    assert.deepEqual(await database.allRows(), await database.rowsOf("accounts"));
  });
});
