import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { MINUTE_MS } from "../rules/time";

export default {
  now: () => Date.now(),
  timeZone: () => getCalendars()[0].timeZone,
  uses24Hours: () => getCalendars()[0].uses24hourClock,

  /** Calls back on each new minute in the foreground, and when the app returns to it. */
  subscribe(listener) {
    let timer;
    const notifyIfActive = () => AppState.currentState === "active" && listener();
    function waitForNextMinute() {
      timer = setTimeout(
        () => {
          waitForNextMinute();
          notifyIfActive();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }

    waitForNextMinute();
    const appState = AppState.addEventListener("change", notifyIfActive);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  },
};
