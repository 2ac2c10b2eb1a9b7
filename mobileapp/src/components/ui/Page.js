import { useState } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  useWindowDimensions,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useFieldInView from "../../hooks/useFieldInView";
import useStyles from "../../hooks/useStyles";
import TitleBar from "./TitleBar";

/**
 * The frame of every screen. It keeps content clear of the notch, the home bar and the keyboard.
 *
 * `kind` is "tab", "stack" (has a back button), "sheet" (has a close button) or "plain". The
 * `footer` stays in view under the content. A screen that brings its own list sets `scrolls` false.
 */
export default function Page({
  kind,
  footer,
  scrolls = true,
  refreshControl,
  children,
  ...titleBar
}) {
  const styles = useStyles(stylesFor);
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const fieldInView = useFieldInView();
  const [height, setHeight] = useState(window.height);

  // An iOS sheet starts below the notch, and the keyboard is measured from the top of the screen.
  const isLowered = kind === "sheet" && Platform.OS === "ios";
  const keyboardOffset = isLowered ? window.height - height : 0;

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.page, { paddingTop: isLowered ? 0 : insets.top }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={styles.fill}
      >
        {titleBar.title && <TitleBar kind={kind} {...titleBar} />}
        {scrolls ? (
          <ScrollView
            {...fieldInView}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
      {kind !== "tab" && <View style={[footer && styles.underFooter, { height: insets.bottom }]} />}
    </View>
  );
}

const stylesFor = ({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.medium,
    paddingHorizontal: space.gutter,
    paddingBottom: space.wide,
  },
  footer: {
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingVertical: space.medium,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  underFooter: { backgroundColor: colors.card },
});
