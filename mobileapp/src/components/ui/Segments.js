import { View } from "react-native";
import { useDevice } from "../../context/DeviceContext";
import useStyles from "../../hooks/useStyles";
import TouchTarget from "./TouchTarget";
import Text from "./Text";

/** One choice out of a few `{ label, value }` options, side by side. */
export default function Segments({ label, options, value, onChange }) {
  const styles = useStyles(stylesFor);
  const { haptics } = useDevice();

  function choose(option) {
    haptics.tick();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <TouchTarget
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => choose(option)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="strong" color={isChosen ? "brand" : "soft"} centred>
              {option.label}
            </Text>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const stylesFor = ({ colors, radius }) => ({
  track: {
    flexDirection: "row",
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: colors.line,
  },
  segment: { flex: 1, justifyContent: "center", borderRadius: radius.control - 2 },
  chosen: { backgroundColor: colors.card },
});
