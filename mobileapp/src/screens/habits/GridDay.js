import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import Glyph from "../../components/ui/Glyph";
import Text from "../../components/ui/Text";
import TouchTarget from "../../components/ui/TouchTarget";
import useStyles from "../../hooks/useStyles";
import { formatDate } from "../../rules/format";

/** One day of the habit's calendar. A date outside the twelve weeks has no `marking`. */
export default function GridDay({ date, marking, onPress }) {
  const styles = useStyles(stylesFor);
  if (!marking) return null;
  const { isDue, isSinceAdded, isChecked, canCheck } = marking;

  const square = (
    <View
      aria-hidden
      style={[
        styles.square,
        isDue && isSinceAdded && styles.due,
        canCheck && styles.open,
        isChecked && styles.checked,
      ]}
    >
      {isChecked && <Glyph shape={Check} color="onBrand" size={11} strokeWidth={3} />}
      <Text variant={isDue ? "label" : "axis"} color={isChecked ? "onBrand" : "quiet"}>
        {date.day}
      </Text>
    </View>
  );

  if (!canCheck) return <View style={styles.cell}>{square}</View>;
  return (
    <TouchTarget
      role="checkbox"
      aria-label={formatDate(marking.date, "long")}
      aria-checked={isChecked}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {square}
    </TouchTarget>
  );
}

const GAP = 2;

const stylesFor = ({ colors, size }) => ({
  cell: { flexGrow: 1, alignSelf: "stretch", justifyContent: "center" },
  square: {
    minHeight: 24,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAP,
    margin: GAP,
    borderRadius: 8,
  },
  due: { backgroundColor: colors.sunken },
  open: { minHeight: size.touch - 2 * GAP, borderWidth: 2, borderColor: colors.brand },
  checked: { backgroundColor: colors.brand },
});
