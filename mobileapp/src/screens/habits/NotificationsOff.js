import BellOff from "lucide-react-native/icons/bell-off";
import { useDispatch } from "react-redux";
import Notice from "../../components/ui/Notice";
import Pill from "../../components/ui/Pill";
import { useDevice } from "../../context/DeviceContext";
import { askToRemind, useRemindersQuery } from "../../store/habits";

/** Says that reminders cannot show, for as long as the phone does not allow them. */
export default function NotificationsOff() {
  const dispatch = useDispatch();
  const { links } = useDevice();
  const { data: reminders } = useRemindersQuery();

  async function turnOn() {
    const areAllowed = await dispatch(askToRemind());
    if (!areAllowed) await links.openSettings();
  }

  if (!reminders || reminders.areAllowed) return null;
  return (
    <Notice
      tone="amber"
      icon={BellOff}
      title="Notifications are off"
      action={<Pill label="Turn on notifications" tone="solid" onPress={turnOn} />}
    >
      Reminders will not show until you allow notifications from Daykeel.
    </Notice>
  );
}
