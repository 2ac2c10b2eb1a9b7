import { View } from "react-native";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import Glyph from "./Glyph";
import Text from "./Text";

const TONES = {
  neutral: { ground: "sunken", text: "soft" },
  brand: { ground: "tint", text: "brand" },
  solid: { ground: "brand", text: "onBrand" },
  amber: { ground: "amberGround", text: "amber" },
  hero: { ground: "heroTrack", text: "onHero" },
};

export default function Badge({ label, tone = "neutral", icon }) {
  const styles = useStyles(stylesFor);
  const { colors } = useTheme();
  const { ground, text } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      {icon && <Glyph shape={icon} color={text} size={14} />}
      <Text variant="captionStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const stylesFor = ({ space, radius }) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
