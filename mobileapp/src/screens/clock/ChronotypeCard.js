import { View } from "react-native";
import Badge from "../../components/ui/Badge";
import Card from "../../components/ui/Card";
import Spread from "../../components/ui/Spread";
import Text from "../../components/ui/Text";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import useTimeFormat from "../../hooks/useTimeFormat";
import { SETTLED_DAY_OFF_NIGHTS } from "../../rules/chronotype";
import { countOf } from "../../rules/format";
import Dial from "./Dial";
import Key from "./Key";

function Certainty({ chronotype }) {
  const styles = useStyles(stylesFor);
  const { clockSpanText } = useTimeFormat();
  const { likelyRange, closeTo, variesTooMuch, isEarlyEstimate, nightCounts } = chronotype;
  const neighbours = closeTo.length > 0 ? `, close to ${closeTo.join(" and ")}` : "";
  const stillNeeded = countOf(SETTLED_DAY_OFF_NIGHTS - nightCounts.daysOff, "more night");
  return (
    <View style={styles.certainty}>
      <Text color="onHero" centred>
        Likely {clockSpanText(likelyRange)}
        {neighbours}
      </Text>
      {variesTooMuch && (
        <Text variant="caption" color="onHeroSoft" centred>
          Your nights vary too much to be sure.
        </Text>
      )}
      {isEarlyEstimate && (
        <>
          <Badge tone="hero" label="Early estimate" />
          <Text variant="caption" color="onHeroSoft" centred>
            It may still change. It firms up with {stillNeeded} before a day off.
          </Text>
        </>
      )}
    </View>
  );
}

export default function ChronotypeCard({ chronotype, eating }) {
  const styles = useStyles(stylesFor);
  const { colors } = useTheme();
  const { clockText, clockSpanText } = useTimeFormat();
  const { label, correctedMidSleep, nightCounts } = chronotype;
  // AM or PM is set small, so that the time fits inside the rings.
  const [digits, halfOfDay] = clockText(correctedMidSleep).split(/\s/);

  function describe(name, kind) {
    const meals = eating[kind];
    const eats = meals ? ` and eat from ${clockText(meals.first)} to ${clockText(meals.last)}` : "";
    return `On ${name} you sleep from ${clockSpanText(chronotype[kind])}${eats}.`;
  }
  const summary = [
    `Corrected mid-sleep ${clockText(correctedMidSleep)}.`,
    describe("workdays", "workdays"),
    describe("days off", "daysOff"),
  ].join(" ");

  const dot = (color) => <View style={[styles.dot, { backgroundColor: color }]} />;
  const entries = [
    { label: "Workdays (inner)", sample: dot(colors.heroWorkday) },
    { label: "Days off (outer)", sample: dot(colors.heroDayOff) },
    ...(eating.workdays ? [{ label: "First, last meal", sample: dot(colors.heroMeal) }] : []),
    { label: "Likely range", sample: <View style={styles.range} /> },
  ];

  return (
    <Card hero>
      <View>
        <Spread>
          <Text variant="overline" color="onHeroSoft">
            Your chronotype
          </Text>
          <Badge tone="hero" label={countOf(nightCounts.workdays + nightCounts.daysOff, "night")} />
        </Spread>
        <Text role="heading" variant="title" color="onHero">
          {label}
        </Text>
      </View>
      <View style={styles.dial}>
        <Dial chronotype={chronotype} eating={eating} summary={summary}>
          <Text variant="title" color="onHero" allowFontScaling={false}>
            {digits}
            {halfOfDay && (
              <Text variant="label" color="onHero" allowFontScaling={false}>
                {` ${halfOfDay}`}
              </Text>
            )}
          </Text>
          <Text variant="caption" color="onHeroSoft" centred maxFontSizeMultiplier={1.2}>
            {"corrected\nmid-sleep"}
          </Text>
        </Dial>
      </View>
      <Key entries={entries} color="onHeroSoft" />
      <Certainty chronotype={chronotype} />
    </Card>
  );
}

const stylesFor = ({ colors, space }) => ({
  // On a narrow phone the hour labels reach into the card's padding.
  dial: { width: "112%", maxWidth: 320, alignSelf: "center" },
  dot: { width: 8, height: 8, borderRadius: 4 },
  range: { width: 14, height: 3, borderRadius: 2, backgroundColor: colors.onHero },
  certainty: { alignItems: "center", gap: space.small },
});
