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
  const asked = useRef(0);

  const ask = useCallback(async (Component, props) => {
    Keyboard.dismiss();
    asked.current += 1;
    const answer = await new Promise((resolve) => {
      setDialog(<Component key={asked.current} {...props} onAnswer={resolve} />);
    });
    setDialog(null);
    return answer;
  }, []);

  return (
    <DialogContext value={ask}>
      {children}
      {dialog}
    </DialogContext>
  );
}
