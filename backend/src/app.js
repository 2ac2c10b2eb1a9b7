import express from "express";
import helmet from "helmet";
import { answerErrors, refuseUnknownRoute } from "./middleware/answerErrors.js";
import { logRequests } from "./middleware/logRequests.js";
import { requireSession } from "./middleware/requireSession.js";
import { createAccountRoutes } from "./modules/account/account.routes.js";
import { createAddressLimiter } from "./modules/auth/auth.limiter.js";
import { createAuthRoutes } from "./modules/auth/auth.routes.js";
import { createAuthService } from "./modules/auth/auth.service.js";
import { createCoachRoutes } from "./modules/coach/coach.routes.js";
import { createCoachService } from "./modules/coach/coach.service.js";
import { createHealthRoutes } from "./modules/health/health.routes.js";
import { SECOND_MS } from "./time.js";

// The phone waits 70 seconds, so it hears of the failure before it gives up.
const COACH_TIMEOUT_MS = 60 * SECOND_MS;

/**
 * Builds the API from its parts. `model` is null on a server without a coach, and `trustProxy` is
 * the number of proxies in front of the server.
 */
export function createApp({
  store,
  mailer,
  model,
  logger,
  codeSecret,
  trustProxy = 0,
  now = () => new Date(),
  coachTimeoutMs = COACH_TIMEOUT_MS,
}) {
  const auth = createAuthService({ store: store.auth, mailer, codeSecret, now });
  const coach = createCoachService({ store: store.coach, model, now });
  const signedIn = requireSession(auth);
  const limitByAddress = createAddressLimiter({ store: store.auth, codeSecret, now });

  const app = express();
  app.set("trust proxy", trustProxy);
  app.use(logRequests(logger), helmet());
  app.use(createHealthRoutes({ store }));
  app.use(createAuthRoutes({ auth, signedIn, limitByAddress }));
  app.use(createAccountRoutes({ store: store.account, signedIn }));
  app.use(createCoachRoutes({ coach, signedIn, timeoutMs: coachTimeoutMs }));
  app.use(refuseUnknownRoute, answerErrors(logger));
  return app;
}
