import { useState } from "react";
import { useDispatch } from "react-redux";
import { toastProblem } from "../../components/ui/Toasts";
import { FREE_SPACE_ADVICE } from "../../constants/advice";
import { useDevice } from "../../context/DeviceContext";
import { useSession } from "../../context/SessionContext";
import useConfirm from "../../hooks/useConfirm";
import { shareExport } from "../../store/exportData";

const QUESTIONS = {
  signOut: {
    title: "Sign out?",
    message: "Your data stays on this phone for your next sign-in. Reminders stop until then.",
    action: "Sign me out",
  },
  deleteData: {
    title: "Delete all data?",
    message:
      "This removes everything that Daykeel keeps for you on this phone, and signs you out. It cannot be undone.",
    action: "Delete everything",
    destroys: true,
  },
  deleteAccount: {
    title: "Delete your account?",
    message:
      "This removes your account from our server, and all its data from this phone. It cannot be undone.",
    action: "Delete my account",
    destroys: true,
  },
};

const FAILURES = {
  exportData: "Couldn't export your data",
  signOut: "Couldn't sign you out",
  deleteData: "Couldn't delete your data",
  deleteAccount: "Couldn't delete your account",
};

// Only a failed call to the server has a kind.
function adviceFor(error) {
  if (!error.kind) return FREE_SPACE_ADVICE;
  if (error.kind === "unauthorised") return "Sign in again, then delete it from Settings.";
  return "The server can't be reached, so nothing was deleted from this phone. Try again later.";
}

/** `perform(name)` asks first where that is due. `running` names the action under way, if any. */
export default function useAccountActions() {
  const { signOut, deleteData, deleteAccount } = useSession();
  const device = useDevice();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [running, setRunning] = useState(null);
  const jobs = { exportData: () => dispatch(shareExport()), signOut, deleteData, deleteAccount };

  async function perform(name) {
    if (QUESTIONS[name] && !(await confirm(QUESTIONS[name]))) return;
    setRunning(name);
    try {
      await jobs[name]();
    } catch (error) {
      if (!error.kind) device.reportError(error);
      toastProblem(FAILURES[name], adviceFor(error));
    }
    setRunning(null);
  }

  return { perform, running };
}
