import { darkTheme, lightTheme } from "../../src/constants/theme";

// WCAG 2: relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const TEXT_ON = {
  page: ["ink", "soft", "quiet", "brand", "amber", "error"],
  card: [
    "ink",
    "soft",
    "quiet",
    "brand",
    "amber",
    "error",
    "dayOff",
    "sleep",
    "meals",
    "activity",
    "hrv",
  ],
  sunken: ["ink", "soft", "quiet"],
  line: ["soft"],
  tint: ["soft", "brand"],
  brand: ["onBrand"],
  hero: ["onHero", "onHeroSoft"],
  heroTrack: ["onHero"],
  amberGround: ["amber", "soft"],
  errorGround: ["error"],
};

test.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("text in the %s theme has a contrast of at least 4.5", (_, { colors }) => {
  const tooFaint = Object.entries(TEXT_ON).flatMap(([ground, inks]) =>
    inks
      .filter((ink) => contrast(colors[ink], colors[ground]) < 4.5)
      .map((ink) => `${ink} on ${ground}`),
  );
  expect(tooFaint).toEqual([]);
});
