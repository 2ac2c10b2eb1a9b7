// What lies in a phone's health store, for the two stand-ins beside this file to serve.
import { groupBy } from "../../../src/rules/groupBy";
import { sum } from "../../../src/rules/statistics";
import { HOUR_MS, instantOf } from "../../../src/rules/time";

/**
 * Lists by type of `{ id, start, end, value, timeZone }`, whose times have offsets. Sleep may have
 * `stages` of `{ start, end, stage }`, and steps a `writer`. `refused` lists types.
 */
export const nativeStore = {};

export function fillNativeStore(contents) {
  const empty = { heartRate: [], hrv: [], sleep: [], steps: [], weight: [], refused: [] };
  Object.assign(nativeStore, empty, contents);
}

function stepsInHour({ start, end, value }, hour) {
  const [from, to] = [instantOf(start), instantOf(end)];
  return (value * (Math.min(to, hour + HOUR_MS) - Math.max(from, hour))) / (to - from);
}

/** Both stores spread a record over its hours, and take each hour from one writer only. */
export function hourlyStepTotals(from, to) {
  return Array.from({ length: (to - from) / HOUR_MS }, (_, index) => {
    const hour = from + index * HOUR_MS;
    const records = nativeStore.steps.filter((record) => stepsInHour(record, hour) > 0);
    const [preferred = []] = groupBy(records, (record) => record.writer).values();
    const total = sum(preferred.map((record) => stepsInHour(record, hour)));
    return { hour, total, record: preferred[0] };
  });
}
