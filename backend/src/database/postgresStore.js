import { Pool } from "pg";
import { OutageError } from "../errors.js";
import { createAccountStore } from "../modules/account/account.store.js";
import { createAuthStore } from "../modules/auth/auth.store.js";
import { createCoachStore } from "../modules/coach/coach.store.js";
import { SECOND_MS } from "../time.js";

// The phone gives up on a sign-in after 10 seconds.
const TIMEOUT_MS = 8 * SECOND_MS;

// PostgreSQL's own errors, which may quote a row, all have a code. The driver's are fixed text.
const reasonFor = (error) => `database: ${error.code ?? error.message}`;

export function createPostgresStore({ databaseUrl, logger, timeoutMs = TIMEOUT_MS }) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
  });
  // Without a listener, a restart of PostgreSQL would end this process.
  pool.on("error", (error) => {
    logger.error({ reason: reasonFor(error) }, "An idle database connection was lost");
  });

  async function query(text, values) {
    try {
      return await pool.query(text, values);
    } catch (error) {
      throw new OutageError(
        503,
        "The service is unavailable. Try again shortly.",
        reasonFor(error),
      );
    }
  }

  return {
    auth: createAuthStore(query),
    account: createAccountStore(query),
    coach: createCoachStore(query),
    ping: () => query("SELECT 1"),
    close: () => pool.end(),
  };
}
