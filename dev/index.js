import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import App from "../mobileapp/src/App";
import createDevice from "../mobileapp/src/device";
import { browserParts } from "./browser";
import { fillDemoAccountOnSignIn } from "./demo";
import { createFakeHealth } from "./health/fakeHealth";

const isBrowser = Platform.OS === "web";
const usesFakeHealth = isBrowser || process.env.EXPO_PUBLIC_FAKE_HEALTH === "1";

// The API runs on the machine that serves this bundle.
const host = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(":")[0];
const phone = createDevice(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`);

const device = {
  ...phone,
  ...(isBrowser && browserParts(phone)),
  ...(usesFakeHealth && { health: createFakeHealth(phone.clock) }),
};
fillDemoAccountOnSignIn(device);

registerRootComponent(() => <App device={device} />);
