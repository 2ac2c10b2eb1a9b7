import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { startApi } from "./support/api.js";
import { setUpDatabase } from "./support/database.js";
import { startRelay } from "./support/relay.js";

describe("When PostgreSQL fails", () => {
  const database = setUpDatabase();

  async function startBehindRelay(context, timeoutMs) {
    const relay = await startRelay(context, database.url);
    const api = await startApi(context, { postgres: { databaseUrl: relay.url, timeoutMs } });
    return { api, relay };
  }

  it("the health check turns from 200 to 503", async (context) => {
    const { api, relay } = await startBehindRelay(context);
    await api.http.get("/health").expect(200, { status: "ok" });
    relay.cut();
    await api.http.get("/health").expect(503);
  });

  it("a request for a code gets a 503 and no mail", async (context) => {
    const { api, relay } = await startBehindRelay(context);
    relay.cut();
    await api
      .requestCode()
      .expect(503, { message: "The service is unavailable. Try again shortly." });
    assert.deepEqual(api.mail.messages, []);
  });

  it("a signed-in request gets a 503, not the 401 that would sign the phone out", async (context) => {
    const { api, relay } = await startBehindRelay(context);
    const { token } = await api.signIn();
    relay.cut();
    await api.ask(token).expect(503);
  });

  it("a session works again once it is back", async (context) => {
    const { api, relay } = await startBehindRelay(context);
    const { token } = await api.signIn();
    relay.cut();
    await api.log.waitFor(/connection was lost/);
    relay.restore();
    await api.ask(token).expect(200);
  });

  it("a new connection that hangs ends in a 503", async (context) => {
    const { api, relay } = await startBehindRelay(context, 200);
    relay.hang();
    await api.requestCode().expect(503);
  });

  it("an open connection that hangs ends in a 503", async (context) => {
    const { api, relay } = await startBehindRelay(context, 1000);
    await api.http.get("/health");
    relay.hang();
    await api.requestCode().expect(503);
  });
});

describe("When the mail server fails", () => {
  const notSent = { message: "The code could not be sent. Try again shortly." };

  it("a dropped connection ends in a 503", async (context) => {
    const api = await startApi(context);
    api.mailRelay.cut();
    await api.requestCode().expect(503, notSent);
  });

  it("a connection that hangs ends in a 503", async (context) => {
    const api = await startApi(context, { smtp: { timeoutMs: 200 } });
    api.mailRelay.hang();
    await api.requestCode().expect(503, notSent);
  });

  it("a code that was mailed earlier still signs in", async (context) => {
    const api = await startApi(context);
    const code = await api.receiveCode();
    api.mailRelay.cut();
    await api.verify(code).expect(200);
  });
});
