import { syncRange } from "../../src/rules/syncRange";
import { timeInZone } from "../../src/rules/timeZone";

const timeZone = "Asia/Tokyo";
const noonOn = (date) => `2027-${date}T12:00:00+09:00`;
const midnightOn = (date) => `2027-${date}T00:00:00+09:00`;

function rangeOf(lastSyncAt, newestStored) {
  const { from, to } = syncRange({ now: noonOn("03-18"), lastSyncAt, newestStored, timeZone });
  return { from: timeInZone(from, timeZone), to: timeInZone(to, timeZone) };
}

test("a first sync reads 30 days, from a midnight to the coming one", () => {
  expect(rangeOf(null, null)).toEqual({ from: midnightOn("02-16"), to: midnightOn("03-19") });
});

test("a later sync starts 48 hours before the last", () => {
  expect(rangeOf(noonOn("03-17"), noonOn("03-17")).from).toBe(midnightOn("03-15"));
});

test("it reaches back to the newest stored record", () => {
  expect(rangeOf(noonOn("03-17"), noonOn("03-05")).from).toBe(midnightOn("03-05"));
});

test("it reaches back 30 days at most for a stored record", () => {
  expect(rangeOf(noonOn("03-17"), noonOn("01-05")).from).toBe(midnightOn("02-16"));
});

test("after months away it reads all the time since the last sync", () => {
  expect(rangeOf(noonOn("01-05"), noonOn("01-05")).from).toBe(midnightOn("01-03"));
});

test("with the phone's date set back, it starts 48 hours before that date", () => {
  expect(rangeOf(noonOn("04-10"), noonOn("04-10")).from).toBe(midnightOn("03-16"));
});
