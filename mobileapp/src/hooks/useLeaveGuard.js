import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import useConfirm from "./useConfirm";

const DISCARD_CHANGES = {
  title: "Discard your changes?",
  message: "They have not been saved.",
  action: "Discard",
  cancel: "Keep editing",
};

/**
 * Asks before the close button, a swipe or Android's back button drops unsaved work. Returns a
 * function that leaves without asking, for after a save.
 */
export default function useLeaveGuard(hasUnsavedWork, question = DISCARD_CHANGES) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isFinished = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (isFinished.current || (await confirm({ ...question, destroys: true }))) {
      navigation.dispatch(data.action);
    }
  });

  return function leave() {
    if (isFinished.current) return;
    isFinished.current = true;
    navigation.goBack();
  };
}
