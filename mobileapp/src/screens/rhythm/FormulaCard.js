import { View } from "react-native";
import Card from "../../components/ui/Card";
import Text from "../../components/ui/Text";
import useStyles from "../../hooks/useStyles";
import { formatFormula, formatVariation } from "../../rules/scoreText";
import { FEWEST_VALID_DAYS } from "../../rules/scores";
import { SCORE_DAYS } from "../../rules/wakingDay";

/** A rhythm's score and its working. `measured` is what varied, and `needs` what a day must have. */
export default function FormulaCard({ rhythm, scores, measured, needs }) {
  const styles = useStyles(stylesFor);
  const { score, variation, validDays } = scores[rhythm];
  const hasScore = score !== null;
  const statistic = rhythm === "hrv" ? "CV" : "SD";

  return (
    <Card hero>
      <View style={styles.result}>
        <Text variant="score" color="onHero" aria-label={`Score: ${score ?? "none yet"}`}>
          {score ?? "—"}
        </Text>
        <Text color="onHeroSoft" style={styles.words}>
          {hasScore
            ? `${measured} varied by ${formatVariation(rhythm, variation)} (${statistic}).`
            : `A score takes ${FEWEST_VALID_DAYS} ${needs}.`}
        </Text>
      </View>
      <View>
        {hasScore && (
          <Text variant="captionStrong" color="onHero">
            {formatFormula(rhythm, variation)}
          </Text>
        )}
        <Text variant="caption" color="onHeroSoft">
          Valid days: {validDays} of {SCORE_DAYS}. Today counts from tomorrow.
        </Text>
      </View>
    </Card>
  );
}

const stylesFor = ({ space }) => ({
  result: { flexDirection: "row", alignItems: "center", gap: space.medium },
  words: { flex: 1 },
});
