// Redraws the README's picture from the demo account: `node dev/takeScreenshots.mjs`.
import path from "node:path";
import sharp from "sharp";
import { openInBrowser } from "./test/support/browser.mjs";
import { startPreview } from "./test/support/preview.mjs";

const preview = await startPreview();
const app = await openInBrowser(preview, { deviceScaleFactor: 1.5 });
const shots = [];

async function shoot(awaitedText, colorScheme) {
  await app.page.emulateMedia({ colorScheme });
  await app.page.getByText(awaitedText).first().waitFor();
  // Pictures fade in after the text.
  await app.page.waitForTimeout(1000);
  shots.push(await app.page.screenshot());
}

try {
  await app.signIn("demo@daykeel.test");
  await shoot("Last 14 days", "light");
  await app.openTab("Clock");
  await shoot("Your chronotype", "light");
  await app
    .find("heading", "Your nights")
    .evaluate((title) => title.scrollIntoView({ block: "center" }));
  await shoot("Your nights", "dark");
  await app.openTab("Meals");
  await app.importSamplePhotos([
    "no-time.jpg",
    "midnight-snack.jpg",
    "late-breakfast.jpg",
    "dinner.jpg",
  ]);
  await shoot("Needs you", "light");
} finally {
  await app.close();
  await preview.stop();
}

await sharp(shots, { join: { across: shots.length, shim: 24, background: "#DDD8E0" } })
  .png({ palette: true })
  .toFile(path.join(import.meta.dirname, "../docs/screens.png"));
