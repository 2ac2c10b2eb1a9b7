import { findPaper, pickEvidence } from "../rules/evidence";
import { RHYTHMS } from "../rules/scores";
import { dateOf } from "../rules/time";
import {
  insertQuestion,
  insertReply,
  readHistory,
  readNewestMessages,
  readOldestPending,
  writeMessageStatus,
} from "../storage/chatMessages";
import { loadChronotype } from "./clock";
import { presentTime } from "./present";
import { loadScores } from "./scores";

const HISTORY_MESSAGES = 10;
// The server gives its model 60 seconds.
const REPLY_TIMEOUT_MS = 70_000;

/** The newest `count` messages, newest first, each with the papers that it cites. */
export async function loadThread({ database }, count) {
  const messages = await readNewestMessages(database, count);
  return messages.map((message) => ({
    ...message,
    citations: message.citations.map(findPaper).filter(Boolean),
  }));
}

export const loadConsent = async ({ settings }) => Boolean((await settings.read()).coachConsentAt);

export const giveConsent = ({ settings, device }) =>
  settings.update({ coachConsentAt: presentTime(device) });

/** A question is stored before it is sent, so that no failure can lose it. */
export async function queueQuestion({ database, device }, text) {
  await insertQuestion(database, { id: device.newId(), text, createdAt: presentTime(device) });
}

/** All that leaves the phone for one question. */
export async function buildRequest(account, text) {
  const now = presentTime(account.device);
  const { daily, current, leastSteady } = await loadScores(account, now);
  const weakest = leastSteady ?? RHYTHMS.find((rhythm) => current[rhythm].score !== null);
  const { label, socialJetlagHours = null } = await loadChronotype(account, dateOf(now));
  return {
    text,
    scores: daily,
    chronotype: label,
    socialJetlagHours,
    history: await readHistory(account.database, HISTORY_MESSAGES),
    evidence: pickEvidence(text, { leastSteady: weakest, socialJetlagHours }).map(({ id }) => ({
      id,
    })),
  };
}

const saveReply = ({ database, device }, question, reply) =>
  database.transaction(async (transaction) => {
    await writeMessageStatus(transaction, question.id, "sent");
    await insertReply(transaction, {
      id: device.newId(),
      turn: question.turn,
      text: reply.text,
      citations: reply.citations.map(({ id }) => id),
      createdAt: presentTime(device),
    });
  });

/**
 * Sends the oldest pending question, and gives its new status, or null if none was waiting. When
 * this throws, the question is still pending.
 */
export async function sendOldestPending(account) {
  const question = await readOldestPending(account.database);
  if (!question) return null;

  const data = await buildRequest(account, question.text);
  try {
    const request = { url: "/coach/messages", data, timeout: REPLY_TIMEOUT_MS };
    await saveReply(account, question, await account.callServer(request));
    return "sent";
  } catch (error) {
    if (error.kind !== "rejected") throw error;
    // Another try would be rejected too, and would hold up the questions behind this one.
    await writeMessageStatus(account.database, question.id, "failed");
    return "failed";
  }
}
