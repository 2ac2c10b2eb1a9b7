import { useState } from "react";
import { shallowEqual } from "react-redux";
import { toastDone } from "../../components/ui/Toasts";
import useConfirm from "../../hooks/useConfirm";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import { wallTimeOf } from "../../rules/time";

/**
 * The form of a sheet that saves one amount at one time. Its values are `{ text, date, clock }`.
 * `read(text)` gives the amount or null, and `write(amount, wallTime)` runs a store mutation.
 */
export default function useAmountForm({ noun, initial, read, write }) {
  const confirm = useConfirm();
  const [opened] = useState(initial);
  const [values, setValues] = useState(initial);
  const [attempt, setAttempt] = useState({});
  const leave = useLeaveGuard(!shallowEqual(values, opened));

  async function finishWith(mutation, message) {
    setAttempt({ isBusy: true });
    const { error } = await mutation;
    if (error) {
      setAttempt({ refusal: error.refusal });
    } else {
      toastDone(message);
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
    async save() {
      const amount = read(values.text);
      if (amount === null) setAttempt({ isUnreadable: true });
      else await finishWith(write(amount, wallTimeOf(values.date, values.clock)), `${noun} saved`);
    },
    async remove(question, mutate) {
      const isSure = await confirm({ ...question, action: "Delete", destroys: true });
      if (isSure) await finishWith(mutate(), `${noun} deleted`);
    },
  };
}
