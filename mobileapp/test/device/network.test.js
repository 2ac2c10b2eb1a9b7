import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";
import network from "../../src/device/network";

jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(async () => ({})),
  addNetworkStateListener: jest.fn(),
}));

test.each([
  ["in airplane mode is offline", { isConnected: false, isInternetReachable: false }, false],
  [
    "on Wi-Fi with no internet is offline",
    { isConnected: true, isInternetReachable: false },
    false,
  ],
  ["that reaches the internet is online", { isConnected: true, isInternetReachable: true }, true],
  ["that does not know counts as online", {}, true],
])("a phone %s", async (_, state, isOnline) => {
  getNetworkStateAsync.mockResolvedValueOnce(state);
  expect(await new Promise((resolve) => network.subscribe(resolve))).toBe(isOnline);
});

test("a change of network reaches the listener", () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emit] = addNetworkStateListener.mock.lastCall;
  emit({ isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
});

test("the network is checked again when the app returns to the foreground", async () => {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  network.subscribe(listener);
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  await onAppStateChange("active");
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
