import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { preventAutoHideAsync } from "expo-splash-screen";
import App from "./src/App";
import createDevice from "./src/device";

preventAutoHideAsync();

const device = createDevice(Constants.expoConfig.extra.apiUrl);

registerRootComponent(() => <App device={device} />);
