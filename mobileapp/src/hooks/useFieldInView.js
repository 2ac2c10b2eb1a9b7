import { useEffect, useRef } from "react";
import { Keyboard, TextInput } from "react-native";

// Leaves room for the field's error message.
const ROOM_BELOW = 40;

/** Props for a ScrollView that keep the field being typed in above the keyboard and the footer. */
export default function useFieldInView() {
  const scrollView = useRef(null);
  const visibleHeight = useRef(0);

  useEffect(() => {
    function scrollAbove(left, top, width, height) {
      const y = top + height + ROOM_BELOW - visibleHeight.current;
      scrollView.current?.scrollTo({ y: Math.max(0, y) });
    }

    const keyboard = Keyboard.addListener("keyboardDidShow", () => {
      if (!scrollView.current) return;
      const field = TextInput.State.currentlyFocusedInput();
      // On the screens underneath, the field is no descendant, and nothing is called back.
      field?.measureLayout(scrollView.current.getInnerViewRef(), scrollAbove);
    });
    return () => keyboard.remove();
  }, []);

  return {
    ref: scrollView,
    onLayout(event) {
      visibleHeight.current = event.nativeEvent.layout.height;
    },
  };
}
