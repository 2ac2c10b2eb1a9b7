import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

// A field that the phone has not worked out is absent, which does not mean offline.
const isOnline = (state) => state.isConnected !== false && state.isInternetReachable !== false;

export default {
  /** Calls back with whether the phone is online: once at the start, then on every network change. */
  subscribe(listener) {
    const report = (state) => listener(isOnline(state));
    const check = () => getNetworkStateAsync().then(report);
    check();
    const subscriptions = [
      addNetworkStateListener(report),
      // Android can report an app in the background as offline, and say nothing when it returns.
      AppState.addEventListener("change", (state) => state === "active" && check()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
