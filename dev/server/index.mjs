import cors from "cors";
import { createApp } from "../../backend/src/app.js";
import { readModelSettings, readPort } from "../../backend/src/config/settings.js";
import { migrate } from "../../backend/src/database/migrate.js";
import { createPostgresStore } from "../../backend/src/database/postgresStore.js";
import { listen } from "../../backend/src/listen.js";
import { createChatModel } from "../../backend/src/modules/coach/coach.model.js";
import { createFakeModel } from "../../backend/test/fakeModel.js";
import { consoleMailer } from "./consoleMailer.mjs";
import { createMemoryStore } from "./memoryStore.mjs";

// Only failures are printed, so that sign-in codes stand out.
const logger = {
  info() {},
  error: (details, message) => console.error(`API: ${message}`, details),
};

async function openStore() {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    console.log("API store: in memory. Set DATABASE_URL to use PostgreSQL.");
    return createMemoryStore();
  }
  console.log("API store: PostgreSQL at DATABASE_URL.");
  await migrate(databaseUrl);
  return createPostgresStore({ databaseUrl, logger });
}

function chooseModel() {
  const settings = readModelSettings(process.env);
  if (!settings) {
    console.log("API coach: sample replies. Set COACH_MODEL_URL to use a model.");
    return createFakeModel();
  }
  console.log(`API coach: ${settings.name} at COACH_MODEL_URL.`);
  return createChatModel(settings);
}

async function start() {
  const app = createApp({
    store: await openStore(),
    model: chooseModel(),
    mailer: consoleMailer,
    codeSecret: "development only",
    logger,
  });
  // The browser preview is served from another port. Phones need no CORS.
  const allowPreview = cors();
  const appWithCors = (request, response) =>
    allowPreview(request, response, () => app(request, response));
  const { port } = await listen(appWithCors, readPort(process.env));
  console.log(`API listening on http://localhost:${port}`);
}

try {
  await start();
} catch (error) {
  console.error(`The API could not start: ${error.message}`);
  process.exit(1);
}
