import { formatWeekdays } from "../../src/rules/weekdays";

test.each([
  [[0, 1, 2, 3, 4, 5, 6], "Every day"],
  [[1, 2, 3, 4, 5], "Mon to Fri"],
  [[0, 5, 6], "Fri to Sun"],
  [[0, 6], "Sat, Sun"],
  [[0, 1, 2], "Mon, Tue, Sun"],
  [[3], "Wed"],
])("the weekdays %j read as %s", (days, text) => {
  expect(formatWeekdays(days)).toBe(text);
});
