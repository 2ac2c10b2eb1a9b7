import { amongUsAdults, chronotypeOf, labelsNear } from "../../src/rules/chronotypeLabels";
import { datesEnding } from "../../src/rules/dates";
import { formatClock } from "../../src/rules/format";
import { textToClock } from "../../src/rules/time";
import { analyse, fourWeeks } from "../support/chronotype";
import { night, nightsEnding } from "../support/nights";
import { TODAY } from "../support/testDevice";

const USUAL = ["23:00", "07:00"];
const SUNDAY = "2027-03-14";
const shown = (clock) => formatClock(clock, true);

describe("labels", () => {
  test.each([
    ["03:29", "Morning"],
    ["03:30", "Intermediate"],
    ["05:00", "Intermediate"],
    ["05:01", "Evening"],
    ["16:14", "Evening"],
    ["16:15", "Morning"],
  ])("%s is %s", (time, label) => {
    expect(chronotypeOf(textToClock(time))).toBe(label);
  });

  test("go by the minute that is shown", () => {
    expect(chronotypeOf(textToClock("03:29") + 0.5)).toBe("Intermediate");
  });

  test("a corrected mid-sleep of 23:52 is Morning", () => {
    const { correctedMidSleep, label } = analyse(fourWeeks(["19:52", "03:52"]));
    expect([shown(correctedMidSleep), label]).toEqual(["23:52", "Morning"]);
  });

  test.each([
    ["05:14", 42, ["Intermediate"]],
    ["05:43", 42, []],
    ["04:15", 60, ["Morning", "Evening"]],
  ])("%s give or take %i minutes is close to %j", (time, margin, labels) => {
    expect(labelsNear(textToClock(time), margin)).toEqual(labels);
  });
});

describe("the correction", () => {
  test("takes half the catch-up off: 7 h on workdays and 9 h on days off", () => {
    const result = analyse(fourWeeks(["23:30", "06:30"], ["01:00", "10:00"]));
    expect([shown(result.correctedMidSleep), result.label]).toEqual(["04:47", "Intermediate"]);
  });

  test("is not made when days off are the shorter nights", () => {
    expect(shown(analyse(fourWeeks(USUAL, ["02:00", "08:00"])).correctedMidSleep)).toBe("05:00");
  });

  test("weights the week by its dates, not by which nights were recorded", () => {
    const twoOfEach = nightsEnding("2027-03-16", 4, {
      weekday: ["23:30", "06:30"],
      weekend: ["01:00", "10:00"],
    });
    expect(shown(analyse(twoOfEach).correctedMidSleep)).toBe("04:47");
  });

  test("centres the sleep that would suit on its result", () => {
    const { suitedSleep } = analyse(fourWeeks(["23:30", "06:30"], ["01:00", "10:00"]));
    expect([shown(suitedSleep.from), shown(suitedSleep.to)]).toEqual(["01:00", "08:34"]);
  });
});

describe("the nights that count", () => {
  test("are those of the 28 dates up to and including today", () => {
    const sixWeeks = nightsEnding("2027-03-20", 42, { weekday: USUAL });
    expect(analyse(sixWeeks).nightCounts).toEqual({ workdays: 20, daysOff: 8 });
  });

  test("give no chronotype with one day off", () => {
    expect(analyse(nightsEnding(TODAY, 5, { weekday: USUAL })).label).toBeNull();
  });

  test("leave out a marked night", () => {
    const dayMarks = [{ date: SUNDAY, isDayOff: null, leftOut: true }];
    expect(analyse(fourWeeks(USUAL), { dayMarks }).nightCounts).toEqual({
      workdays: 20,
      daysOff: 7,
    });
  });

  test("follow a date's mark over the weekly setting", () => {
    const dayMarks = [{ date: SUNDAY, isDayOff: false, leftOut: false }];
    expect(analyse(fourWeeks(USUAL), { dayMarks }).nightCounts).toEqual({
      workdays: 21,
      daysOff: 7,
    });
  });

  test.each([
    ["midnight", ["19:30", "03:30"], ["20:30", "04:30"], "00:00"],
    ["noon", ["07:28", "15:28"], ["08:08", "16:08"], "11:48"],
  ])("may have mid-sleeps either side of %s", (_, early, late, middle) => {
    const sleep = datesEnding(TODAY, 28).map((date, index) =>
      night(date, ...(index % 2 ? early : late)),
    );
    expect(shown(analyse(sleep).correctedMidSleep)).toBe(middle);
  });

  test("stay put after a move of five time zones", () => {
    const sleep = datesEnding(TODAY, 28).map((date, index) =>
      night(date, ...USUAL, index < 14 ? "+00:00" : "-05:00"),
    );
    expect(analyse(sleep)).toMatchObject({ correctedMidSleep: 180, socialJetlagHours: 0 });
  });
});

describe("how sure the result is", () => {
  test("two identical days off still leave a margin of 85 minutes", () => {
    expect(analyse(nightsEnding(TODAY, 7, { weekday: USUAL })).marginMinutes).toBeCloseTo(84.85);
  });

  test("three days off are an early estimate, and four are not", () => {
    expect(analyse(nightsEnding(TODAY, 12, { weekday: USUAL })).isEarlyEstimate).toBe(true);
    expect(analyse(nightsEnding(TODAY, 13, { weekday: USUAL })).isEarlyEstimate).toBe(false);
  });

  test("days off that lie hours apart vary too much", () => {
    const sleep = [
      ...nightsEnding(TODAY, 5, { weekday: USUAL }),
      night("2027-03-13", "04:00", "12:00"),
    ];
    expect(analyse(sleep).variesTooMuch).toBe(true);
  });
});

test.each([
  ["23:52", { tenthsEarlier: 0, tenthsLater: 9 }],
  ["04:00", { tenthsEarlier: 7, tenthsLater: 2 }],
  ["10:34", { tenthsEarlier: 9, tenthsLater: 0 }],
])("a mid-sleep of %s is placed among US adults", (time, place) => {
  expect(amongUsAdults(textToClock(time))).toEqual(place);
});
