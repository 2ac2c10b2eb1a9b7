import { toastDone } from "../components/ui/Toasts";
import useConfirm from "./useConfirm";

/**
 * `await askToDelete({ title, message, done, run })` asks, runs the store mutation that `run`
 * starts, and shows `done`. It is true once the record has gone.
 */
export default function useDeletion() {
  const confirm = useConfirm();
  return async function askToDelete({ title, message, done, run }) {
    if (!(await confirm({ title, message, action: "Delete", destroys: true }))) return false;
    const { error } = await run();
    if (!error) toastDone(done);
    return !error;
  };
}
