import { EventEmitter, once } from "node:events";
import { json } from "node:stream/consumers";
import { serveHttp } from "./loopback.js";

export const rawReply = (status, body) => (response) => response.writeHead(status).end(body);

export function completion(content, finishReason = "stop") {
  const choice = { index: 0, message: { role: "assistant", content }, finish_reason: finishReason };
  return rawReply(200, JSON.stringify({ object: "chat.completion", choices: [choice] }));
}

export const GOOD_ANSWER = {
  text: "Keep one wake time this week.",
  citationIds: ["windred-2024"],
  suggestsDiagnosis: false,
};

export const answer = (changes) => completion(JSON.stringify({ ...GOOD_ANSWER, ...changes }));

export const silence = () => {};

/** A chat-completions server that gives `replies` in turn, and good answers after them. */
export async function startModelServer(context, replies = []) {
  const requests = [];
  const events = new EventEmitter();
  const origin = await serveHttp(context, async (request, response) => {
    const body = await json(request);
    const reply = replies[requests.length] ?? answer();
    requests.push({ path: request.url, headers: request.headers, body });
    reply(response);
    events.emit("request", response);
  });

  return {
    url: `${origin}/v1`,
    requests,
    /** Waits for the next request and gives its response, which `silence` leaves open. */
    nextResponse: async () => (await once(events, "request"))[0],
  };
}
