import { createContext, useCallback, useContext, useRef, useState } from "react";
import { Keyboard } from "react-native";

const DialogContext = createContext(null);

/**
 * `await ask(SomeDialog, props)` shows the dialog over every screen and sheet, and gives what it
 * passes to its `onAnswer`: null when the user backs out.
 */
export const useAsk = () => useContext(DialogContext);

export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const asked = useRef({ count: 0 });

  const ask = useCallback(async (Component, props) => {
    Keyboard.dismiss();
    // One dialog shows at a time, so a new one backs out of the last.
    asked.current.answer?.(null);
    const count = asked.current.count + 1;
    const result = await new Promise((answer) => {
      asked.current = { count, answer };
      setDialog(<Component key={count} {...props} onAnswer={answer} />);
    });
    if (asked.current.count === count) setDialog(null);
    return result;
  }, []);

  return (
    <DialogContext value={ask}>
      {children}
      {dialog}
    </DialogContext>
  );
}
