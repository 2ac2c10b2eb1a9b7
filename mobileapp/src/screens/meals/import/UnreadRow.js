import { View } from "react-native";
import useStyles from "../../../hooks/useStyles";
import RowFrame, { ROW_PICTURE_SIZE } from "./RowFrame";

export default function UnreadRow() {
  const styles = useStyles(stylesFor);
  return (
    <RowFrame picture={<View style={[styles.blank, styles.picture]} />}>
      <View style={[styles.blank, styles.line, { width: "60%" }]} />
      <View style={[styles.blank, styles.line, { width: "35%" }]} />
    </RowFrame>
  );
}

const stylesFor = ({ colors, space, radius }) => ({
  blank: { borderRadius: radius.control, backgroundColor: colors.sunken },
  picture: { width: ROW_PICTURE_SIZE, height: ROW_PICTURE_SIZE },
  line: { height: space.medium, marginTop: space.medium },
});
