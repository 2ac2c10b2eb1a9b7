import { View } from "react-native";
import useStyles from "../../hooks/useStyles";

/** Puts its children at either end of a line, or on two lines when large text needs the room. */
export default function Spread(props) {
  const styles = useStyles(stylesFor);
  return <View style={styles.line} {...props} />;
}

const stylesFor = ({ space }) => ({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.medium,
  },
});
