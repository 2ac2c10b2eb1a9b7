import useTheme from "../../hooks/useTheme";

/** Draws a Lucide icon in one of the theme's colours. */
export default function Glyph({ shape: Shape, color = "ink", size = 20, ...props }) {
  const { colors } = useTheme();
  return (
    <Shape aria-hidden color={colors[color]} size={size} style={{ flexShrink: 0 }} {...props} />
  );
}
