import { Children } from "react";
import { View, useWindowDimensions } from "react-native";
import useStyles from "../../hooks/useStyles";

const NARROWEST_HALF = 130;

/** Two equal halves side by side, or one above the other when the text would not fit. */
export default function Pair({ narrowest = NARROWEST_HALF, children }) {
  const styles = useStyles(stylesFor);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.pair}>
      {Children.map(children, (half) => (
        <View style={[styles.half, { flexBasis: narrowest * fontScale }]}>{half}</View>
      ))}
    </View>
  );
}

const stylesFor = ({ space }) => ({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.medium },
  half: { flexGrow: 1, flexShrink: 1 },
});
