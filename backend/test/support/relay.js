import { once } from "node:events";
import { connect, createServer } from "node:net";

const POSTGRES_PORT = 5432;

/** Stands between the API and the service at `targetUrl`, so that a test can cause an outage. */
export async function startRelay(context, targetUrl) {
  const target = new URL(targetUrl);
  const sockets = new Set();

  function track(socket) {
    sockets.add(socket);
    // Resets are expected here, and "close" follows each one.
    return socket.on("error", () => {}).on("close", () => sockets.delete(socket));
  }

  function forward(socket) {
    const upstream = track(connect(target.port || POSTGRES_PORT, target.hostname));
    socket.pipe(upstream).pipe(socket);
  }

  let accept = forward;
  const server = createServer((socket) => accept(track(socket)));
  await once(server.listen(0, "127.0.0.1"), "listening");

  const relay = {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    /** Drops open and new connections, as a stopped service does. */
    cut() {
      accept = (socket) => socket.destroy();
      sockets.forEach(accept);
    },
    /** Leaves open and new connections unanswered. */
    hang() {
      accept = (socket) => socket.unpipe();
      sockets.forEach(accept);
    },
    restore() {
      accept = forward;
    },
  };
  context.after(() => {
    relay.cut();
    server.close();
  });
  return relay;
}
