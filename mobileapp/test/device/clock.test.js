import { AppState } from "react-native";
import clock from "../../src/device/clock";

let listener;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-03-18T23:59:45Z") });
  AppState.currentState = "active";
  listener = jest.fn();
  unsubscribe = clock.subscribe(listener);
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test("the clock calls back as each new minute starts", () => {
  jest.advanceTimersByTime(15_000 + 60_000);
  expect(listener).toHaveBeenCalledTimes(2);
});

test("the clock is silent in the background", () => {
  AppState.currentState = "background";
  jest.advanceTimersByTime(60_000);
  expect(listener).not.toHaveBeenCalled();
});

test("the clock calls back when the app returns to the foreground", () => {
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange("active");
  expect(listener).toHaveBeenCalledTimes(1);
});
