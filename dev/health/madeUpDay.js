// One date in the life of a made-up freelancer with a watch, who sleeps in at the weekend.
import { weekdayOf } from "../../mobileapp/src/rules/dates";
import { DAY_MS, MINUTE_MS, instantOf } from "../../mobileapp/src/rules/time";
import { wallTimeInZone } from "../../mobileapp/src/rules/timeZone";

const STEPS_BY_HOUR_AWAKE = [
  320, 900, 260, 180, 540, 1300, 380, 220, 260, 700, 1700, 620, 340, 160,
];

/** A number from −1 to 1 that is always the same for one date and one `draw`. */
export function wobble(date, draw) {
  const scrambled = Math.abs(Math.sin((Date.parse(date) / DAY_MS) * 12.99 + draw)) * 43758;
  return 2 * (scrambled % 1) - 1;
}

export function madeUpDay(date, timeZone) {
  const midnight = instantOf(wallTimeInZone(`${date}T00:00:00`, timeZone));
  const atHour = (hour) => midnight + Math.round(hour * 60) * MINUTE_MS;
  const isWeekend = [0, 6].includes(weekdayOf(date));
  const bedtime = (isWeekend ? 1 : -0.4) + 0.6 * wobble(date, 1);
  const wake = (isWeekend ? 9.2 : 7) + 0.4 * wobble(date, 2);

  function heartSamples(name, hoursApart, { asleep, awake }) {
    return Array.from({ length: 24 / hoursApart }, (_, index) => {
      const hour = index * hoursApart;
      const usual = hour >= bedtime && hour <= wake ? asleep : awake;
      const value = Math.round(usual + 4 * wobble(date, 100 + index));
      return { externalId: `${name}-${date}-${index}`, at: atHour(hour), value };
    });
  }

  const weight = {
    externalId: `weight-${date}`,
    at: atHour(wake + 0.2),
    kg: 72.5 + 0.6 * wobble(date, 5),
  };

  return {
    sleep: [{ externalId: `sleep-${date}`, start: atHour(bedtime), end: atHour(wake) }],
    heartRate: heartSamples("heart", 0.25, { asleep: 55 + 3 * wobble(date, 3), awake: 74 }),
    hrv: heartSamples("hrv", 2, { asleep: (isWeekend ? 46 : 51) + 4 * wobble(date, 4), awake: 34 }),
    steps: STEPS_BY_HOUR_AWAKE.map((usual, index) => ({
      at: atHour(Math.round(wake) + index),
      count: Math.round(usual * (1 + 0.7 * wobble(date, 10 + index))),
    })),
    weight: [1, 4].includes(weekdayOf(date)) ? [weight] : [],
  };
}
