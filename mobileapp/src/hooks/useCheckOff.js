import { toastProblem } from "../components/ui/Toasts";
import { useDevice } from "../context/DeviceContext";
import { useSetCheckedMutation } from "../store/habits";

/** `checkOff({ habitId, date, isChecked })` checks or unchecks one day of a habit. */
export default function useCheckOff() {
  const { haptics } = useDevice();
  const [setChecked] = useSetCheckedMutation();
  return async function checkOff(check) {
    haptics.tick();
    const { error } = await setChecked(check);
    if (error?.refusal) toastProblem("Couldn't change that day", error.refusal);
  };
}
