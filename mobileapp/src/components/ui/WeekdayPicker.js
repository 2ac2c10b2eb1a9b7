import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { useDevice } from "../../context/DeviceContext";
import useStyles from "../../hooks/useStyles";
import { WEEKDAY_NAMES, WEEK_FROM_MONDAY, shortWeekday } from "../../rules/weekdays";
import Glyph from "./Glyph";
import TouchTarget from "./TouchTarget";
import Text from "./Text";

/** Any number of weekdays, as a sorted list where 0 is Sunday. */
export default function WeekdayPicker({ value, onChange }) {
  const styles = useStyles(stylesFor);
  const { haptics } = useDevice();

  function toggle(weekday) {
    haptics.tick();
    const others = value.filter((day) => day !== weekday);
    onChange(value.includes(weekday) ? others : [...others, weekday].sort());
  }

  return (
    <View style={styles.week}>
      {WEEK_FROM_MONDAY.map((weekday) => {
        const isChosen = value.includes(weekday);
        return (
          <TouchTarget
            key={weekday}
            role="checkbox"
            aria-label={WEEKDAY_NAMES[weekday]}
            aria-checked={isChosen}
            onPress={() => toggle(weekday)}
            style={[styles.day, isChosen && styles.chosen]}
          >
            {isChosen && <Glyph shape={Check} color="onBrand" size={14} strokeWidth={3} />}
            <Text variant="strong" color={isChosen ? "onBrand" : "soft"}>
              {shortWeekday(weekday)}
            </Text>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const stylesFor = ({ colors, space, radius }) => ({
  week: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
  day: {
    flexBasis: "22%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: space.tiny,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
});
