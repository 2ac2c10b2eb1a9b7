import { useState } from "react";
import { Keyboard } from "react-native";
import { useDispatch } from "react-redux";
import PickerField from "../../components/ui/PickerField";
import RowGroup from "../../components/ui/RowGroup";
import SwitchRow from "../../components/ui/SwitchRow";
import { clockToText, textToClock } from "../../rules/time";
import { askToRemind } from "../../store/habits";
import NotificationsOff from "./NotificationsOff";

const FIRST_OFFERED_TIME = "09:00";

/** `time` is "HH:mm", or null for no reminder. */
export default function ReminderFields({ time, onChange }) {
  const dispatch = useDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const isOn = time !== null;

  async function turnOn() {
    // The keyboard would cover the fields that now appear.
    Keyboard.dismiss();
    onChange(FIRST_OFFERED_TIME);
    setIsAsking(true);
    await dispatch(askToRemind());
    setIsAsking(false);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Remind me"
          detail="A notification on each of these days"
          value={isOn}
          onChange={(isWanted) => (isWanted ? turnOn() : onChange(null))}
        />
      </RowGroup>
      {isOn && !isAsking && <NotificationsOff />}
      {isOn && (
        <PickerField
          label="Reminder time"
          mode="time"
          value={textToClock(time)}
          onChange={(clock) => onChange(clockToText(clock))}
        />
      )}
    </>
  );
}
