import { useNavigation } from "@react-navigation/native";
import Utensils from "lucide-react-native/icons/utensils";
import { View } from "react-native";
import IconTile from "../../components/ui/IconTile";
import Text from "../../components/ui/Text";
import TouchTarget from "../../components/ui/TouchTarget";
import { usePresent } from "../../context/PresentContext";
import useStyles from "../../hooks/useStyles";
import useTimeFormat from "../../hooks/useTimeFormat";
import { joinNotes, zoneNote } from "../../rules/notes";
import { dateOf } from "../../rules/time";
import Photo from "./Photo";

const PICTURE_SIZE = 56;

export default function ListedMeal({ meal, wakingDate }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const { timeZone } = usePresent();
  const { timeText } = useTimeFormat();

  const label = meal.label ?? "Meal";
  const time = timeText(meal.takenAt);
  const notes = joinNotes(
    dateOf(meal.takenAt) > wakingDate && "After midnight",
    dateOf(meal.takenAt) < wakingDate && "The evening before",
    zoneNote(meal.takenAt, timeZone),
    meal.note,
  );

  return (
    <TouchTarget
      aria-label={[label, time, notes].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Meal", { id: meal.id })}
      style={styles.row}
    >
      {meal.photoUri ? (
        <Photo uri={meal.photoUri} size={PICTURE_SIZE} />
      ) : (
        <IconTile icon={Utensils} size={PICTURE_SIZE} />
      )}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {label}
        </Text>
        {notes && (
          <Text variant="caption" color="quiet" numberOfLines={2}>
            {notes}
          </Text>
        )}
      </View>
      <Text variant="strong">{time}</Text>
    </TouchTarget>
  );
}

const stylesFor = ({ space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    paddingVertical: space.medium,
  },
  words: { flex: 1 },
});
