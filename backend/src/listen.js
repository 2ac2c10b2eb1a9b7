import { once } from "node:events";
import { createServer } from "node:http";
import { SECOND_MS } from "./time.js";

// Above the 60 seconds for which proxies commonly reuse a connection, or they meet a closed one.
const KEEP_ALIVE_MS = 65 * SECOND_MS;
// The longest that a phone waits for any answer.
const DRAIN_MS = 70 * SECOND_MS;
const IDLE_CHECK_MS = 100;

/** Serves the app. `drain` refuses new connections and resolves when open requests have ended. */
export async function listen(app, port) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  await once(server.listen(port), "listening");

  async function drain() {
    // close() ends only the connections that are idle now, not those that finish a request later.
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await once(server.close(), "close");
    clearInterval(idleCheck);
    clearTimeout(deadline);
  }

  return { port: server.address().port, drain };
}
