import { createContext, useCallback, useContext, useEffect, useState } from "react";
import { shallowEqual } from "react-redux";
import { dateOf, startOfHour } from "../rules/time";
import { presentTime } from "../services/present";
import { useDevice } from "./DeviceContext";

const PresentContext = createContext(null);

/**
 * `{ today, thisHour, timeZone, uses24Hours }`, kept current while the app stays open. `thisHour`
 * is the present time less its minutes: waking days start on the hour, so queries are keyed by it.
 */
export const usePresent = () => useContext(PresentContext);

/** Gives a function that reads the present time to the second. */
export function useReadNow() {
  const device = useDevice();
  return useCallback(() => presentTime(device), [device]);
}

function readPresent(device) {
  const now = presentTime(device);
  return {
    today: dateOf(now),
    thisHour: startOfHour(now),
    timeZone: device.clock.timeZone(),
    uses24Hours: device.clock.uses24Hours(),
  };
}

export function PresentProvider({ children }) {
  const device = useDevice();
  const [present, setPresent] = useState(() => readPresent(device));

  useEffect(
    () =>
      device.clock.subscribe(() => {
        const latest = readPresent(device);
        setPresent((shown) => (shallowEqual(shown, latest) ? shown : latest));
      }),
    [device],
  );

  return <PresentContext value={present}>{children}</PresentContext>;
}
