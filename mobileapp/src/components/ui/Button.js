import { ActivityIndicator } from "react-native";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import Glyph from "./Glyph";
import TouchTarget from "./TouchTarget";
import Text from "./Text";

const KINDS = {
  solid: { ground: "brand", text: "onBrand" },
  soft: { ground: "tint", text: "brand" },
  plain: { text: "brand" },
  danger: { ground: "errorGround", text: "error" },
};

export default function Button({ label, kind = "solid", icon, busy, disabled, style, ...props }) {
  const styles = useStyles(stylesFor);
  const { colors } = useTheme();
  const { ground, text } = KINDS[kind];
  return (
    <TouchTarget
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: colors[ground] }, style]}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[text]} />}
      {icon && !busy && <Glyph shape={icon} color={text} size={18} />}
      <Text variant="strong" color={text} centred style={styles.label}>
        {label}
      </Text>
    </TouchTarget>
  );
}

const stylesFor = ({ space, radius, size }) => ({
  button: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
