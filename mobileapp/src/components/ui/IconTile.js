import { View } from "react-native";
import useStyles from "../../hooks/useStyles";
import Glyph from "./Glyph";

export default function IconTile({ icon, size = 56 }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Glyph shape={icon} color="brand" size={size * 0.45} />
    </View>
  );
}

const stylesFor = ({ colors, radius }) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
