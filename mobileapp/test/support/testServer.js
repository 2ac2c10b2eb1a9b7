import { once } from "node:events";
import { createServer } from "node:http";
import { createApp } from "../../../backend/src/app";
import { createFakeModel } from "../../../backend/test/fakeModel";
import { createMemoryStore } from "../../../dev/server/memoryStore.mjs";
import { afterwards } from "./cleanUp";

/** The real API on a local port, with its store in memory and its clock the phone's. */
export async function startTestServer(clock) {
  const codes = new Map();
  const server = {
    /** Set it to false, and connections are dropped as they are with no network. */
    isReachable: true,
    store: createMemoryStore(),
    model: createFakeModel(),
    lastCodeFor: (email) => codes.get(email),
  };
  const api = createApp({
    store: server.store,
    model: server.model,
    mailer: { sendCode: async (email, code) => codes.set(email, code) },
    logger: { info() {}, warn() {}, error() {} },
    codeSecret: "a secret for tests",
    now: () => new Date(clock.now()),
  });

  const listener = createServer((request, response) =>
    server.isReachable ? api(request, response) : request.destroy(),
  );
  await once(listener.listen(0, "127.0.0.1"), "listening");
  afterwards(() => {
    listener.close();
    listener.closeAllConnections();
  });
  server.url = `http://127.0.0.1:${listener.address().port}`;
  return server;
}
