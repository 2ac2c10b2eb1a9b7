import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { findChromium, openInBrowser } from "./support/browser.mjs";
import { startPreview } from "./support/preview.mjs";

let preview;

before(async () => {
  findChromium();
  preview = await startPreview();
});

after(() => preview?.stop());

async function openApp(context) {
  const app = await openInBrowser(preview);
  context.after(app.close);
  // At noon, last night is over whenever this runs.
  await app.page.clock.setSystemTime(new Date().setHours(12, 0));
  return app;
}

test("a newcomer's nights and photos give a chronotype and meals, which a reload keeps", async (context) => {
  const { page, find, tap, openTab, signIn, importSamplePhotos } = await openApp(context);
  await signIn("newcomer@example.com");
  for (const step of ["I understand", "Next", "Skip for now"]) await tap(step);

  await openTab("Clock");
  await tap("Add a night");
  for (let night = 1; night < 7; night += 1) {
    const date = await find("button", /^Date you woke/).getAttribute("aria-label");
    await tap("Save and add the night before");
    await find("button", date).waitFor({ state: "detached" });
  }
  await tap("Save");

  await openTab("Meals");
  await importSamplePhotos(["breakfast.jpg", "dinner.jpg"]);
  await tap("Save 2 meals");
  await page.getByText("2 meals added").waitFor();

  await page.reload();
  await openTab("Clock");
  assert.equal(await find("heading", /^(Morning|Intermediate|Evening)$/).textContent(), "Morning");
  await openTab("Meals");
  assert.equal(await find("button", /^Dinner/).textContent(), "Dinner20:14");
});

test("the demo account opens with a score and a chronotype", async (context) => {
  const { page, openTab, signIn } = await openApp(context);
  await signIn(await preview.printed(/Demo account +([^\s,]+)/));

  assert.match(
    await page
      .getByLabel(/^Alignment score/)
      .first()
      .textContent(),
    /^\d+/,
  );
  await openTab("Clock");
  assert.equal(await page.getByText(/^\d+ nights$/).textContent(), "27 nights");
});

test("Ctrl-C stops both the API and Expo", async () => {
  const another = await startPreview();
  await another.stop();
  await assert.rejects(fetch(another.apiUrl));
  await assert.rejects(fetch(`${another.url}/status`));
});
