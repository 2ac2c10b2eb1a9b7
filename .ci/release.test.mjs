// What would go to the app stores. It reads the export that .ci/run has just made.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { describe, test } from "node:test";
import releaseConfig from "../mobileapp/app.config.js";

const APP = new URL("../mobileapp/", import.meta.url);
const LARGEST_BYTECODE = 5_500_000;

const exported = (file) => new URL(`dist/${file}`, APP);
const readJson = (file) => JSON.parse(readFileSync(exported(file), "utf8"));

function nativeConfig() {
  const json = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: APP,
  });
  return JSON.parse(json)._internal.modResults;
}

for (const platform of ["ios", "android"]) {
  describe(`the ${platform} bundle`, () => {
    const bundleIn = (folder) =>
      folder + readJson(`${folder}metadata.json`).fileMetadata[platform].bundle;

    test("holds the app, and nothing from dev/, test/ or the backend", () => {
      const own = readJson(`${bundleIn("mapped/")}.map`).sources.filter(
        (file) => !file.includes("node_modules"),
      );
      assert.ok(own.includes("/mobileapp/src/App.js"));
      assert.deepEqual(
        own.filter((file) => /\/(dev|test|backend)\//.test(file)),
        [],
      );
    });

    test("is at most 5.5 MB of bytecode", () => {
      const bundle = bundleIn("./");
      const { size } = statSync(exported(bundle));
      assert.match(bundle, /\.hbc$/);
      assert.ok(size <= LARGEST_BYTECODE, `${size} bytes`);
    });
  });
}

describe("the app's config", () => {
  const { ios, android } = nativeConfig();

  test("asks Android for the network, vibration and five health types to read", () => {
    const asked = android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    assert.deepEqual(asked.sort(), [
      "INTERNET",
      "VIBRATE",
      "health.READ_HEART_RATE",
      "health.READ_HEART_RATE_VARIABILITY",
      "health.READ_SLEEP",
      "health.READ_STEPS",
      "health.READ_WEIGHT",
    ]);
  });

  test("explains health and photos to iOS, and nothing else of its own", () => {
    const explained = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
    assert.deepEqual(explained.sort(), [
      "NSHealthShareUsageDescription",
      "NSHealthUpdateUsageDescription",
      // The development client adds this one, and strips it from release builds.
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("claims HealthKit on iOS, and neither push nor background work", () => {
    assert.deepEqual(Object.keys(ios.entitlements), ["com.apple.developer.healthkit"]);
    assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
  });

  test("refuses an API address that is not https", () => {
    process.env.DAYKEEL_API_URL = "http://api.example.com";
    assert.throws(releaseConfig, /needs DAYKEEL_API_URL/);
  });
});
