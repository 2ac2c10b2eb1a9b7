import { openURL } from "expo-linking";
import {
  SdkAvailabilityStatus,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
} from "react-native-health-connect";
import {
  readHeartRate,
  readHrv,
  readSleepPieces,
  readStepQuarters,
  readWeight,
} from "./healthConnectRecords";

const RECORD_TYPES = ["HeartRate", "HeartRateVariabilityRmssd", "SleepSession", "Steps", "Weight"];
const PLAY_STORE_PAGE =
  "https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata";

async function availability() {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return "ready";
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? "absent" : "needsInstall";
}

async function readableTypes() {
  await initialize();
  return (await getGrantedPermissions()).map((permission) => permission.recordType);
}

const checkPermission = async () => ((await readableTypes()).length > 0 ? "granted" : "denied");

/** The user can refuse or revoke each type by itself, and reading such a type would fail. */
const ifGranted = (recordType, read) => async (range) =>
  (await readableTypes()).includes(recordType) ? read(range) : [];

export default {
  name: "Health Connect",
  hrvMeasure: "RMSSD",
  whereToAllow: "In Health Connect, tap App permissions, then Daykeel.",

  availability,
  install: () => openURL(PLAY_STORE_PAGE),
  checkPermission,
  async askPermission() {
    await initialize();
    await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: "read", recordType })));
    return checkPermission();
  },
  openSettings: async () => openHealthConnectSettings(),

  read: {
    heartRate: ifGranted("HeartRate", readHeartRate),
    hrv: ifGranted("HeartRateVariabilityRmssd", readHrv),
    sleep: ifGranted("SleepSession", readSleepPieces),
    steps: ifGranted("Steps", readStepQuarters),
    weight: ifGranted("Weight", readWeight),
  },
};
