import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// A field that the phone has not worked out is absent, which does not mean offline.
const isOnline = (state) => state.isConnected !== false && state.isInternetReachable !== false;

export default {
  /** Calls back with whether the phone is online: once at the start, then on every network change. */
  subscribe(listener) {
    const report = (state) => listener(isOnline(state));
    getNetworkStateAsync().then(report);
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  },
};
