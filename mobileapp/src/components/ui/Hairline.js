import { View } from "react-native";
import useStyles from "../../hooks/useStyles";

export default function Hairline() {
  const styles = useStyles(stylesFor);
  return <View style={styles.line} />;
}

const stylesFor = ({ colors }) => ({
  line: { height: 1, backgroundColor: colors.line },
});
