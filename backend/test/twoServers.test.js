import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { countStatuses, createClient, inParallel, otherCodeThan } from "./support/client.js";
import { setUpDatabase } from "./support/database.js";
import { startMailServer } from "./support/mailServer.js";
import { startModelServer } from "./support/modelServer.js";
import { startServer } from "./support/serverProcess.js";

describe("Two servers on one database", () => {
  const database = setUpDatabase();

  async function startBoth(context) {
    const mail = await startMailServer(context);
    const model = await startModelServer(context);
    const servers = await inParallel(2, () =>
      startServer(context, {
        DATABASE_URL: database.url,
        SMTP_URL: mail.url,
        COACH_MODEL_URL: model.url,
        COACH_MODEL_NAME: "test-model",
        TRUST_PROXY: "1",
      }),
    );
    /** A client of each server, for the user at one IP address. */
    const clientsOf = (user) =>
      servers.map(({ url }) => createClient(url, mail, { "X-Forwarded-For": `192.0.2.${user}` }));
    return { mail, clientsOf };
  }

  it("serve 200 users who each send every step to both at once", async (context) => {
    const { mail, clientsOf } = await startBoth(context);

    async function signInAndAsk(user) {
      const email = `user${user}@example.com`;
      const onBoth = (call) => Promise.all(clientsOf(user).map(call));
      const requests = await onBoth((client) => client.requestCode(email));
      assert.deepEqual(countStatuses(requests), { 200: 1, 429: 1 });

      const signIns = await onBoth((client) => client.verify(mail.lastCodeFor(email), email));
      assert.deepEqual(countStatuses(signIns), { 200: 1, 401: 1 });

      const { token } = signIns.find((response) => response.ok).body;
      const replies = await onBoth((client) => client.ask(token));
      assert.deepEqual(countStatuses(replies), { 200: 2 });
    }

    await inParallel(200, signInAndAsk);
    assert.equal(mail.messages.length, 200);
  });

  it("share a code's five tries", async (context) => {
    const clients = (await startBoth(context)).clientsOf(1);
    const code = await clients[0].receiveCode();
    await inParallel(5, (index) => clients[index % 2].verify(otherCodeThan(code)));
    await clients[1].verify(code).expect(401);
  });

  it("share an IP address's 300 sign-in calls", async (context) => {
    const clients = (await startBoth(context)).clientsOf(1);
    const responses = await inParallel(320, (index) => clients[index % 2].verify("000000"));
    assert.deepEqual(countStatuses(responses), { 401: 300, 429: 20 });
  });

  it("share an account's 30 messages", async (context) => {
    const clients = (await startBoth(context)).clientsOf(1);
    const { token } = await clients[0].signIn();
    const responses = await inParallel(80, (index) => clients[index % 2].ask(token));
    assert.deepEqual(countStatuses(responses), { 200: 30, 429: 50 });
  });
});
