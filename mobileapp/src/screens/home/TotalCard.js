import { View, useWindowDimensions } from "react-native";
import Card from "../../components/ui/Card";
import Text from "../../components/ui/Text";
import { RHYTHM_LOOKS } from "../../constants/rhythms";
import useStyles from "../../hooks/useStyles";
import { FEWEST_RHYTHMS, FEWEST_VALID_DAYS } from "../../rules/scores";
import ScoreArc from "./ScoreArc";

const NARROWEST_WORDS = 130;

function headlineOf(total, weekChange) {
  if (total === null) return `Need ${FEWEST_VALID_DAYS} days of data in ${FEWEST_RHYTHMS} rhythms`;
  if (weekChange === null) return "New this week";
  if (weekChange === 0) return "Level this week";
  return `${weekChange > 0 ? "Up" : "Down"} ${Math.abs(weekChange)} this week`;
}

export default function TotalCard({ total, weekChange, leastSteady }) {
  const styles = useStyles(stylesFor);
  const { fontScale } = useWindowDimensions();
  const summary = `Alignment score: ${total === null ? "none yet" : `${total} out of 100`}`;

  return (
    <Card hero style={styles.card}>
      <View accessible role="img" aria-label={summary}>
        <ScoreArc score={total} size={126} color="onHeroSoft" trackColor="heroTrack">
          <Text variant="score" color="onHero">
            {total ?? "—"}
          </Text>
        </ScoreArc>
      </View>
      <View style={[styles.words, { flexBasis: NARROWEST_WORDS * fontScale }]}>
        <Text variant="overline" color="onHeroSoft">
          Alignment score
        </Text>
        <Text variant="heading" color="onHero">
          {headlineOf(total, weekChange)}
        </Text>
        {total !== null && (
          <Text color="onHeroSoft">
            {leastSteady
              ? `${RHYTHM_LOOKS[leastSteady].subject} varies most.`
              : "Your rhythms score alike."}
          </Text>
        )}
      </View>
    </Card>
  );
}

const stylesFor = ({ space }) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: space.large,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
