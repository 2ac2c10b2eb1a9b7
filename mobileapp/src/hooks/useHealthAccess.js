import { useState } from "react";
import { useDispatch } from "react-redux";
import { toastProblem } from "../components/ui/Toasts";
import { useDevice } from "../context/DeviceContext";
import { connectHealth, showHealthSwitches, useSyncStatusQuery } from "../store/sync";

/**
 * The sync's `status`, undefined while it loads, and `manage`, which takes the next step for it:
 * the phone's question, the app store or the switches. `manage` gives false if that failed.
 */
export default function useHealthAccess() {
  const dispatch = useDispatch();
  const { health, reportError } = useDevice();
  const status = useSyncStatusQuery().data?.status;
  const [isBusy, setIsBusy] = useState(false);

  function takeNextStep() {
    if (status === "unasked") return dispatch(connectHealth());
    if (status === "needsInstall") return health.install();
    // After a refusal a phone may never show its question again.
    return dispatch(showHealthSwitches());
  }

  async function manage() {
    setIsBusy(true);
    try {
      await takeNextStep();
      return true;
    } catch (error) {
      reportError(error);
      toastProblem(`Couldn't open ${health.name}`, "Try again in a moment.");
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return { status, isBusy, manage };
}
