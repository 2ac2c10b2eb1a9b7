import { once } from "node:events";
import { createServer } from "node:http";

/** Serves HTTP on a free loopback port until the test ends, and gives its address. */
export async function serveHttp(context, handler) {
  const server = createServer(handler);
  await once(server.listen(0, "127.0.0.1"), "listening");
  context.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
