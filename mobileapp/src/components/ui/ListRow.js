import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import useStyles from "../../hooks/useStyles";
import Glyph from "./Glyph";
import Spread from "./Spread";
import TouchTarget from "./TouchTarget";
import Text from "./Text";

/** A row of a RowGroup. With `onPress` it is a button; `control` sits at its end. */
export default function ListRow({ title, value, detail, icon, color, control, onPress, ...props }) {
  const styles = useStyles(stylesFor);
  const Frame = onPress ? TouchTarget : View;
  return (
    <Frame style={styles.row} onPress={onPress} {...props}>
      {icon && <Glyph shape={icon} color={color ?? "brand"} />}
      <View style={styles.words}>
        <Spread>
          <Text variant="strong" color={color}>
            {title}
          </Text>
          {value && <Text color="soft">{value}</Text>}
        </Spread>
        {detail && (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        )}
      </View>
      {control ?? (onPress && <Glyph shape={ChevronRight} color="quiet" size={18} />)}
    </Frame>
  );
}

const stylesFor = ({ space }) => ({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    paddingVertical: space.medium,
  },
  words: { flex: 1 },
});
