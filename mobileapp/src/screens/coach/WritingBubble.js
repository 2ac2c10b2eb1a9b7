import Motion from "../../components/ui/Motion";
import useStyles from "../../hooks/useStyles";
import Bubble from "./Bubble";

// Each dot is at its faintest at another point of the loop.
const DOTS = [0.25, 0.5, 0.75].map((faintest) => (progress) => ({
  opacity: progress.interpolate({
    inputRange: [faintest - 0.25, faintest, faintest + 0.25],
    outputRange: [1, 0.25, 1],
    extrapolate: "clamp",
  }),
}));

export default function WritingBubble() {
  const styles = useStyles(stylesFor);
  return (
    <Bubble speaker="coach" accessible aria-label="The coach is typing" style={styles.dots}>
      {DOTS.map((dimming, index) => (
        <Motion key={index} loops durationMs={1200} styleAt={dimming} style={styles.dot} />
      ))}
    </Bubble>
  );
}

const stylesFor = ({ colors, space, radius }) => ({
  dots: { flexDirection: "row", gap: space.tiny, paddingVertical: space.large },
  dot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: colors.quiet },
});
