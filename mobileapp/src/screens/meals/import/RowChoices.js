import ChevronDown from "lucide-react-native/icons/chevron-down";
import Pill from "../../../components/ui/Pill";
import PillRow from "../../../components/ui/PillRow";
import { useAsk } from "../../../context/DialogContext";
import { usePresent } from "../../../context/PresentContext";
import usePicker from "../../../hooks/usePicker";
import { isTimeSettled, offersGuess } from "../../../rules/importRows";
import { minuteOf, wallTimeOf } from "../../../rules/time";
import { editedTime } from "../../../rules/timeZone";
import LabelDialog from "./LabelDialog";

const NOON = 12 * 60;

export default function RowChoices({ row, edits, label, likelyDate }) {
  const { today, timeZone } = usePresent();
  const ask = useAsk();
  const pick = usePicker();

  async function pickTime() {
    const known = row.takenAt ?? row.guess;
    const date = await pick({
      title: "Date of the meal",
      mode: "date",
      value: likelyDate ?? today,
    });
    if (date === null) return;
    const likelyClock = known ? minuteOf(known) : NOON;
    const clock = await pick({ title: "Time of the meal", mode: "time", value: likelyClock });
    if (clock === null) return;

    const time = editedTime(known, wallTimeOf(date, clock), timeZone);
    if (time !== row.takenAt) edits.setTime(row, time);
  }

  async function pickLabel() {
    const chosen = await ask(LabelDialog, { value: label });
    if (chosen) edits.setLabel(row, chosen);
  }

  if (isTimeSettled(row)) {
    return (
      <PillRow>
        <Pill label={label} aria-label={`Label: ${label}`} icon={ChevronDown} onPress={pickLabel} />
        <Pill label="Change time" onPress={pickTime} />
      </PillRow>
    );
  }
  return (
    <PillRow>
      {row.doubt && <Pill label="Keep it" tone="brand" onPress={() => edits.confirmTimes([row])} />}
      {offersGuess(row) && (
        <Pill label="Use that time" tone="brand" onPress={() => edits.acceptGuesses([row])} />
      )}
      <Pill label="Pick a time" onPress={pickTime} />
    </PillRow>
  );
}
