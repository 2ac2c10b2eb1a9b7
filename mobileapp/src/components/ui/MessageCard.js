import { View } from "react-native";
import useStyles from "../../hooks/useStyles";
import Card from "./Card";
import IconTile from "./IconTile";
import Text from "./Text";

/** An empty or error state. Its children are the way on. */
export default function MessageCard({ icon, title, message, children }) {
  const styles = useStyles(stylesFor);
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} />
      <View style={styles.words}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="soft">{message}</Text>
      </View>
      {children}
    </Card>
  );
}

const stylesFor = ({ space }) => ({
  card: { gap: space.large, padding: space.wide },
  words: { gap: space.tiny },
});
