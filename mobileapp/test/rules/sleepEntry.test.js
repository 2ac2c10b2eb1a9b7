import { dateToAdd, entryOf, lastTimes, sessionOf, sleepProblem } from "../../src/rules/sleepEntry";
import { analyse } from "../support/chronotype";
import { night } from "../support/nights";
import { TODAY } from "../support/testDevice";

const LONDON = "Europe/London";
const NOON = `${TODAY}T12:00:00+00:00`;

describe("an entry", () => {
  test("puts a bedtime after the wake time on the day before", () => {
    const { start } = sessionOf({ date: TODAY, bedtime: 23 * 60, wake: 7 * 60 }, LONDON);
    expect(start).toBe("2027-03-17T23:00:00+00:00");
  });

  test("keeps a bedtime of 00:00 on the same day", () => {
    const { start } = sessionOf({ date: TODAY, bedtime: 0, wake: 7 * 60 }, LONDON);
    expect(start).toBe(`${TODAY}T00:00:00+00:00`);
  });

  test("gives each end its own offset on the night the clocks change", () => {
    expect(sessionOf({ date: "2027-03-28", bedtime: 23 * 60, wake: 7 * 60 }, LONDON)).toEqual({
      start: "2027-03-27T23:00:00+00:00",
      end: "2027-03-28T07:00:00+01:00",
    });
  });

  test.each([
    ["earlier on the clock", "2027-03-10T18:00:00+09:00", "2027-03-10T08:00:00-08:00"],
    ["on the date before", "2027-03-11T00:30:00+13:00", "2027-03-10T10:00:00-08:00"],
    ["two dates later", "2027-03-08T23:00:00-08:00", "2027-03-10T01:00:00+11:00"],
  ])("keeps a sleep across the date line that ends %s", (_, start, end) => {
    const flight = { start, end };
    expect(sessionOf(entryOf(flight), LONDON, flight)).toEqual(flight);
  });
});

describe("a new night", () => {
  const { days } = analyse([
    night("2027-03-14", "02:00", "10:00"),
    night("2027-03-16", "23:30", "06:30"),
  ]);

  test("takes the times of the last night of its kind", () => {
    expect(lastTimes(days, true)).toEqual({ bedtime: 120, wake: 600 });
  });

  test("is today's once the morning has come", () => {
    expect(dateToAdd(days, `${TODAY}T06:00:00+00:00`)).toBe(TODAY);
  });

  test("is yesterday's for someone still up at 01:00", () => {
    expect(dateToAdd(days, `${TODAY}T01:00:00+00:00`)).toBe("2027-03-17");
  });
});

describe("a manual session", () => {
  const saved = { ...night("2027-03-17", "23:00", "07:00"), id: "saved" };
  const problemOf = (session, others = [saved]) =>
    sleepProblem({ id: "new", ...session }, others, { now: NOON, uses24Hours: true });

  test("may not last over 24 hours", () => {
    const overClockChange = sessionOf({ date: "2026-10-25", bedtime: 510, wake: 480 }, LONDON);
    expect(problemOf(overClockChange)).toMatch(/24\sh\s30\smin of sleep.*24 hours at most/);
  });

  test("may not be empty", () => {
    expect(problemOf(night(TODAY, "07:00", "07:00"))).toMatch(/at the same time/);
  });

  test("may start as another ends", () => {
    expect(problemOf(night("2027-03-17", "07:00", "08:00"))).toBeNull();
  });

  test("may overlap its own stored times", () => {
    expect(problemOf(saved)).toBeNull();
  });

  test("may overlap a health session", () => {
    expect(
      problemOf(night("2027-03-17", "00:00", "06:00"), [{ ...saved, source: "health" }]),
    ).toBeNull();
  });
});
