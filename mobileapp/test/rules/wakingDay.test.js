import { dayStartOn, minutesIntoDay, wakingDateOf, wakingToday } from "../../src/rules/wakingDay";
import { nightsEnding } from "../support/nights";

const startAfter = (count, weekday) =>
  dayStartOn(nightsEnding("2027-03-17", count, { weekday }), "2027-03-18");

test("the day starts at 04:00 until there are three nights", () => {
  expect(startAfter(2, ["04:00", "12:00"])).toBe(4 * 60);
});

test("the day starts at the whole hour nearest the usual mid-sleep", () => {
  expect(startAfter(3, ["03:40", "11:40"])).toBe(8 * 60);
});

test("a start from 18:00 on falls on the evening before its date", () => {
  const dayStart = startAfter(3, ["19:00", "03:00"]);
  expect(wakingDateOf("2027-03-14T23:30:00+00:00", dayStart)).toBe("2027-03-15");
});

test("a snack at 00:15 comes late in the day before", () => {
  const snack = "2027-03-15T00:15:00+00:00";
  expect([wakingDateOf(snack, 240), minutesIntoDay(snack, 240)]).toEqual(["2027-03-14", 1215]);
});

test("yesterday's date is today until the day has started", () => {
  expect(wakingToday("2027-03-18T03:59:00+00:00", 240)).toBe("2027-03-17");
  expect(wakingToday("2027-03-18T04:00:00+00:00", 240)).toBe("2027-03-18");
});
