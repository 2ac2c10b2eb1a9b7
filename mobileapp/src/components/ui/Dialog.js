import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import useStyles from "../../hooks/useStyles";
import Button from "./Button";
import Rise from "./Rise";
import Text from "./Text";

/** The centred frame of every dialog. Open one through useAsk. Its buttons stay in view. */
export default function Dialog({ title, action, cancel = "Cancel", onDismiss, children }) {
  const styles = useStyles(stylesFor);
  const content = (
    <View style={styles.backdrop} onAccessibilityEscape={onDismiss}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <Rise role="dialog" aria-label={title} aria-modal style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" centred>
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          {action}
          <Button label={cancel} kind="plain" onPress={onDismiss} />
        </View>
      </Rise>
    </View>
  );

  // iOS will not present a Modal from the root while a sheet is open.
  if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      {content}
    </Modal>
  );
}

const stylesFor = ({ colors, space, radius }) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.large,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: "100%",
    maxWidth: 360,
    maxHeight: "85%",
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
  content: { gap: space.medium, padding: space.gutter, paddingBottom: 0 },
  buttons: { gap: space.tiny, paddingHorizontal: space.gutter, paddingVertical: space.medium },
});
