import { useCallback, useEffect, useRef } from "react";
import { Keyboard, TextInput } from "react-native";

// Leaves room for the field's error message.
const ROOM_BELOW = 40;

/** Props for a ScrollView that keep the field being typed in above the keyboard and the footer. */
export default function useFieldInView() {
  const scrollView = useRef(null);
  const visibleHeight = useRef(0);

  const showField = useCallback(() => {
    if (!Keyboard.isVisible() || !scrollView.current) return;
    const field = TextInput.State.currentlyFocusedInput();
    // On the screens underneath, the field is no descendant, and nothing is called back.
    field?.measureLayout(scrollView.current.getInnerViewRef(), (left, top, width, height) => {
      const y = top + height + ROOM_BELOW - visibleHeight.current;
      if (y > 0) scrollView.current?.scrollTo({ y });
    });
  }, []);

  // iOS shrinks the view before the keyboard has shown, and Android after.
  useEffect(() => {
    const keyboard = Keyboard.addListener("keyboardDidShow", showField);
    return () => keyboard.remove();
  }, [showField]);

  return {
    ref: scrollView,
    onLayout(event) {
      visibleHeight.current = event.nativeEvent.layout.height;
      showField();
    },
  };
}
