import { HALF_DAY_MS, QUARTER_HOUR_MS } from "../../rules/healthSteps";

/**
 * A store's totals spread a long step record evenly, so only the raw `records` show that there was
 * one. Gives each quarter of an hour the record of over half a day that it lies under, if any.
 */
export function withLongRecords(quarters, records) {
  const longRecords = records.filter(({ start, end }) => end - start > HALF_DAY_MS);
  const recordOver = ({ at }) =>
    longRecords.find(({ start, end }) => start < at + QUARTER_HOUR_MS && at < end);
  return quarters.map((quarter) => ({ ...quarter, longRecord: recordOver(quarter) }));
}
