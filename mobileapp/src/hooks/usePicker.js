import WheelDialog from "../components/ui/WheelDialog";
import { useDevice } from "../context/DeviceContext";
import { useAsk } from "../context/DialogContext";
import { usePresent } from "../context/PresentContext";

/**
 * `await pick({ title, mode, value })` opens the phone's picker and gives the new value, or null if
 * the user backs out. Mode "date" takes YYYY-MM-DD, and "time" minutes after midnight.
 */
export default function usePicker() {
  const { timePicker } = useDevice();
  const { uses24Hours } = usePresent();
  const ask = useAsk();
  return (request) =>
    timePicker.Wheel
      ? ask(WheelDialog, { ...request, Wheel: timePicker.Wheel })
      : timePicker.open({ ...request, uses24Hours });
}
