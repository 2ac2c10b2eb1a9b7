import Pair from "../../components/ui/Pair";
import PickerField from "../../components/ui/PickerField";
import Text from "../../components/ui/Text";
import { usePresent } from "../../context/PresentContext";
import { joinNotes, zoneNote } from "../../rules/notes";
import { dateOf, minuteOf, wallTimeOf } from "../../rules/time";
import { editedTime } from "../../rules/timeZone";

// Points that a date with its year needs to stay on one line.
const NARROWEST_FIELD = 154;

export default function MealTimeFields({ meal, value, onChange }) {
  const { timeZone } = usePresent();
  const date = dateOf(value);
  const clock = minuteOf(value);
  const isFromPhoto = meal.timeSource === "exif" && value === meal.takenAt;
  const notes = joinNotes(isFromPhoto && "From the photo", zoneNote(value, timeZone));

  const moveTo = (wallTime) => onChange(editedTime(meal.takenAt, wallTime, timeZone));

  return (
    <>
      <Pair narrowest={NARROWEST_FIELD}>
        <PickerField
          label="Date"
          mode="date"
          value={date}
          onChange={(picked) => moveTo(wallTimeOf(picked, clock))}
        />
        <PickerField
          label="Time"
          mode="time"
          value={clock}
          onChange={(picked) => moveTo(wallTimeOf(date, picked))}
        />
      </Pair>
      {notes && (
        <Text variant="caption" color="quiet">
          {notes}
        </Text>
      )}
    </>
  );
}
