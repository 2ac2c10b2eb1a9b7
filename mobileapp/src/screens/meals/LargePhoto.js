import { useState } from "react";
import useStyles from "../../hooks/useStyles";
import Photo from "./Photo";

// Width over height. The frame follows the photo between these, so the form stays in reach.
const TALLEST = 1;
const WIDEST = 2;
const USUAL = 4 / 3;

export default function LargePhoto({ uri }) {
  const styles = useStyles(stylesFor);
  const [shape, setShape] = useState(USUAL);
  return (
    <Photo
      accessible
      accessibilityLabel="Photo of the meal"
      uri={uri}
      contentFit="contain"
      onLoad={({ source }) => setShape(source.width / source.height)}
      style={[styles.frame, { aspectRatio: Math.min(Math.max(shape, TALLEST), WIDEST) }]}
    />
  );
}

const stylesFor = ({ radius }) => ({
  frame: { width: "100%", borderRadius: radius.card },
});
