import { formatClock, formatDateFrom, formatLength, formatOffset } from "../../src/rules/format";

const withPlainSpaces = (text) => text.replaceAll("\u00a0", " ");

test.each([
  [0, "00:00", "12:00 AM"],
  [725, "12:05", "12:05 PM"],
  [1145, "19:05", "7:05 PM"],
  [1439.6, "00:00", "12:00 AM"],
])("%d minutes after midnight is %s or %s", (clock, in24Hours, in12Hours) => {
  expect(formatClock(clock, true)).toBe(in24Hours);
  expect(withPlainSpaces(formatClock(clock, false))).toBe(in12Hours);
});

test.each([
  [19, "19 min"],
  [59.7, "1 h"],
  [125, "2 h 05 min"],
])("a length of %d minutes is %s", (minutes, text) => {
  expect(withPlainSpaces(formatLength(minutes))).toBe(text);
});

test.each([
  [0, "UTC"],
  [600, "UTC+10"],
  [-210, "UTC−3:30"],
])("an offset of %d minutes is %s", (offset, text) => {
  expect(formatOffset(offset)).toBe(text);
});

test("a date names its year only when it is over half a year away", () => {
  expect(formatDateFrom("2027-01-03", "2026-12-31")).toBe("Thu 31 Dec");
  expect(formatDateFrom("2027-03-18", "2024-01-03")).toBe("3 Jan 2024");
});
