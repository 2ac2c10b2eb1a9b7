import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { AccessibilityInfo, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import Toast from "react-native-toast-message";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import Glyph from "./Glyph";
import Text from "./Text";

function show(type, title, detail) {
  Toast.show({ type, text1: title, text2: detail, visibilityTime: detail ? 5000 : 2500 });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

export const toastDone = (title, detail) => show("done", title, detail);
export const toastProblem = (title, detail) => show("problem", title, detail);

function ToastCard({ icon, text1, text2, isVisible }) {
  const styles = useStyles(stylesFor);
  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <Glyph shape={icon} color="page" />
      <View style={styles.words}>
        <Text variant="strong" color="page">
          {text1}
        </Text>
        {text2 && (
          <Text variant="caption" color="page">
            {text2}
          </Text>
        )}
      </View>
    </View>
  );
}

const CARDS = {
  done: (toast) => <ToastCard icon={CircleCheck} {...toast} />,
  problem: (toast) => <ToastCard icon={CircleAlert} {...toast} />,
};

export default function Toasts() {
  const insets = useSafeAreaInsets();
  const { space } = useTheme();
  // At the top, a toast is clear of the keyboard and of a form's buttons.
  const toasts = <Toast config={CARDS} type="done" topOffset={insets.top + space.medium} />;

  // On iOS a sheet covers the app's root view, and the toast has to stay above it.
  if (Platform.OS !== "ios") return toasts;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toasts}
    </FullWindowOverlay>
  );
}

const stylesFor = ({ colors, space, radius }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    maxWidth: "90%",
    paddingHorizontal: space.large,
    paddingVertical: space.medium,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
    pointerEvents: "none",
  },
  words: { flexShrink: 1 },
});
