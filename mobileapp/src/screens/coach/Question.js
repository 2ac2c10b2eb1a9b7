import { View } from "react-native";
import { useSelector } from "react-redux";
import Text from "../../components/ui/Text";
import useStyles from "../../hooks/useStyles";
import { selectOutbox } from "../../store/outbox";
import Bubble from "./Bubble";

const STATUS_NOTES = {
  pending: "Pending",
  failed: "Not sent",
};

export default function Question({ message: { text, status } }) {
  const styles = useStyles(stylesFor);
  const { isOnline, problem } = useSelector(selectOutbox);
  const isHeldUp = status === "pending" && (!isOnline || problem !== null);
  return (
    <View>
      <Bubble speaker="user">
        <Text selectable aria-label={`You: ${text}`} color="onBrand">
          {text}
        </Text>
      </Bubble>
      {(isHeldUp || status === "failed") && (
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
