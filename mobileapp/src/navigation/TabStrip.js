import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import House from "lucide-react-native/icons/house";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Utensils from "lucide-react-native/icons/utensils";
import { Platform, View } from "react-native";
import Glyph from "../components/ui/Glyph";
import Text from "../components/ui/Text";
import TouchTarget from "../components/ui/TouchTarget";
import { useDevice } from "../context/DeviceContext";
import useStyles from "../hooks/useStyles";

const TAB_GLYPHS = {
  Home: House,
  Clock,
  Meals: Utensils,
  Habits: CircleCheck,
  Coach: MessageCircle,
};

// iOS has no role for a tab, and VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export default function TabStrip({ state, navigation, insets }) {
  const styles = useStyles(stylesFor);
  const { haptics } = useDevice();

  function open(route) {
    haptics.tick();
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.strip, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isOpen = index === state.index;
        return (
          <TouchTarget
            key={route.key}
            role={TAB_ROLE}
            aria-label={TAB_ROLE === "tab" ? route.name : `${route.name} tab`}
            aria-selected={isOpen}
            onPress={() => open(route)}
            style={styles.tab}
          >
            <View style={[styles.chip, isOpen && styles.openChip]}>
              <Glyph shape={TAB_GLYPHS[route.name]} color={isOpen ? "onBrand" : "quiet"} />
            </View>
            <Text variant="label" color={isOpen ? "brand" : "quiet"} numberOfLines={1}>
              {route.name}
            </Text>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const stylesFor = ({ colors, space }) => ({
  strip: {
    flexDirection: "row",
    paddingHorizontal: space.tiny,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: "center", gap: space.tiny, paddingVertical: 10 },
  chip: {
    width: 44,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    backgroundColor: colors.sunken,
  },
  openChip: { backgroundColor: colors.brand },
});
