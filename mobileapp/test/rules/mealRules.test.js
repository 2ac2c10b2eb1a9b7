import { likelyDateOf } from "../../src/rules/importRows";
import { suggestLabel } from "../../src/rules/mealLabels";
import { doubtAbout } from "../../src/rules/mealTimeDoubt";
import { findExtraShots } from "../../src/rules/sameMeal";

const at = (clock, offset = "+00:00") => `2027-03-16T${clock}:00${offset}`;

describe("the suggested label", () => {
  test.each([
    ["04:00", "Breakfast"],
    ["10:59", "Breakfast"],
    ["11:00", "Lunch"],
    ["16:00", "Dinner"],
    ["23:59", "Dinner"],
    ["00:00", "Snack"],
  ])("at %s is %s on a day that starts at 04:00", (clock, label) => {
    expect(suggestLabel(at(clock), 4 * 60)).toBe(label);
  });

  test("at 17:00 is Breakfast for someone who sleeps by day", () => {
    expect(suggestLabel(at("17:00"), 12 * 60)).toBe("Breakfast");
  });
});

test.each([
  ["2027-03-16T12:00:00+00:00", null],
  ["2027-03-16T12:01:00+00:00", "In the future"],
  ["2027-03-16T20:00:00+09:00", null],
  ["2025-03-16T12:00:00+00:00", null],
  ["2025-03-16T11:59:00+00:00", "More than 2 years ago"],
])("at noon on 16 March 2027, the doubt about %s is %s", (takenAt, doubt) => {
  expect(doubtAbout(takenAt, at("12:00"))).toBe(doubt);
});

describe("an extra shot", () => {
  const rowsAt = (...clocks) => clocks.map((clock) => ({ uri: clock, takenAt: at(clock) }));

  test("is any but the earliest of a plate, whatever the order of the pick", () => {
    expect([...findExtraShots(rowsAt("12:35", "12:31", "12:41"), [])]).toEqual([
      ["12:35", at("12:31")],
      ["12:41", at("12:31")],
    ]);
  });

  test("is no more than 10 minutes from its meal", () => {
    expect(findExtraShots(rowsAt("12:31", "12:42"), []).size).toBe(0);
  });

  test("is measured from a photo that is kept, so that grazing is not all one meal", () => {
    const found = findExtraShots(rowsAt("12:00", "12:09", "12:18", "12:27"), []);
    expect([...found.keys()]).toEqual(["12:09", "12:27"]);
  });

  test("may come before a saved meal", () => {
    const found = findExtraShots(rowsAt("12:25"), [{ takenAt: at("12:31") }]);
    expect(found.get("12:25")).toBe(at("12:31"));
  });

  test("is not one that only shares its clock time with a meal in another zone", () => {
    expect(findExtraShots(rowsAt("12:31"), [{ takenAt: at("12:31", "+09:00") }]).size).toBe(0);
  });
});

describe("the likely date of a photo without a time", () => {
  const far = { takenAt: "2027-03-10T08:00:00+00:00" };
  const near = { takenAt: "2027-03-12T08:00:00+00:00" };

  test("is the date in its name", () => {
    const row = { dateInName: "2027-03-01" };
    expect(likelyDateOf(row, [near, row])).toBe("2027-03-01");
  });

  test("is otherwise that of the nearest dated photo in the pick", () => {
    const row = {};
    expect(likelyDateOf(row, [far, {}, row, near])).toBe("2027-03-12");
  });
});
