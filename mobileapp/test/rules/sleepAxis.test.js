import { nightsOf } from "../../src/rules/nights";
import { sleepAxis } from "../../src/rules/sleepAxis";
import { analyse, fourWeeks } from "../support/chronotype";

function placesOf(sleep) {
  const { days } = analyse(sleep);
  return nightsOf(days).map(sleepAxis(days).placeOf);
}

test("a day sleeper's bars lie in the middle of the axis", () => {
  const [{ at, width }] = placesOf(fourWeeks(["08:00", "16:00"]));
  expect(at + width / 2).toBeCloseTo(0.5);
});

test("every bar is whole for someone who sleeps by day and by night", () => {
  const places = placesOf(fourWeeks(["09:00", "16:00"], ["21:00", "08:00"]));
  expect(Math.min(...places.map(({ at }) => at))).toBeGreaterThanOrEqual(0);
  expect(Math.max(...places.map(({ at, width }) => at + width))).toBeLessThanOrEqual(1);
});

test("an ordinary night gets a tick every four hours", () => {
  const { ticks } = sleepAxis(analyse(fourWeeks(["23:00", "07:00"])).days);
  expect(ticks.map((tick) => tick.clock / 60)).toEqual(
    [0, 4, 8].map((hour) => expect.closeTo(hour)),
  );
});
