import { Router } from "express";
import { rateLimit } from "express-rate-limit";
import { LimitError } from "../../errors.js";
import { readBody } from "../../middleware/readBody.js";
import { MINUTE_MS } from "../../time.js";
import { codeRequestBody, verifyBody } from "./auth.validation.js";

// Generous, because a mobile network or an office puts many people behind one address.
const CALLS_PER_ADDRESS = 300;
const ADDRESS_WINDOW_MS = 15 * MINUTE_MS;

function refuseAddress(request, response, next) {
  const waitMs = request.rateLimit.resetTime - Date.now();
  next(new LimitError("Too many sign-in attempts from this network.", waitMs));
}

export function createAuthRoutes({ auth, signedIn }) {
  const router = Router();
  const limitByAddress = rateLimit({
    limit: CALLS_PER_ADDRESS,
    windowMs: ADDRESS_WINDOW_MS,
    legacyHeaders: false,
    handler: refuseAddress,
  });

  router.post("/auth/request", limitByAddress, readBody(codeRequestBody), requestCode);
  router.post("/auth/verify", limitByAddress, readBody(verifyBody), signIn);
  router.post("/auth/sign-out", signedIn, signOut);

  async function requestCode(request, response) {
    await auth.sendCode(request.body.email);
    response.json({ message: "A sign-in code is on its way." });
  }

  async function signIn(request, response) {
    response.json(await auth.signIn(request.body.email, request.body.code));
  }

  async function signOut(request, response) {
    await auth.signOut(response.locals.token);
    response.status(204).end();
  }

  return router;
}
