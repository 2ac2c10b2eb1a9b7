import { useRef } from "react";
import { Pressable } from "react-native";
import useStyles from "../../hooks/useStyles";

/** The base of every control: large enough for a thumb, and dimmed while pressed or disabled. */
export default function TouchTarget({ role = "button", disabled, onPress, style, ...props }) {
  const styles = useStyles(stylesFor);
  const isRunning = useRef(false);

  // The second half of a double tap must not save twice, so it is ignored until the first is done.
  function pressOnce() {
    if (isRunning.current) return;
    const work = onPress();
    if (!work?.finally) return;
    isRunning.current = true;
    work.finally(() => {
      isRunning.current = false;
    });
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={pressOnce}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const stylesFor = ({ size }) => ({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
