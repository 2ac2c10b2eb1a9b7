import library from "@daykeel/evidence" with { type: "json" };
import { ApiError, LimitError, OutageError } from "../../errors.js";
import { msUntilUtcMidnight, utcDateOf } from "../../time.js";
import { suggestsDiagnosis, withReferral } from "./coach.referral.js";
import { modelAnswer } from "./coach.validation.js";

const MESSAGES_PER_DAY = 30;

const papersById = new Map(library.map((paper) => [paper.id, paper]));

/** Skips unknown ids, which a newer app may send. */
function findPapers(evidence) {
  const ids = new Set(evidence.map(({ id }) => id));
  return [...ids].map((id) => papersById.get(id)).filter(Boolean);
}

function toReply(answer, papers) {
  const wasSupplied = (id) => papers.some((paper) => paper.id === id);
  const needsReferral = answer.suggestsDiagnosis || suggestsDiagnosis(answer.text);
  return {
    text: needsReferral ? withReferral(answer.text) : answer.text,
    citations: [...new Set(answer.citationIds)].filter(wasSupplied).map((id) => ({ id })),
  };
}

/**
 * A model is `{ answer(question, signal) }`. The question is the request's body with `papers` in
 * place of `evidence`, and the answer is `{ text, citationIds, suggestsDiagnosis }`. A model
 * rejects when `signal` aborts, and may give its errors a `code` for the log.
 */
export function createCoachService({ store, model, now }) {
  async function ask(question, signal) {
    const answer = modelAnswer.parse(await model.answer(question, signal));
    return toReply(answer, question.papers);
  }

  async function askForCitedReply(question, signal) {
    const first = await ask(question, signal);
    const missesCitation = question.papers.length > 0 && first.citations.length === 0;
    return missesCitation ? ask(question, signal) : first;
  }

  async function reply(accountId, { evidence, ...message }, signal) {
    if (!model) throw new ApiError(503, "The coach is not set up on this server.");

    const time = now();
    const usage = { accountId, date: utcDateOf(time) };
    // Counted first and given back on failure, so parallel messages cannot pass the limit.
    const allowed = await store.spendMessage({ ...usage, limit: MESSAGES_PER_DAY });
    if (!allowed) throw new LimitError("Daily limit reached", msUntilUtcMidnight(time));

    try {
      return await askForCitedReply({ ...message, papers: findPapers(evidence) }, signal);
    } catch (error) {
      await store.refundMessage(usage);
      const cause = signal.aborted ? "abandoned" : (error.code ?? error.name);
      throw new OutageError(502, "Coach unavailable, retry", `model: ${cause}`);
    }
  }

  return { reply };
}
