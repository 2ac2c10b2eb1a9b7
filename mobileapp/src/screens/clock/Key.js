import { View } from "react-native";
import Text from "../../components/ui/Text";
import useStyles from "../../hooks/useStyles";

/** A chart's key: `{ label, sample }` entries. The chart's own summary serves screen readers. */
export default function Key({ entries, color }) {
  const styles = useStyles(stylesFor);
  return (
    <View aria-hidden style={styles.key}>
      {entries.map(({ label, sample }) => (
        <View key={label} style={styles.entry}>
          {sample}
          <Text variant="caption" color={color}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const stylesFor = ({ space }) => ({
  key: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: space.medium,
    rowGap: space.tiny,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: 6 },
});
