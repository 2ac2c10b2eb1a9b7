import assert from "node:assert/strict";
import { describe, it } from "node:test";
import library from "@daykeel/evidence" with { type: "json" };
import { REFERRAL_LINE } from "../src/modules/coach/coach.referral.js";
import { MAX_ANSWER_LENGTH } from "../src/modules/coach/coach.validation.js";
import { startApi, startCoach } from "./support/api.js";
import { MESSAGE } from "./support/client.js";
import { answer, completion, GOOD_ANSWER, rawReply, silence } from "./support/modelServer.js";

describe("A coach reply", () => {
  it("is the model's text with its citations", async (context) => {
    const coach = await startCoach(context, [answer()]);
    await coach.ask().expect(200, { text: GOOD_ANSWER.text, citations: [{ id: "windred-2024" }] });
  });

  it("cites only supplied papers, each once", async (context) => {
    const citationIds = ["invented-2020", "phillips-2017", "sletten-2023", "phillips-2017"];
    const coach = await startCoach(context, [answer({ citationIds })]);
    const { body } = await coach.ask();
    assert.deepEqual(body.citations, [{ id: "phillips-2017" }]);
  });

  it("does not cite a supplied id that the library lacks", async (context) => {
    const coach = await startCoach(context, [answer({ citationIds: ["unknown-2030"] })]);
    const { body } = await coach.ask({ evidence: [{ id: "unknown-2030" }] });
    assert.deepEqual(body.citations, []);
  });

  it("is asked for again when it has no valid citation", async (context) => {
    const uncited = answer({ text: "First try.", citationIds: ["invented-2020"] });
    const coach = await startCoach(context, [uncited, answer({ text: "Second try." })]);
    await coach.ask().expect(200, { text: "Second try.", citations: [{ id: "windred-2024" }] });
  });

  it("is passed on without a citation when the second answer has none either", async (context) => {
    const uncited = answer({ citationIds: [] });
    const coach = await startCoach(context, [uncited, uncited]);
    await coach.ask().expect(200, { text: GOOD_ANSWER.text, citations: [] });
  });

  it("is asked for once when there is nothing to cite", async (context) => {
    const coach = await startCoach(context);
    await coach.ask({ evidence: [] }).expect(200);
    assert.equal(coach.modelServer.requests.length, 1);
  });

  it("starts with the referral line when the model flags it", async (context) => {
    const coach = await startCoach(context, [answer({ suggestsDiagnosis: true })]);
    const { body } = await coach.ask();
    assert.equal(body.text, `${REFERRAL_LINE}\n\n${GOOD_ANSWER.text}`);
  });

  it("starts with the referral line when it names a condition unflagged", async (context) => {
    const coach = await startCoach(context, [answer({ text: "This may be sleep apnoea." })]);
    const { body } = await coach.ask();
    assert.equal(body.text, `${REFERRAL_LINE}\n\nThis may be sleep apnoea.`);
  });

  for (const [script, character] of Object.entries({ Latin: "a", Japanese: "眠", emoji: "😴" })) {
    it(`of the greatest length in ${script} fits a full request as history`, async (context) => {
      const longest = character.repeat(MAX_ANSWER_LENGTH / character.length);
      const coach = await startCoach(context, [answer({ text: longest, suggestsDiagnosis: true })]);
      const { body } = await coach.ask().expect(200);
      const fullRequest = {
        text: character.repeat(1000),
        scores: Array(14).fill(MESSAGE.scores[0]),
        history: Array(10).fill({ role: "coach", text: body.text }),
        evidence: library.slice(0, 5).map(({ id }) => ({ id })),
      };
      await coach.ask(fullRequest).expect(200);
    });
  }

  it("from the fake model says that it is a sample and cites one supplied paper", async (context) => {
    const api = await startApi(context);
    const { body } = await api.ask((await api.signIn()).token);
    assert.match(body.text, /^This is a sample reply/);
    assert.deepEqual(body.citations, [MESSAGE.evidence[0]]);
  });
});

describe("The coach answers 502 when the model's server", () => {
  const unavailable = { message: "Coach unavailable, retry" };
  const faults = {
    "reports an error": rawReply(500, '{"error":{"message":"Out of memory"}}'),
    "refuses the key": rawReply(401, '{"error":{"message":"Invalid API Key"}}'),
    "has a limit of its own": rawReply(429),
    "drops the connection": (response) => response.destroy(),
    "sends a web page": rawReply(200, "<html></html>"),
    "sends no choices": rawReply(200, '{"choices":[]}'),
    "sends no content": completion(null),
    "sends prose in place of JSON": completion("Keep one wake time."),
    "sends half of the JSON": completion('{"text":"Keep one'),
    "says that it cut the answer off": completion(JSON.stringify(GOOD_ANSWER), "length"),
    "sends a blank text": answer({ text: " \n" }),
    "sends only control characters": answer({ text: "\u0000\u0007" }),
    "sends a text too long to come back as history": answer({
      text: "a".repeat(MAX_ANSWER_LENGTH + 1),
    }),
    "sends citations that are not a list": answer({ citationIds: "windred-2024" }),
    "leaves out the diagnosis flag": answer({ suggestsDiagnosis: undefined }),
  };
  for (const [fault, reply] of Object.entries(faults)) {
    it(fault, async (context) => {
      const coach = await startCoach(context, [reply]);
      await coach.ask().expect(502, unavailable);
    });
  }

  const hangs = {
    "never answers": [silence],
    "stalls in the middle of its answer": [(response) => response.write('{"choices":')],
    "never answers the second time": [answer({ citationIds: [] }), silence],
  };
  for (const [fault, replies] of Object.entries(hangs)) {
    it(fault, async (context) => {
      const coach = await startCoach(context, replies, { coachTimeoutMs: 200 });
      await coach.ask().expect(502, unavailable);
    });
  }
});
