// What every build of the app shares. app.config.js adds the release's addresses.
const mark = require("./assets/mark.json");
const { version } = require("./package.json");

const APP_ID = "app.daykeel";
const HEALTH_TYPES = ["HEART_RATE", "HEART_RATE_VARIABILITY", "STEPS", "SLEEP", "WEIGHT"];

module.exports = {
  name: "Daykeel",
  slug: "daykeel",
  scheme: "daykeel",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  // Images are named by their full path so that the project in dev/ finds them too.
  icon: require.resolve("./assets/icon.png"),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: require.resolve("./assets/adaptive-icon.png"),
      monochromeImage: require.resolve("./assets/monochrome-icon.png"),
      backgroundColor: mark.ground,
    },
    allowBackup: false,
    permissions: HEALTH_TYPES.map((type) => `android.permission.health.READ_${type}`),
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    // Expo applies the first plugin last.
    require.resolve("./plugins/withoutPush"),
    require.resolve("./plugins/withoutBackup"),
    ["expo-build-properties", { android: { minSdkVersion: 26 } }],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Daykeel reads when your meal photos were taken. The photos stay on your phone.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    // The app is in English, and mirroring would turn the labels of its charts round.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-notifications",
      { icon: require.resolve("./assets/notification-icon.png"), color: mark.ground },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: require.resolve("./assets/splash-icon.png"),
        imageWidth: 160,
        backgroundColor: mark.ground,
      },
    ],
    [
      "@kingstinct/react-native-healthkit",
      {
        NSHealthShareUsageDescription:
          "Daykeel reads your sleep, steps, heart rate, heart rate variability and weight to show your body clock.",
        // The App Store refuses an upload without this text, even from an app that only reads.
        NSHealthUpdateUsageDescription: "Daykeel only reads health data and never writes any.",
        background: false,
      },
    ],
    "react-native-health-connect",
  ],
};
