import { View, useWindowDimensions } from "react-native";
import useStyles from "../../../hooks/useStyles";

export const ROW_PICTURE_SIZE = 64;

// Points of screen width from which two choices fit beside the picture.
const ROOMY_WIDTH = 360;

/** The layout that a photo's row shares with the blank one that holds its place. */
export default function RowFrame({ picture, choices, children }) {
  const styles = useStyles(stylesFor);
  const { width, fontScale } = useWindowDimensions();
  const isRoomy = width / fontScale >= ROOMY_WIDTH;
  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        <View style={isRoomy && styles.spaced}>{picture}</View>
        <View style={styles.words}>
          {children}
          {isRoomy && choices}
        </View>
      </View>
      {!isRoomy && <View style={styles.below}>{choices}</View>}
    </View>
  );
}

const stylesFor = ({ space }) => ({
  frame: { paddingTop: space.medium, paddingBottom: space.tiny },
  row: { flexDirection: "row", gap: space.medium },
  spaced: { paddingBottom: space.small },
  words: { flex: 1 },
  below: { minHeight: space.small },
});
