import { View } from "react-native";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";

/**
 * One sleep in a chart or its key. `shape` is "night", "dayOff", "nap" or "leftOut": each differs
 * in form as well as colour. The mark in the middle is mid-sleep.
 */
export default function SleepBar({ shape, color, style }) {
  const styles = useStyles(stylesFor);
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors[color] }, styles[shape], style]}>
      {shape === "night" && <View style={styles.dot} />}
      {shape === "dayOff" && <View style={styles.dash} />}
    </View>
  );
}

const stylesFor = ({ colors }) => ({
  bar: { height: 9, minWidth: 6, alignItems: "center", justifyContent: "center", borderRadius: 5 },
  dayOff: { borderRadius: 2 },
  nap: { height: 6, borderWidth: 1, borderColor: colors.card, backgroundColor: colors.quiet },
  leftOut: {
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.quiet,
    backgroundColor: colors.card,
  },
  dot: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.card },
  dash: { width: 8, height: 3, backgroundColor: colors.card },
});
