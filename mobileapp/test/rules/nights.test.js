import { joinSleep, sleepOnDates } from "../../src/rules/nights";
import { textToClock } from "../../src/rules/time";
import { night } from "../support/nights";

const DATE = "2027-03-14";
const recorded = (...times) => ({ ...night(DATE, ...times), source: "health" });
const dayOf = (sessions, date = DATE) => sleepOnDates(sessions, [date])[0];

describe("joining a health store's pieces", () => {
  test("bridges a break of 60 minutes", () => {
    const pieces = [recorded("04:00", "07:00"), recorded("23:00", "03:00")];
    expect(joinSleep(pieces)).toEqual([recorded("23:00", "07:00")]);
  });

  test("does not bridge a break of 61 minutes", () => {
    expect(joinSleep([recorded("23:00", "03:00"), recorded("04:01", "07:00")])).toHaveLength(2);
  });

  test("is not cut short by a piece inside another", () => {
    const pieces = [recorded("23:00", "07:00"), recorded("01:00", "02:00")];
    expect(joinSleep(pieces)).toEqual([recorded("23:00", "07:00")]);
  });

  test("keeps the first piece's id", () => {
    const pieces = [
      { ...recorded("03:00", "07:00"), externalId: "second" },
      { ...recorded("23:00", "03:00"), externalId: "first" },
    ];
    expect(joinSleep(pieces)[0].externalId).toBe("first");
  });
});

describe("a date's night", () => {
  test("can start at exactly 00:00", () => {
    expect(dayOf([night(DATE, "00:00", "08:00")]).night).toMatchObject({
      minutes: 480,
      midSleep: 240,
    });
  });

  test("is not stretched by a nap", () => {
    const day = dayOf([night(DATE, "14:00", "15:30"), night(DATE, "23:00", "07:00")]);
    expect(day).toMatchObject({ night: { minutes: 480, midSleep: 180 }, naps: [{ minutes: 90 }] });
  });

  test("is not a lone sleep of under 3 hours", () => {
    expect(dayOf([night(DATE, "13:00", "15:59")]).night).toBeNull();
  });

  test("can be 3 hours of sleep by day", () => {
    expect(dayOf([night(DATE, "13:00", "16:00")]).night.midSleep).toBe(textToClock("14:30"));
  });

  test("has its mid-sleep half the true length after its start when the clocks change", () => {
    const session = { start: "2026-10-24T22:00:00+01:00", end: "2026-10-25T01:30:00+00:00" };
    expect(dayOf([session], "2026-10-25").night).toMatchObject({ minutes: 270, midSleep: 15 });
  });

  test("is the manual session where it overlaps a longer recorded one", () => {
    const day = dayOf([recorded("21:00", "09:00"), night(DATE, "00:00", "06:00")]);
    expect(day).toMatchObject({ night: { source: "manual" }, naps: [] });
  });

  test("stays the recorded one where a manual session only touches it", () => {
    const day = dayOf([recorded("23:00", "07:00"), night(DATE, "07:00", "08:00")]);
    expect(day.night.source).toBe("health");
  });
});
