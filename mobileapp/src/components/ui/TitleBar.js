import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import useStyles from "../../hooks/useStyles";
import IconButton from "./IconButton";
import Text from "./Text";

const EXITS = {
  stack: { icon: ChevronLeft, label: "Back" },
  sheet: { icon: X, label: "Close" },
};

export default function TitleBar({ kind, title, subtitle, action }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const exit = EXITS[kind];
  return (
    <View style={styles.bar}>
      {exit ? (
        <IconButton {...exit} onPress={() => navigation.goBack()} />
      ) : (
        <View style={styles.accent} />
      )}
      <View style={styles.words}>
        <Text role="heading" variant={exit ? "heading" : "title"} numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const stylesFor = ({ colors, space, radius }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    paddingHorizontal: space.gutter,
    paddingTop: space.large,
    paddingBottom: space.medium,
  },
  accent: {
    width: 4,
    alignSelf: "stretch",
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
  words: { flex: 1 },
});
