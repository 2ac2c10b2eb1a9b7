import { useState } from "react";
import { shallowEqual } from "react-redux";
import { toastDone } from "../../components/ui/Toasts";
import useDeletion from "../../hooks/useDeletion";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import { wallTimeOf } from "../../rules/time";

/**
 * The form of a sheet that saves one amount at one time. Its values are `{ text, date, clock }`.
 * `read(text)` gives the amount or null, and `write(amount, wallTime)` runs a store mutation.
 */
export default function useAmountForm({ noun, initial, read, write }) {
  const askToDelete = useDeletion();
  const [opened] = useState(initial);
  const [values, setValues] = useState(initial);
  const [attempt, setAttempt] = useState({});
  const leave = useLeaveGuard(!shallowEqual(values, opened));

  async function save() {
    const amount = read(values.text);
    setAttempt({ isUnreadable: amount === null, isBusy: amount !== null });
    if (amount === null) return;

    const { error } = await write(amount, wallTimeOf(values.date, values.clock));
    if (error) {
      setAttempt({ refusal: error.refusal });
    } else {
      toastDone(`${noun} saved`);
      leave();
    }
  }

  return {
    ...values,
    ...attempt,
    edit(changes) {
      setAttempt({});
      setValues((current) => ({ ...current, ...changes }));
    },
    save,
    async remove(question, run) {
      if (await askToDelete({ ...question, done: `${noun} deleted`, run })) leave();
    },
  };
}
