import assert from "node:assert/strict";
import { it } from "node:test";
import { HOUR_MS } from "../src/time.js";
import { describeOnEachStore, startApi, startCoach } from "./support/api.js";
import { countStatuses, inParallel, OTHER_EMAIL } from "./support/client.js";
import { answer, rawReply, silence } from "./support/modelServer.js";

// The tests' clock starts at 18:00 UTC.
const HOURS_TO_MIDNIGHT = 6;

const askTogether = async (coach, count) =>
  countStatuses(await inParallel(count, () => coach.ask()));

describeOnEachStore("The coach's daily limit", (onStore) => {
  it("lets exactly 30 of 45 parallel messages through", async (context) => {
    const coach = await startCoach(context, [], onStore());
    assert.deepEqual(await askTogether(coach, 45), { 200: 30, 429: 15 });
  });

  it("says how long it is until it lifts", async (context) => {
    const coach = await startCoach(context, [], onStore());
    await askTogether(coach, 30);
    const retryAfterSeconds = HOURS_TO_MIDNIGHT * 60 * 60;
    await coach
      .ask()
      .expect("Retry-After", String(retryAfterSeconds))
      .expect(429, { message: "Daily limit reached", retryAfterSeconds });
  });

  it("lifts at midnight UTC", async (context) => {
    const coach = await startCoach(context, [], onStore());
    await askTogether(coach, 30);
    coach.clock.advance(HOURS_TO_MIDNIGHT * HOUR_MS - 1);
    await coach.ask().expect(429);
    coach.clock.advance(1);
    await coach.ask().expect(200);
  });

  it("is shared by an account's phones", async (context) => {
    const api = await startApi(context, onStore());
    const { token } = await api.signIn();
    await inParallel(30, () => api.ask(token));
    await api.ask((await api.signIn()).token).expect(429);
  });

  it("counts each account apart", async (context) => {
    const api = await startApi(context, onStore());
    const { token } = await api.signIn();
    await inParallel(30, () => api.ask(token));
    await api.ask((await api.signIn(OTHER_EMAIL)).token).expect(200);
  });

  it("does not count a failed reply", async (context) => {
    const coach = await startCoach(context, [rawReply(500)], onStore());
    await coach.ask().expect(502);
    assert.deepEqual(await askTogether(coach, 31), { 200: 30, 429: 1 });
  });

  it("does not count a message whose sender hung up", async (context) => {
    const coach = await startCoach(context, [silence], onStore());
    const request = coach.ask();
    request.end(() => {});
    await coach.modelServer.nextResponse();
    request.abort();
    await coach.log.waitFor(/Coach unavailable/);
    assert.deepEqual(await askTogether(coach, 31), { 200: 30, 429: 1 });
  });

  it("counts a message once when the model was asked twice", async (context) => {
    const coach = await startCoach(context, [answer({ citationIds: [] })], onStore());
    await coach.ask().expect(200);
    assert.deepEqual(await askTogether(coach, 30), { 200: 29, 429: 1 });
  });

  it("gives the new day no extra message for one that failed over midnight", async (context) => {
    const coach = await startCoach(context, [silence], onStore());
    async function failAfterMidnight() {
      const response = await coach.modelServer.nextResponse();
      coach.clock.advance(HOURS_TO_MIDNIGHT * HOUR_MS);
      await askTogether(coach, 30);
      response.destroy();
    }
    await Promise.all([coach.ask().expect(502), failAfterMidnight()]);
    await coach.ask().expect(429);
  });
});
