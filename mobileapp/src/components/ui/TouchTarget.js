import { Pressable } from "react-native";
import useStyles from "../../hooks/useStyles";

/** The base of every control: large enough for a thumb, and dimmed while pressed or disabled. */
export default function TouchTarget({ role = "button", disabled, style, ...props }) {
  const styles = useStyles(stylesFor);
  return (
    <Pressable
      role={role}
      disabled={disabled}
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
