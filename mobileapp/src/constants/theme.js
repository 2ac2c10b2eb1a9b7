// The hero card is plum in both themes, so what is drawn on it never changes.
const onPlum = {
  hero: "#49225B",
  heroTrack: "#5F3D6F",
  onHero: "#FFFFFF",
  onHeroSoft: "#DCC8E3",
  heroWorkday: "#CFA6DC",
  heroDayOff: "#67CBE3",
  heroMeal: "#F59E84",
};

const lightColors = {
  ...onPlum,
  page: "#F7F7F5",
  card: "#FFFFFF",
  sunken: "#F3F3F0",
  line: "#E4E4E1",
  tint: "#F0E8F3",
  ink: "#18181B",
  soft: "#52525B",
  quiet: "#67676F",
  brand: "#6E3482",
  onBrand: "#FFFFFF",
  workday: "#6E3482",
  dayOff: "#0E7490",
  sleep: "#4F46B8",
  meals: "#B4472B",
  activity: "#0F766E",
  hrv: "#B42363",
  amber: "#B45309",
  amberGround: "#FFFBEB",
  error: "#B91C1C",
  errorGround: "#FCEDED",
  backdrop: "#18181B88",
  shadow: "#18181B0F",
};

const darkColors = {
  ...onPlum,
  page: "#141017",
  card: "#1F1924",
  sunken: "#29222F",
  line: "#372F3E",
  tint: "#35223F",
  ink: "#F4F1F6",
  soft: "#C4BCCB",
  quiet: "#A39AAC",
  brand: "#CFA6DC",
  onBrand: "#26142F",
  workday: "#CFA6DC",
  dayOff: "#67CBE3",
  sleep: "#A9A4F5",
  meals: "#F59E84",
  activity: "#5CCFC2",
  hrv: "#F58FBA",
  amber: "#F5B54A",
  amberGround: "#33270F",
  error: "#F59393",
  errorGround: "#3A1D21",
  backdrop: "#000000AA",
  shadow: "#00000000",
};

const space = { tiny: 4, small: 8, medium: 12, large: 16, gutter: 20, wide: 24, huge: 32 };
const radius = { control: 12, card: 16, hero: 20, round: 999 };
const size = { touch: 44, button: 48 };

const face = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

const type = {
  score: face("Inter_800ExtraBold", 44, 52, -1.2),
  display: face("Inter_800ExtraBold", 32, 40, -0.8),
  title: face("Inter_800ExtraBold", 26, 32, -0.5),
  heading: face("Inter_700Bold", 20, 26, -0.2),
  subheading: face("Inter_700Bold", 16, 22),
  strong: face("Inter_600SemiBold", 15, 22),
  body: face("Inter_400Regular", 15, 22),
  caption: face("Inter_500Medium", 12, 17),
  captionStrong: face("Inter_600SemiBold", 12, 17),
  axis: face("Inter_500Medium", 11, 15),
  label: face("Inter_700Bold", 11, 15, 0.2),
  overline: { ...face("Inter_700Bold", 11, 15, 0.3), textTransform: "uppercase" },
};

export const lightTheme = { isDark: false, colors: lightColors, space, radius, size, type };
export const darkTheme = { ...lightTheme, isDark: true, colors: darkColors };
