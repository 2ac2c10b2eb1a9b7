import AsyncStorage from "@react-native-async-storage/async-storage";
import { create as createAxios } from "axios";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { selectionAsync } from "expo-haptics";
import { openSettings, openURL } from "expo-linking";
import { hide as hideSplash } from "expo-splash-screen";
import clock from "./clock";
import databases from "./databases";
import health from "./health";
import network from "./network";
import photos from "./photos";
import reminders from "./reminders";
import secrets from "./secrets";
import sharing from "./sharing";
import timePicker from "./timePicker";

/** Everything that the app needs from the phone. Tests and the preview hand in parts of their own. */
export default function createDevice(apiUrl) {
  const { version, extra } = Constants.expoConfig;
  return {
    about: { version, supportEmail: extra.supportEmail },
    clock,
    databases,
    haptics: { tick: selectionAsync },
    health,
    hideSplash,
    http: createAxios({ baseURL: apiUrl }),
    keyValues: AsyncStorage,
    links: { open: openURL, openSettings },
    network,
    newId: randomUUID,
    photos,
    reminders,
    reportError: (error) => console.error(error),
    secrets,
    sharing,
    timePicker,
  };
}
