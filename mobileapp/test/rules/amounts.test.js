import { readKilograms, readStepCount } from "../../src/rules/amounts";

test.each(["1200", "1 200", "1\u202f200", "1,200", "1.200", "1'200", " 1200 ", "١٬٢٠٠", "۱۲۰۰"])(
  "%j is 1,200 steps",
  (text) => expect(readStepCount(text)).toBe(1200),
);

test.each(["", "many", "-5", "12,5", "1.2", ",200", "1e3", "20 001"])(
  "%j is no hour's steps",
  (text) => expect(readStepCount(text)).toBeNull(),
);

test.each(["72.5", "72,5", "72,50", " 72.5 KG ", "72.5kgs", "٧٢٫٥", "۷۲٫۵"])(
  "%j is 72.5 kg",
  (text) => expect(readKilograms(text, "kg")).toBe(72.5),
);

test.each(["", "7,25", "725", "-72", "72,5,1", "160 lb"])("%j is no weight in kg", (text) =>
  expect(readKilograms(text, "kg")).toBeNull(),
);

test.each(["160", "160 lb", "160 lbs"])("%j in pounds is turned into kilograms", (text) => {
  expect(readKilograms(text, "lb")).toBeCloseTo(72.575);
});
