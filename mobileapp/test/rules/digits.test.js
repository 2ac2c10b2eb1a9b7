import { toPlainDigits } from "../../src/rules/digits";

test.each([
  ["Arabic-Indic", "٠١٢٣٤٥٦٧٨٩"],
  ["Persian", "۰۱۲۳۴۵۶۷۸۹"],
  ["Devanagari", "०१२३४५६७८९"],
  ["Bengali", "০১২৩৪৫৬৭৮৯"],
  ["full-width", "０１２３４５６７８９"],
])("%s digits become plain ones", (_, digits) => {
  expect(toPlainDigits(digits)).toBe("0123456789");
});

test("Arabic separators become a comma and a point", () => {
  expect(toPlainDigits("١٬٢٠٠٫٥")).toBe("1,200.5");
});

test("other text is kept", () => {
  expect(toPlainDigits("72,5 kg, früh")).toBe("72,5 kg, früh");
});
