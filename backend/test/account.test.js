import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DAY_MS } from "../src/time.js";
import { describeOnEachStore, startApi } from "./support/api.js";
import { OTHER_EMAIL } from "./support/client.js";

describeOnEachStore("Deleting an account", (onStore) => {
  it("signs it out on every phone", async (context) => {
    const api = await startApi(context, onStore());
    const first = await api.signIn();
    const second = await api.signIn();
    await api.deleteAccount(first.token).expect(204);
    await api.ask(first.token).expect(401);
    await api.ask(second.token).expect(401);
  });

  it("cancels a code that was waiting", async (context) => {
    const api = await startApi(context, onStore());
    const { token } = await api.signIn();
    const code = await api.receiveCode();
    await api.deleteAccount(token).expect(204);
    await api.verify(code).expect(401);
  });

  it("lets the email start a new account", async (context) => {
    const api = await startApi(context, onStore());
    await api.deleteAccount((await api.signIn()).token).expect(204);
    api.clock.advance(DAY_MS);
    assert.equal((await api.signIn()).user.createdAt, api.clock.now().toISOString());
  });

  it("gives the email a new id each time", async (context) => {
    const api = await startApi(context, onStore());
    const ids = new Set();
    for (let round = 0; round < 3; round += 1) {
      const { token, user } = await api.signIn();
      ids.add(user.id);
      await api.deleteAccount(token).expect(204);
    }
    assert.equal(ids.size, 3);
  });

  it("leaves other accounts alone", async (context) => {
    const api = await startApi(context, onStore());
    const other = await api.signIn(OTHER_EMAIL);
    await api.deleteAccount((await api.signIn()).token).expect(204);
    await api.ask(other.token).expect(200);
  });
});

describe("Restarting the in-memory store", () => {
  it("keeps an email's id", async (context) => {
    const { user } = await (await startApi(context)).signIn();
    const restarted = await startApi(context);
    assert.equal((await restarted.signIn()).user.id, user.id);
  });
});
