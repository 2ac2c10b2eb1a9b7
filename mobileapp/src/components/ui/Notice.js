import Info from "lucide-react-native/icons/info";
import { View } from "react-native";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import Glyph from "./Glyph";
import Text from "./Text";

const TONES = {
  calm: { ground: "tint", accent: "soft" },
  amber: { ground: "amberGround", accent: "amber" },
};

/** A strip of small print. `action` is a control that goes under it. */
export default function Notice({ title, tone = "calm", icon = Info, action, children }) {
  const styles = useStyles(stylesFor);
  const { colors } = useTheme();
  const { ground, accent } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[ground] }]}>
      <Glyph shape={icon} color={accent} size={18} />
      <View style={styles.words}>
        {title && (
          <Text variant="strong" color={accent}>
            {title}
          </Text>
        )}
        <Text variant="caption" color="soft">
          {children}
        </Text>
        {action}
      </View>
    </View>
  );
}

const stylesFor = ({ space, radius }) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    padding: space.medium,
    borderRadius: radius.control,
  },
  words: { flex: 1, alignItems: "flex-start" },
});
