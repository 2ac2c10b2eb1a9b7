import { Router } from "express";
import { readBody } from "../../middleware/readBody.js";
import { messageBody } from "./coach.validation.js";

/** Aborts when time is up or the phone hangs up: a reply that nobody gets must cost nothing. */
function deadlineFor(response, timeoutMs) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  response.on("close", () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

export function createCoachRoutes({ coach, signedIn, timeoutMs }) {
  async function reply(request, response) {
    const signal = deadlineFor(response, timeoutMs);
    response.json(await coach.reply(response.locals.accountId, request.body, signal));
  }

  return Router().post("/coach/messages", signedIn, readBody(messageBody), reply);
}
