import { View } from "react-native";
import useStyles from "../../hooks/useStyles";
import Meter from "./Meter";
import Spread from "./Spread";
import Text from "./Text";

/** How far a count has come towards what is needed: "1 of 2". */
export default function Tally({ label, count, needed }) {
  const styles = useStyles(stylesFor);
  const progress = count > needed ? `${count}, enough` : `${count} of ${needed}`;
  return (
    <View accessible aria-label={`${label}: ${progress}`} style={styles.tally}>
      <Spread>
        <Text variant="strong">{label}</Text>
        <Text color="soft">{progress}</Text>
      </Spread>
      <Meter label={label} done={count} total={needed} />
    </View>
  );
}

const stylesFor = ({ space }) => ({
  tally: { gap: space.tiny },
});
