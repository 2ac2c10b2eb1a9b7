import { describe } from "node:test";
import { pino } from "pino";
import { createMemoryStore } from "../../../dev/server/memoryStore.mjs";
import { createApp } from "../../src/app.js";
import { createPostgresStore } from "../../src/database/postgresStore.js";
import { createSmtpMailer } from "../../src/modules/auth/auth.mailer.js";
import { createChatModel } from "../../src/modules/coach/coach.model.js";
import { addMs } from "../../src/time.js";
import { createFakeModel } from "../fakeModel.js";
import { createClient } from "./client.js";
import { setUpDatabase } from "./database.js";
import { createLog } from "./log.js";
import { serveHttp } from "./loopback.js";
import { startMailServer } from "./mailServer.js";
import { startModelServer } from "./modelServer.js";
import { startRelay } from "./relay.js";

export const START_TIME = "2026-03-10T18:00:00.000Z";

function createClock() {
  let time = new Date(START_TIME);
  return {
    now: () => time,
    advance(milliseconds) {
      time = addMs(time, milliseconds);
    },
  };
}

function openStore(context, postgres, logger) {
  if (!postgres) return createMemoryStore();
  const store = createPostgresStore({ ...postgres, logger });
  context.after(() => store.close());
  return store;
}

/**
 * Serves the API for one test, with real SMTP and a clock that stands still until it is moved.
 * `postgres` and `smtp` are options for the store and the mailer, and the rest go to createApp.
 * Without `postgres` the store is the in-memory one.
 */
export async function startApi(context, { postgres, smtp, ...parts } = {}) {
  const log = createLog();
  const logger = pino({ base: null, timestamp: false }, log);
  const clock = createClock();
  const store = openStore(context, postgres, logger);
  const mail = await startMailServer(context);
  const mailRelay = await startRelay(context, mail.url);
  const app = createApp({
    store,
    mailer: createSmtpMailer({ smtpUrl: mailRelay.url, from: "Daykeel <hi@example.com>", ...smtp }),
    model: createFakeModel(),
    logger,
    codeSecret: "a secret for tests",
    now: clock.now,
    ...parts,
  });
  const url = await serveHttp(context, app);
  return { ...createClient(url, mail), store, mail, mailRelay, clock, log };
}

/** A signed-in API whose real model adapter is given `replies` in turn. */
export async function startCoach(context, replies, { key, ...options } = {}) {
  const modelServer = await startModelServer(context, replies);
  const model = createChatModel({ baseUrl: modelServer.url, name: "test-model", key });
  const api = await startApi(context, { model, ...options });
  const { token } = await api.signIn();
  return { ask: (changes) => api.ask(token, changes), modelServer, clock: api.clock, log: api.log };
}

/** Defines the same tests on PostgreSQL and its stand-in. `onStore()` gives startApi's options. */
export function describeOnEachStore(subject, defineTests) {
  describe(`${subject}, on PostgreSQL`, () => {
    const database = setUpDatabase();
    defineTests(() => ({ postgres: { databaseUrl: database.url } }));
  });
  describe(`${subject}, on the in-memory store`, () => defineTests(() => ({})));
}
