import { View } from "react-native";
import Text from "../../components/ui/Text";
import useStyles from "../../hooks/useStyles";
import Bubble from "./Bubble";

const STATUS_NOTES = {
  pending: "Pending",
  failed: "Not sent. Try asking in other words.",
};

export default function Question({ message: { text, status } }) {
  const styles = useStyles(stylesFor);
  return (
    <View>
      <Bubble speaker="user">
        <Text selectable aria-label={`You: ${text}`} color="onBrand">
          {text}
        </Text>
      </Bubble>
      {status !== "sent" && (
        <Text variant="caption" color={status === "failed" ? "error" : "quiet"} style={styles.note}>
          {STATUS_NOTES[status]}
        </Text>
      )}
    </View>
  );
}

const stylesFor = ({ space }) => ({
  note: { marginTop: space.tiny, textAlign: "right" },
});
