import { View } from "react-native";
import useStyles from "../../hooks/useStyles";

export default function Meter({ label, done, total }) {
  const styles = useStyles(stylesFor);
  const shown = Math.min(done, total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={shown}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * shown) / total}%` }]} />
    </View>
  );
}

const stylesFor = ({ colors, radius }) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: colors.brand },
});
