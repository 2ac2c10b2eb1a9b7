import { View } from "react-native";
import useStyles from "../../hooks/useStyles";

export default function PillRow(props) {
  const styles = useStyles(stylesFor);
  return <View style={styles.row} {...props} />;
}

const stylesFor = ({ space }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.small },
});
