import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import path from "node:path";

async function freePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0));
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

/** Runs what `npm run dev` runs, on free ports and with the in-memory store and sample coach. */
export async function startPreview() {
  const [apiPort, expoPort] = await freePorts(2);
  const child = spawn(process.execPath, [path.join(import.meta.dirname, "../../start.mjs")], {
    env: {
      ...process.env,
      PORT: apiPort,
      EXPO_PORT: expoPort,
      DATABASE_URL: undefined,
      COACH_MODEL_URL: undefined,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  });
  const exit = once(child, "exit");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));

  /** Waits until the terminal shows `pattern`, and gives its first group. */
  async function printed(pattern) {
    while (!pattern.test(output)) {
      await Promise.race([once(child.stdout, "data"), exit]);
      const hasStopped = child.exitCode !== null || child.signalCode !== null;
      if (hasStopped) throw new Error(`The preview stopped:\n${output}`);
    }
    return pattern.exec(output)[1];
  }

  await printed(/Waiting on/);
  return {
    url: await printed(/In a browser +(\S+)/),
    apiUrl: await printed(/API listening on (\S+)/),
    printed,
    async stop() {
      child.kill("SIGINT");
      await exit;
    },
  };
}
