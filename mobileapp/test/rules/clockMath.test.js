import { clockDeviation, clockGap, meanClock } from "../../src/rules/clockMath";
import { textToClock } from "../../src/rules/time";

test.each([
  ["midnight", "23:30", "00:30", "00:00"],
  ["noon", "11:28", "12:08", "11:48"],
])("times either side of %s average to the time between them", (_, first, second, middle) => {
  expect(meanClock([first, second].map(textToClock))).toBe(textToClock(middle));
});

test("the spread of times either side of midnight is their sample SD", () => {
  expect(clockDeviation(["23:30", "00:00", "00:30"].map(textToClock))).toBe(30);
});

test("a gap takes the shorter way round the clock", () => {
  expect(clockGap(textToClock("01:00"), textToClock("23:00"))).toBe(-120);
});
