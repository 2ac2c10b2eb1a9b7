import assert from "node:assert/strict";
import { it } from "node:test";
import { DAY_MS, MINUTE_MS } from "../src/time.js";
import { describeOnEachStore, START_TIME, startApi } from "./support/api.js";
import { countStatuses, EMAIL, inParallel, OTHER_EMAIL, otherCodeThan } from "./support/client.js";

describeOnEachStore("Signing in", (onStore) => {
  it("mails a six-digit code to the address", async (context) => {
    const api = await startApi(context, onStore());
    await api.requestCode().expect(200);
    assert.deepEqual(
      api.mail.messages.map(({ to }) => to),
      [[EMAIL]],
    );
    assert.match(api.mail.messages[0].source, /^Subject: \d{6} is your Daykeel sign-in code/m);
  });

  it("gives the account for the mailed code", async (context) => {
    const api = await startApi(context, onStore());
    const { id, ...rest } = (await api.signIn()).user;
    assert.match(id, /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
    assert.deepEqual(rest, { email: EMAIL, createdAt: START_TIME });
  });

  it("gives an email the same account each time", async (context) => {
    const api = await startApi(context, onStore());
    const first = await api.signIn();
    api.clock.advance(DAY_MS);
    assert.deepEqual((await api.signIn()).user, first.user);
  });

  it("gives another email another account", async (context) => {
    const api = await startApi(context, onStore());
    const first = await api.signIn();
    assert.notEqual((await api.signIn(OTHER_EMAIL)).user.id, first.user.id);
  });

  it("answers a request for a code alike with and without an account", async (context) => {
    const api = await startApi(context, onStore());
    await api.signIn();
    const known = await api.requestCode();
    await api.requestCode(OTHER_EMAIL).expect(known.status, known.body);
  });

  it("refuses a wrong code alike with and without an account", async (context) => {
    const api = await startApi(context, onStore());
    await api.signIn();
    const wrong = otherCodeThan(await api.receiveCode());
    const known = await api.verify(wrong).expect(401);
    await api.verify(wrong, OTHER_EMAIL).expect(401, known.body);
  });

  it("refuses a code that was sent to another email", async (context) => {
    const api = await startApi(context, onStore());
    await api.verify(await api.receiveCode(), OTHER_EMAIL).expect(401);
  });

  it("accepts a code just short of ten minutes old", async (context) => {
    const api = await startApi(context, onStore());
    const code = await api.receiveCode();
    api.clock.advance(10 * MINUTE_MS - 1);
    await api.verify(code).expect(200);
  });

  it("refuses a code ten minutes old", async (context) => {
    const api = await startApi(context, onStore());
    const code = await api.receiveCode();
    api.clock.advance(10 * MINUTE_MS);
    await api.verify(code).expect(401);
  });

  it("refuses a code that a newer one has replaced", async (context) => {
    const api = await startApi(context, onStore());
    const older = await api.receiveCode();
    api.clock.advance(MINUTE_MS);
    await api.receiveCode();
    await api.verify(older).expect(401);
  });

  it("accepts a code once, however many requests bring it together", async (context) => {
    const api = await startApi(context, onStore());
    const code = await api.receiveCode();
    const responses = await inParallel(20, () => api.verify(code));
    assert.deepEqual(countStatuses(responses), { 200: 1, 401: 19 });
  });
});

describeOnEachStore("A session", (onStore) => {
  it("ends on sign-out", async (context) => {
    const api = await startApi(context, onStore());
    const { token } = await api.signIn();
    await api.signOut(token).expect(204);
    await api.ask(token).expect(401);
  });

  it("outlives a sign-out on another phone", async (context) => {
    const api = await startApi(context, onStore());
    const first = await api.signIn();
    const second = await api.signIn();
    await api.signOut(first.token).expect(204);
    await api.ask(second.token).expect(200);
  });

  it("ends after a year without use", async (context) => {
    const api = await startApi(context, onStore());
    const { token } = await api.signIn();
    api.clock.advance(365 * DAY_MS);
    await api.ask(token).expect(401);
  });

  it("lasts a year from its latest use", async (context) => {
    const api = await startApi(context, onStore());
    const { token } = await api.signIn();
    api.clock.advance(364 * DAY_MS);
    await api.ask(token).expect(200);
    api.clock.advance(364 * DAY_MS);
    await api.ask(token).expect(200);
  });

  it("is needed for the coach, signing out and deleting the account", async (context) => {
    const { http } = await startApi(context, onStore());
    const refusal = { message: "Sign in to continue." };
    await http.post("/coach/messages").expect(401, refusal);
    await http.post("/auth/sign-out").expect(401, refusal);
    await http.delete("/account").expect(401, refusal);
  });
});
