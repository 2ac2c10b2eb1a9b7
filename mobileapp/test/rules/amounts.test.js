import { readKilograms, readStepCount } from "../../src/rules/amounts";

test.each(["1200", "1 200", "1\u202f200", "1,200", "1.200", "1'200", " 1200 "])(
  "%j is 1,200 steps",
  (text) => expect(readStepCount(text)).toBe(1200),
);

test.each(["", "many", "-5", "12,5", "1.2", ",200", "1e3", "20 001"])(
  "%j is no hour's steps",
  (text) => expect(readStepCount(text)).toBeNull(),
);

test.each(["72.5", "72,5", "72,50", " 72.5 KG "])("%j is 72.5 kg", (text) =>
  expect(readKilograms(text, "kg")).toBe(72.5),
);

test.each(["", "7,25", "725", "-72", "72,5,1", "160 lb"])("%j is no weight in kg", (text) =>
  expect(readKilograms(text, "kg")).toBeNull(),
);

test("pounds are turned into kilograms", () => {
  expect(readKilograms("160", "lb")).toBeCloseTo(72.575);
});
