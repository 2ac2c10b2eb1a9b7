import { jetlagBetween } from "../../src/rules/socialJetlag";
import { textToClock } from "../../src/rules/time";
import { analyse, fourWeeks } from "../support/chronotype";
import { nightsEnding } from "../support/nights";
import { TODAY } from "../support/testDevice";

const USUAL = ["23:00", "07:00"];

const gapOf = (hours) =>
  jetlagBetween({ workdays: [{ midSleep: 180 }], daysOff: [{ midSleep: 180 + hours * 60 }] });

test("1.96 h is shown as 2.0 and counts as high", () => {
  expect(gapOf(1.96)).toMatchObject({ hours: 2, isHigh: true });
});

test("1.94 h is shown as 1.9 and does not", () => {
  expect(gapOf(1.94)).toMatchObject({ hours: 1.9, isHigh: false });
});

test("a week without both kinds of night is a gap, not a zero", () => {
  const { weeks } = analyse(nightsEnding(TODAY, 9, { weekday: USUAL }));
  expect(weeks.map((week) => week.jetlag?.hours ?? "gap")).toEqual(["gap", "gap", "gap", 0]);
});

test("days off that are 1 to 4 hours later get a wake time an hour after the workday one", () => {
  expect(analyse(fourWeeks(USUAL, ["01:00", "09:00"])).suggestedWake).toBe(textToClock("08:00"));
});

test.each([
  ["under an hour later", ["23:45", "07:45"]],
  ["over 4 hours later", ["03:30", "11:30"]],
  ["earlier", ["21:00", "05:00"]],
])("days off that are %s get no suggestion", (_, weekend) => {
  expect(analyse(fourWeeks(USUAL, weekend)).suggestedWake).toBeNull();
});

describe("a night worker who sleeps at night on days off", () => {
  const result = analyse(fourWeeks(["09:00", "16:00"], ["00:00", "07:00"]));

  test("gets the chronotype of the days off", () => {
    expect(result).toMatchObject({
      label: "Intermediate",
      correctedMidSleep: textToClock("03:30"),
    });
  });

  test("sleeps 9 hours earlier on them, and gets no advice", () => {
    expect(result).toMatchObject({ jetlag: { minutes: -540, hours: 9 }, suggestedWake: null });
  });
});
