import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { createLog } from "./log.js";

const ENTRY = fileURLToPath(new URL("../../server.js", import.meta.url));

/** Runs the production entry point in a process of its own. */
export function spawnServer(context, variables) {
  const child = spawn(process.execPath, [ENTRY], {
    // A folder without a .env file, so that a developer's own settings stay out.
    cwd: new URL(".", import.meta.url),
    env: {
      TZ: process.env.TZ,
      PORT: "0",
      MAIL_FROM: "Daykeel <hi@example.com>",
      CODE_SECRET: "a secret for tests, which is long enough",
      ...variables,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  context.after(() => child.kill("SIGKILL"));

  const log = createLog();
  createInterface({ input: child.stdout }).on("line", log.write);
  const exitCode = once(child, "close").then(([code]) => code);
  return { log, exitCode, terminate: () => child.kill("SIGTERM") };
}

/** As spawnServer, once the server is listening at `url`. */
export async function startServer(context, variables) {
  const server = spawnServer(context, variables);
  const listening = await Promise.race([server.log.waitFor(/^Listening/), server.exitCode]);
  if (!listening?.port) throw new Error(`The server did not start: ${server.log.text()}`);
  return { ...server, url: `http://127.0.0.1:${listening.port}` };
}
