import { datesEnding } from "../../mobileapp/src/rules/dates";
import { dateOf } from "../../mobileapp/src/rules/time";
import { presentTime } from "../../mobileapp/src/services/present";
import { madeUpDay } from "./madeUpDay";

const SIX_WEEKS = 42;

/** A HealthSource that always says yes, and holds six weeks that end at the present moment. */
export function createFakeHealth(clock) {
  const serve = (type) => async (range) =>
    datesEnding(dateOf(presentTime({ clock })), SIX_WEEKS)
      .flatMap((date) => madeUpDay(date, clock.timeZone())[type])
      .filter(({ at, end = at }) => end >= range.from && end <= clock.now());

  return {
    name: "Sample Health",
    hrvMeasure: "SDNN",
    whereToAllow: "Sample data has no switches.",
    availability: async () => "ready",
    checkPermission: async () => "granted",
    askPermission: async () => "granted",
    async openSettings() {},
    read: {
      heartRate: serve("heartRate"),
      hrv: serve("hrv"),
      sleep: serve("sleep"),
      steps: serve("steps"),
      weight: serve("weight"),
    },
  };
}
