import { View, useWindowDimensions } from "react-native";
import Card from "../../components/ui/Card";
import Text from "../../components/ui/Text";
import { RHYTHM_LOOKS } from "../../constants/rhythms";
import useStyles from "../../hooks/useStyles";
import { FEWEST_RHYTHMS, FEWEST_VALID_DAYS } from "../../rules/scores";
import ScoreArc from "./ScoreArc";

// On a narrower screen, or with larger text, the words go under the ring.
const NARROWEST_FOR_A_ROW = 350;

function headlineOf(total, weekChange) {
  if (total === null) return `Need ${FEWEST_VALID_DAYS} days of data in ${FEWEST_RHYTHMS} rhythms`;
  if (weekChange === null) return "New this week";
  if (weekChange === 0) return "Level this week";
  return `${weekChange > 0 ? "Up" : "Down"} ${Math.abs(weekChange)} this week`;
}

export default function TotalCard({ total, weekChange, leastSteady }) {
  const styles = useStyles(stylesFor);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < NARROWEST_FOR_A_ROW;
  const summary = `Alignment score: ${total === null ? "none yet" : `${total} out of 100`}`;

  return (
    <Card hero style={[styles.card, !isStacked && styles.row]}>
      <View accessible role="img" aria-label={summary}>
        <ScoreArc score={total} size={126} color="onHeroSoft" trackColor="heroTrack">
          <Text variant="score" color="onHero">
            {total ?? "—"}
          </Text>
        </ScoreArc>
      </View>
      <View style={!isStacked && styles.beside}>
        <Text variant="overline" color="onHeroSoft" centred={isStacked}>
          Alignment score
        </Text>
        <Text variant="heading" color="onHero" centred={isStacked}>
          {headlineOf(total, weekChange)}
        </Text>
        {total !== null && (
          <Text color="onHeroSoft" centred={isStacked}>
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
  card: { alignItems: "center", gap: space.large },
  row: { flexDirection: "row" },
  beside: { flex: 1 },
});
