import { View } from "react-native";
import useStyles from "../../hooks/useStyles";

/** `speaker` is "user" or "coach". */
export default function Bubble({ speaker, style, ...props }) {
  const styles = useStyles(stylesFor);
  return <View style={[styles.bubble, styles[speaker], style]} {...props} />;
}

const stylesFor = ({ colors, space, radius }) => ({
  bubble: {
    maxWidth: "88%",
    paddingHorizontal: 14,
    paddingVertical: space.medium,
    borderRadius: radius.card,
  },
  user: { alignSelf: "flex-end", borderBottomRightRadius: 4, backgroundColor: colors.brand },
  coach: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: 4,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
});
