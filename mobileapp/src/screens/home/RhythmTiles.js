import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Card from "../../components/ui/Card";
import Glyph from "../../components/ui/Glyph";
import Text from "../../components/ui/Text";
import TouchTarget from "../../components/ui/TouchTarget";
import { RHYTHM_LOOKS } from "../../constants/rhythms";
import useStyles from "../../hooks/useStyles";
import { formatVariation } from "../../rules/scoreText";
import { RHYTHMS } from "../../rules/scores";
import ScoreArc from "./ScoreArc";

function RhythmTile({ rhythm, score, variation }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const { title, icon } = RHYTHM_LOOKS[rhythm];
  const spread = score === null ? null : formatVariation(rhythm, variation);
  return (
    <TouchTarget
      aria-label={`${title}: ${score === null ? "no score yet" : `${score}, varies by ${spread}`}`}
      onPress={() => navigation.navigate("Rhythm", { rhythm })}
      style={styles.target}
    >
      <Card style={styles.tile}>
        <ScoreArc score={score} size={52} color={rhythm} trackColor="line">
          <Glyph shape={icon} color={rhythm} />
        </ScoreArc>
        <Text variant="subheading" maxFontSizeMultiplier={1.5} style={styles.score}>
          {score ?? "—"}
        </Text>
        <Text variant="label" color={rhythm}>
          {title}
        </Text>
        {spread && (
          <Text variant="axis" color="quiet" centred>
            ±{spread}
          </Text>
        )}
      </Card>
    </TouchTarget>
  );
}

export default function RhythmTiles({ scores }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.tiles}>
      {RHYTHMS.map((rhythm) => (
        <RhythmTile key={rhythm} rhythm={rhythm} {...scores[rhythm]} />
      ))}
    </View>
  );
}

const stylesFor = ({ space }) => ({
  tiles: { flexDirection: "row", gap: space.small },
  target: { flex: 1 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: space.medium,
  },
  score: { marginTop: space.tiny },
});
