import assert from "node:assert/strict";
import { Agent } from "node:http";
import { describe, it } from "node:test";
import { migrate } from "../src/database/migrate.js";
import { createClient, inParallel } from "./support/client.js";
import { createDatabase, setUpDatabase } from "./support/database.js";
import { startMailServer } from "./support/mailServer.js";
import { answer, silence, startModelServer } from "./support/modelServer.js";
import { startRelay } from "./support/relay.js";
import { spawnServer, startServer } from "./support/serverProcess.js";

describe("The server process", () => {
  const database = setUpDatabase();

  async function start(context, variables) {
    const mail = await startMailServer(context);
    const server = await startServer(context, {
      DATABASE_URL: database.url,
      SMTP_URL: mail.url,
      ...variables,
    });
    return { server, client: createClient(server.url, mail) };
  }

  it("refuses to start without a setting, and names it", async (context) => {
    const server = spawnServer(context, { DATABASE_URL: database.url });
    assert.equal(await server.exitCode, 1);
    assert.match(server.log.text(), /SMTP_URL is not set/);
  });

  it("refuses to start without its database, and says so", async (context) => {
    const mail = await startMailServer(context);
    const relay = await startRelay(context, database.url);
    relay.cut();
    const server = spawnServer(context, { DATABASE_URL: relay.url, SMTP_URL: mail.url });
    assert.equal(await server.exitCode, 1);
    assert.match(server.log.text(), /The database at DATABASE_URL/);
  });

  it("makes its tables in an empty database", async (context) => {
    const empty = await createDatabase();
    context.after(empty.drop);
    const { client } = await start(context, { DATABASE_URL: empty.url });
    await client.requestCode().expect(200);
  });

  it("says in its log when it has no model", async (context) => {
    const { server } = await start(context);
    assert.match(server.log.text(), /COACH_MODEL_URL is not set/);
  });

  it("answers a coach message with 503 when it has no model", async (context) => {
    const { client } = await start(context);
    const { token } = await client.signIn();
    await client.ask(token).expect(503, { message: "The coach is not set up on this server." });
  });

  it("finishes an open request before it stops on SIGTERM", async (context) => {
    const model = await startModelServer(context, [silence]);
    const { server, client } = await start(context, {
      COACH_MODEL_URL: model.url,
      COACH_MODEL_NAME: "test-model",
    });
    const { token } = await client.signIn();

    async function terminateThenAnswer() {
      const response = await model.nextResponse();
      server.terminate();
      await server.log.waitFor(/Finishing open requests/);
      answer()(response);
    }
    const request = client.ask(token).agent(new Agent({ keepAlive: true }));
    await Promise.all([request.expect(200), terminateThenAnswer()]);
    assert.equal(await server.exitCode, 0);
  });
});

describe("Migrating", () => {
  it("is done by just one of several servers that start together", async (context) => {
    const empty = await createDatabase();
    context.after(empty.drop);
    const runs = await inParallel(4, () => migrate(empty.url));
    assert.equal(runs.filter((applied) => applied.length > 0).length, 1);
  });
});
