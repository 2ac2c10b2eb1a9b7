// `npm run dev`: the API in this process, and Expo beside it for a phone or a browser.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { readPort } from "../backend/src/config/settings.js";
import { drawSamplePhotos } from "./photos/samplePhotos.mjs";

const expoPort = process.env.EXPO_PORT ?? "8081";

await import("./server/index.mjs");

console.log(`
Daykeel
  In a browser    http://localhost:${expoPort}
  On a phone      open the development build and scan Expo's QR code
  Sign in         with any email; the code appears right here
  Demo account    demo@daykeel.test, with every screen filled
  Sample photos   ${await drawSamplePhotos()}
  Stop            Ctrl-C
`);

const expoCommand = createRequire(import.meta.url).resolve("expo/bin/cli");
const expo = spawn(process.execPath, [expoCommand, "start", "--dev-client", "--port", expoPort], {
  cwd: import.meta.dirname,
  env: { ...process.env, EXPO_PUBLIC_API_PORT: readPort(process.env) },
  stdio: "inherit",
});

expo.on("exit", (code) => process.exit(code ?? 0));
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill(signal));
