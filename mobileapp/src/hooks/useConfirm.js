import ConfirmDialog from "../components/ui/ConfirmDialog";
import { useAsk } from "../context/DialogContext";

/** `await confirm({ title, message, action, cancel, destroys })` is true if the user agreed. */
export default function useConfirm() {
  const ask = useAsk();
  return async (question) => (await ask(ConfirmDialog, question)) === true;
}
