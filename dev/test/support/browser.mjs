import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];
// The first page load waits while the app is bundled.
const BUNDLING_MS = 600_000;

export function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  const found = (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : onPath).find(existsSync);
  if (found) return found;
  throw new Error("The browser test needs Chromium. Put it on PATH, or set CHROMIUM_PATH to it.");
}

/** Opens the preview in a phone-sized Chromium window, with what a user can do there. */
export async function openInBrowser(preview, pageOptions) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    reducedMotion: "reduce",
    ...pageOptions,
  });
  const find = (role, name) => page.getByRole(role, { name, exact: true });
  const tap = (name) => find("button", name).click();

  return {
    page,
    find,
    tap,
    openTab: (name) => find("tab", name).click(),
    close: () => browser.close(),

    async signIn(email) {
      await page.goto(preview.url, { timeout: BUNDLING_MS });
      await find("textbox", "Email").fill(email);
      await tap("Sign in");
      await find("textbox", "Code").waitFor();
      await find("textbox", "Code").fill(
        await preview.printed(new RegExp(`code for ${email}: (\\d{6})`)),
      );
    },

    async importSamplePhotos(names) {
      const folder = await preview.printed(/Sample photos +(.+)/);
      const chooser = page.waitForEvent("filechooser");
      await tap("Import photos");
      await (await chooser).setFiles(names.map((name) => path.join(folder, name)));
    },
  };
}
