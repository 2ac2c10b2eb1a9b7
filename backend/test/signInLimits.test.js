import assert from "node:assert/strict";
import { it } from "node:test";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../src/time.js";
import { describeOnEachStore, startApi } from "./support/api.js";
import { countStatuses, EMAIL, inParallel, OTHER_EMAIL, otherCodeThan } from "./support/client.js";

async function requestTenCodesAnHourApart(api) {
  await api.receiveCode();
  for (let sent = 1; sent < 10; sent += 1) {
    api.clock.advance(HOUR_MS);
    await api.receiveCode();
  }
}

async function failToResend(api) {
  api.clock.advance(MINUTE_MS);
  api.mailRelay.cut();
  await api.requestCode().expect(503);
}

describeOnEachStore("The limits on a code", (onStore) => {
  it("accepts the right code after four wrong tries", async (context) => {
    const api = await startApi(context, onStore());
    const code = await api.receiveCode();
    await inParallel(4, () => api.verify(otherCodeThan(code)));
    await api.verify(code).expect(200);
  });

  it("refuses the right code after five wrong tries made together", async (context) => {
    const api = await startApi(context, onStore());
    const code = await api.receiveCode();
    await inParallel(5, () => api.verify(otherCodeThan(code)));
    await api.verify(code).expect(401);
  });

  it("gives a new code tries of its own", async (context) => {
    const api = await startApi(context, onStore());
    const code = await api.receiveCode();
    await inParallel(5, () => api.verify(otherCodeThan(code)));
    api.clock.advance(MINUTE_MS);
    await api.verify(await api.receiveCode()).expect(200);
  });

  it("says how long to wait for a second code", async (context) => {
    const api = await startApi(context, onStore());
    await api.receiveCode();
    api.clock.advance(12 * SECOND_MS);
    await api
      .requestCode()
      .expect("Retry-After", "18")
      .expect(429, { message: "A code was sent a moment ago.", retryAfterSeconds: 18 });
  });

  it("sends a second code after 30 seconds", async (context) => {
    const api = await startApi(context, onStore());
    await api.receiveCode();
    api.clock.advance(30 * SECOND_MS);
    await api.requestCode().expect(200);
  });

  it("sends one mail for requests that come together", async (context) => {
    const api = await startApi(context, onStore());
    const responses = await inParallel(20, () => api.requestCode());
    assert.deepEqual(countStatuses(responses), { 200: 1, 429: 19 });
    assert.equal(api.mail.messages.length, 1);
  });

  it("counts each email apart", async (context) => {
    const api = await startApi(context, onStore());
    await api.receiveCode();
    await api.requestCode(OTHER_EMAIL).expect(200);
  });

  it("refuses an eleventh code until a day after the first", async (context) => {
    const api = await startApi(context, onStore());
    await requestTenCodesAnHourApart(api);
    api.clock.advance(HOUR_MS);
    const { body } = await api.requestCode().expect(429);
    assert.equal(body.retryAfterSeconds, 14 * 60 * 60);
  });

  it("allows ten more codes the next day", async (context) => {
    const api = await startApi(context, onStore());
    await requestTenCodesAnHourApart(api);
    api.clock.advance(15 * HOUR_MS);
    await requestTenCodesAnHourApart(api);
    api.clock.advance(HOUR_MS);
    await api.requestCode().expect(429);
  });

  it("starts the count again on signing in", async (context) => {
    const api = await startApi(context, onStore());
    await requestTenCodesAnHourApart(api);
    await api.verify(api.mail.lastCodeFor(EMAIL)).expect(200);
    await api.requestCode().expect(200);
  });

  it("does not count codes that could not be mailed", async (context) => {
    const api = await startApi(context, onStore());
    api.mailRelay.cut();
    for (let attempt = 0; attempt < 10; attempt += 1) await api.requestCode().expect(503);
    api.mailRelay.restore();
    await api.requestCode().expect(200);
  });

  it("refuses a code that could not be mailed", async (context) => {
    const sendCode = context.mock.fn(() =>
      Promise.reject(new Error("No route to the mail server")),
    );
    const api = await startApi(context, { ...onStore(), mailer: { sendCode } });
    await api.requestCode().expect(503);
    const [, code] = sendCode.mock.calls[0].arguments;
    await api.verify(code).expect(401);
  });

  it("keeps the delivered code when the next one cannot be mailed", async (context) => {
    const api = await startApi(context, onStore());
    const code = await api.receiveCode();
    await failToResend(api);
    await api.verify(code).expect(200);
  });

  it("gives no new tries for a code that could not be mailed", async (context) => {
    const api = await startApi(context, onStore());
    const code = await api.receiveCode();
    await inParallel(5, () => api.verify(otherCodeThan(code)));
    await failToResend(api);
    await api.verify(code).expect(401);
  });

  it("refuses a code until the mail server has taken it", async (context) => {
    let early;
    async function sendCode(email, code) {
      early = await api.verify(code);
    }
    const api = await startApi(context, { ...onStore(), mailer: { sendCode } });
    await api.requestCode().expect(200);
    assert.equal(early.status, 401);
  });
});
