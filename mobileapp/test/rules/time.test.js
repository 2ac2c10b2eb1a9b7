import { addDays, datesEnding, weekdayOf } from "../../src/rules/dates";
import { clockOf, dateOf, minutesBetween, offsetOf, timeAtOffset } from "../../src/rules/time";
import { editedTime, timeInZone, wallTimeInZone } from "../../src/rules/timeZone";

describe("a time", () => {
  test("gives the date and clock of the place where it was recorded", () => {
    const time = "2027-01-01T07:30:00+09:00";
    expect([dateOf(time), clockOf(time)]).toEqual(["2027-01-01", 450]);
  });

  test("22:00+01:00 to 01:30+00:00 lasts 270 minutes", () => {
    expect(minutesBetween("2026-10-24T22:00:00+01:00", "2026-10-25T01:30:00+00:00")).toBe(270);
  });

  test.each([
    [345, "2027-03-14T17:45:00+05:45"],
    [0, "2027-03-14T12:00:00+00:00"],
    [-210, "2027-03-14T08:30:00-03:30"],
  ])("carries an offset of %i minutes", (offset, time) => {
    expect(timeAtOffset(Date.parse("2027-03-14T12:00:00Z"), offset)).toBe(time);
    expect(offsetOf(time)).toBe(offset);
  });
});

describe("dates", () => {
  test("run over the end of a leap February", () => {
    expect(datesEnding("2028-03-01", 3)).toEqual(["2028-02-28", "2028-02-29", "2028-03-01"]);
  });

  test("are not moved by a clock change", () => {
    expect(addDays("2027-03-13", 2)).toBe("2027-03-15");
  });

  test("count Sunday as weekday 0", () => {
    expect(weekdayOf("2027-03-14")).toBe(0);
  });
});

describe("round New York's clock changes", () => {
  const zone = "America/New_York";

  test.each([
    ["2027-03-14T06:59:00Z", "2027-03-14T01:59:00-05:00"],
    ["2027-03-14T07:00:00Z", "2027-03-14T03:00:00-04:00"],
    ["2026-11-01T05:30:00Z", "2026-11-01T01:30:00-04:00"],
    ["2026-11-01T06:30:00Z", "2026-11-01T01:30:00-05:00"],
  ])("the instant %s is %s", (instant, time) => {
    expect(timeInZone(Date.parse(instant), zone)).toBe(time);
  });

  test.each([
    ["before the change", "2027-03-14T01:30:00", "-05:00"],
    ["that is skipped", "2027-03-14T02:30:00", "-05:00"],
    ["after the change", "2027-03-14T03:00:00", "-04:00"],
    ["that comes twice", "2026-11-01T01:30:00", "-04:00"],
  ])("a wall time %s keeps its clock time", (_, wallTime, offset) => {
    expect(wallTimeInZone(wallTime, zone)).toBe(wallTime + offset);
  });
});

describe("editing a time in London", () => {
  const edit = (original, wallTime) => editedTime(original, wallTime, "Europe/London");

  test("keeps the offset of a record from Tokyo", () => {
    expect(edit("2027-03-14T08:00:00+09:00", "2027-03-14T09:15:00")).toBe(
      "2027-03-14T09:15:00+09:00",
    );
  });

  test("follows the clock change for a record from London", () => {
    expect(edit("2027-03-27T08:00:00+00:00", "2027-03-28T08:00:00")).toBe(
      "2027-03-28T08:00:00+01:00",
    );
  });

  test("keeps the seconds when the minute is unchanged", () => {
    expect(edit("2027-03-14T08:00:42+00:00", "2027-03-14T08:00:00")).toBe(
      "2027-03-14T08:00:42+00:00",
    );
  });
});
