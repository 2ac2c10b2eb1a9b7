import { useRef, useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { signInProblem } from "./signInProblem";

/** Runs one sign-in call at a time, and keeps whether it is under way and what went wrong. */
export default function useSignInCall() {
  const { reportError } = useDevice();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState(null);
  // Autofill can deliver the code twice before the screen is drawn again.
  const isRunning = useRef(false);

  async function attempt(call) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setProblem(null);
    try {
      await call();
    } catch (error) {
      // Only a failed call to the server has a kind.
      if (!error.kind) reportError(error);
      setProblem(signInProblem(error));
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { attempt, isBusy, problem };
}
