import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { View } from "react-native";
import Glyph from "../../components/ui/Glyph";
import useStyles from "../../hooks/useStyles";

/** A square thumbnail of `size` points, or any shape by its `style`. */
export default function Photo({ uri, size, style, ...props }) {
  const styles = useStyles(stylesFor);
  const [isBroken, setIsBroken] = useState(false);
  const frame = [styles.frame, { width: size, height: size }, style];

  if (isBroken) {
    return (
      <View accessible role="img" aria-label="The picture can't be shown" style={frame}>
        <Glyph shape={ImageOff} color="quiet" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      // The disk cache would hold one more copy, which deleting the photo would not reach.
      cachePolicy="memory"
      // Without this, iOS decodes each of 50 originals at full size to draw its thumbnail.
      enforceEarlyResizing={Boolean(size)}
      onError={() => setIsBroken(true)}
      style={frame}
      {...props}
    />
  );
}

const stylesFor = ({ colors, radius }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
});
