import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { startApi, startCoach } from "./support/api.js";
import { EMAIL, MESSAGE } from "./support/client.js";
import { setUpDatabase } from "./support/database.js";
import { UNKNOWN_MAILBOX } from "./support/mailServer.js";
import { completion, rawReply } from "./support/modelServer.js";

describe("The database", () => {
  const database = setUpDatabase();
  const start = (context, parts) =>
    startApi(context, { postgres: { databaseUrl: database.url }, ...parts });
  const contents = async () => JSON.stringify(await database.allRows());

  it("holds no code as it was mailed", async (context) => {
    const code = await (await start(context)).receiveCode();
    assert.doesNotMatch(await contents(), new RegExp(`\\b${code}\\b`));
  });

  it("is not enough to check a code without the secret", async (context) => {
    const code = await (await start(context)).receiveCode();
    const withAnotherSecret = await start(context, { codeSecret: "another secret" });
    await withAnotherSecret.verify(code).expect(401);
  });

  it("holds no token as it was issued", async (context) => {
    const { token } = await (await start(context)).signIn();
    assert.ok(!(await contents()).includes(token));
  });

  it("holds no IP address as it was seen", async (context) => {
    const api = await start(context, { trustProxy: 1 });
    await api.requestCode().set("X-Forwarded-For", "192.0.2.1").expect(200);
    assert.ok(!(await contents()).includes("192.0.2.1"));
  });

  it("is not enough to recognise an IP address without the secret", async (context) => {
    await (await start(context)).signIn();
    await (await start(context, { codeSecret: "another secret" })).signIn();
    assert.equal((await database.rowsOf("sign_in_calls")).length, 2);
  });

  it("holds nothing of what was said to the coach or by it", async (context) => {
    const api = await start(context);
    await api.ask((await api.signIn()).token).expect(200);
    assert.doesNotMatch(await contents(), /score low|Evening|sample reply/);
  });

  it("holds no row of a deleted account", async (context) => {
    const api = await start(context);
    const { token } = await api.signIn();
    await api.ask(token).expect(200);
    await api.receiveCode();
    await api.deleteAccount(token).expect(204);
    // An IP address's count belongs to no account.
    assert.deepEqual(await database.allRows(), await database.rowsOf("sign_in_calls"));
  });
});

describe("The log", () => {
  const reasonsIn = (log) => log.entries.flatMap((entry) => entry.reason ?? []);

  it("holds only the method, route, status and duration of a request", async (context) => {
    const api = await startApi(context);
    await api.ask((await api.signIn()).token).expect(200);
    const usual = { level: 30, msg: "Request", method: "POST", status: 200, durationMs: 0 };
    assert.deepEqual(
      api.log.entries.map((entry) => ({ ...entry, durationMs: 0 })),
      ["/auth/request", "/auth/verify", "/coach/messages"].map((route) => ({ ...usual, route })),
    );
  });

  it("does not repeat an unknown address", async (context) => {
    const api = await startApi(context);
    await api.http.get(`/users/${EMAIL}`).expect(404);
    assert.equal(api.log.entries[0].route, "unknown");
  });

  it("names a mail refusal without the email that it quotes", async (context) => {
    const api = await startApi(context);
    await api.requestCode(UNKNOWN_MAILBOX).expect(503);
    assert.deepEqual(reasonsIn(api.log), ["mail: EENVELOPE"]);
    assert.ok(!api.log.text().includes(UNKNOWN_MAILBOX));
  });

  it("names a model's failure without the words that it quotes", async (context) => {
    const coach = await startCoach(context, [
      rawReply(400, MESSAGE.text),
      completion(MESSAGE.text),
    ]);
    await coach.ask().expect(502);
    await coach.ask().expect(502);
    assert.deepEqual(reasonsIn(coach.log), ["model: HTTP 400", "model: SyntaxError"]);
    assert.doesNotMatch(coach.log.text(), /Why is/);
  });

  it("places an unexpected error without its message", async (context) => {
    const api = await startApi(context);
    context.mock.method(api.store.auth, "saveCode", ({ email }) => {
      throw new TypeError(`Cannot save\n${email}`);
    });
    await api.requestCode().expect(500, { message: "Something went wrong on the server." });
    assert.match(api.log.text(), /TypeError.*auth\.service\.js/);
    assert.ok(!api.log.text().includes(EMAIL));
  });
});
