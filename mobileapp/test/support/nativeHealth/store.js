// What lies in a phone's health store, for the two stand-ins beside this file to serve.
import { groupBy } from "../../../src/rules/groupBy";
import { sum } from "../../../src/rules/statistics";
import { instantOf } from "../../../src/rules/time";

/**
 * Lists by type of `{ id, start, end, value, timeZone }`, whose times have offsets. Sleep may have
 * `stages` of `{ start, end, stage }`, and steps a `writer`. `refused` lists types.
 */
export const nativeStore = {};

export function fillNativeStore(contents) {
  const empty = { heartRate: [], hrv: [], sleep: [], steps: [], weight: [], refused: [] };
  Object.assign(nativeStore, empty, contents);
}

function stepsBetween(record, start, end) {
  const [from, to] = [instantOf(record.start), instantOf(record.end)];
  return (record.value * (Math.min(to, end) - Math.max(from, start))) / (to - from);
}

/** Both stores spread a record over its slices of `length` ms, and take each from one writer. */
export function stepTotals(from, to, length) {
  return Array.from({ length: (to - from) / length }, (_, index) => {
    const start = from + index * length;
    const end = start + length;
    const records = nativeStore.steps.filter((record) => stepsBetween(record, start, end) > 0);
    const [preferred = []] = groupBy(records, (record) => record.writer).values();
    const total = sum(preferred.map((record) => stepsBetween(record, start, end)));
    return { start, end, total, record: preferred[0] };
  });
}
