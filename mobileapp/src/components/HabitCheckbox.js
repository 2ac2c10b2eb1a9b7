import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import { View } from "react-native";
import { usePresent } from "../context/PresentContext";
import useCheckOff from "../hooks/useCheckOff";
import useStyles from "../hooks/useStyles";
import Glyph from "./ui/Glyph";
import TouchTarget from "./ui/TouchTarget";

/** Today's checkbox of a habit. Its children follow the box and are part of the target. */
export default function HabitCheckbox({ habit, style, children }) {
  const styles = useStyles(stylesFor);
  const { today } = usePresent();
  const checkOff = useCheckOff();
  const { id, name, isDueToday, isDoneToday } = habit;
  return (
    <TouchTarget
      role="checkbox"
      aria-label={isDueToday ? name : `${name}, not due today`}
      aria-checked={isDoneToday}
      disabled={!isDueToday}
      onPress={() => checkOff({ habitId: id, date: today, isChecked: !isDoneToday })}
      style={[styles.target, style]}
    >
      <View style={[styles.box, isDoneToday && styles.checked]}>
        {isDoneToday && <Glyph shape={Check} color="onBrand" size={18} />}
        {!isDueToday && <Glyph shape={Minus} color="quiet" size={18} />}
      </View>
      {children}
    </TouchTarget>
  );
}

const stylesFor = ({ colors, space }) => ({
  target: { flexDirection: "row", alignItems: "center", gap: space.medium },
  box: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 9,
    borderWidth: 2,
    borderColor: colors.quiet,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
});
