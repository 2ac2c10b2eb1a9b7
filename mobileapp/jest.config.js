// Unless another is asked for, a zone far from the test phone's shows up any use of local time.
process.env.TZ ??= "America/New_York";

const SHIPPED_AS_SOURCE = "immer|react-redux|@reduxjs|lucide-react-native";
const SCRIPTS = "\\.[jt]sx?$";

function project(platform, folders) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [ignored, ...alsoIgnored] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/${folders}/**/*.test.js`],
    transform: { "\\.mjs$": preset.transform[SCRIPTS] },
    transformIgnorePatterns: [ignored.replace("(?!(", `(?!(${SHIPPED_AS_SOURCE}|`), ...alsoIgnored],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  };
}

module.exports = {
  // Rules, storage and services are the same on both phones, so they run once.
  projects: [project("ios", "*"), project("android", "{acceptance,screens,device}")],
  // The first test of a run also compiles the app.
  testTimeout: 120_000,
};
