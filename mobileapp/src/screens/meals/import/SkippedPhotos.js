import { View } from "react-native";
import useStyles from "../../../hooks/useStyles";
import Photo from "../Photo";
import ImportGroup from "./ImportGroup";

const PICTURE_SIZE = 44;

export default function SkippedPhotos({ title, rows }) {
  const styles = useStyles(stylesFor);
  return (
    <ImportGroup title={title} count={rows.length}>
      <View aria-hidden style={styles.photos}>
        {rows.map(({ uri }) => (
          <Photo key={uri} uri={uri} size={PICTURE_SIZE} />
        ))}
      </View>
    </ImportGroup>
  );
}

const stylesFor = ({ space }) => ({
  photos: { flexDirection: "row", flexWrap: "wrap", gap: space.medium, opacity: 0.55 },
});
