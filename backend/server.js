import "dotenv/config";
import { once } from "node:events";
import { pino } from "pino";
import { createApp } from "./src/app.js";
import { readSettings } from "./src/config/settings.js";
import { keepClearingExpiredRows } from "./src/database/clearExpiredRows.js";
import { migrate } from "./src/database/migrate.js";
import { createPostgresStore } from "./src/database/postgresStore.js";
import { listen } from "./src/listen.js";
import { createSmtpMailer } from "./src/modules/auth/auth.mailer.js";
import { createChatModel } from "./src/modules/coach/coach.model.js";

const logger = pino();

async function serve(settings) {
  const applied = await migrate(settings.databaseUrl);
  logger.info({ applied }, "The schema is up to date");
  if (!settings.model) logger.warn("COACH_MODEL_URL is not set, so the coach answers 503");

  const store = createPostgresStore({ databaseUrl: settings.databaseUrl, logger });
  const stopClearing = await keepClearingExpiredRows({ store, logger });
  const app = createApp({
    store,
    mailer: createSmtpMailer({ smtpUrl: settings.smtpUrl, from: settings.mailFrom }),
    model: settings.model && createChatModel(settings.model),
    logger,
    codeSecret: settings.codeSecret,
    trustProxy: settings.trustProxy,
  });
  const stopSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  const { port, drain } = await listen(app, settings.port);
  logger.info({ port }, "Listening");

  await stopSignal;
  logger.info("Finishing open requests");
  stopClearing();
  await drain();
  await store.close();
}

try {
  await serve(readSettings(process.env));
} catch (error) {
  logger.fatal(`The server cannot run: ${error.message}`);
  process.exit(1);
}
