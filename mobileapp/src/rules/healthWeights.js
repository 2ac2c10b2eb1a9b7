import { offsetsIn, timeOfRecord } from "./healthOffsets";

export function weightsFromHealth(records, { stored, timeZone }) {
  const fallback = offsetsIn(timeZone);
  return records.map(({ externalId, kg, at, ...own }) => {
    const storedTime = stored.find((entry) => entry.externalId === externalId)?.at;
    return { id: externalId, externalId, kg, at: timeOfRecord(at, { own, storedTime, fallback }) };
  });
}
