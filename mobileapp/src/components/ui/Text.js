import { Text as NativeText } from "react-native";
import useTheme from "../../hooks/useTheme";

// Large type and labels in fixed rows grow less with the phone's text size than running text does.
const GROWTH_LIMITS = { score: 1.1, display: 1.2, title: 1.3, heading: 1.5, axis: 1.3, label: 1.3 };

/** `variant` names one of the theme's type styles, and `color` one of its colours. */
export default function Text({ variant = "body", color = "ink", centred, style, ...props }) {
  const { type, colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={GROWTH_LIMITS[variant] ?? 2}
      style={[type[variant], { color: colors[color] }, centred && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
