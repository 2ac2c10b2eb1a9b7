import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing } from "react-native";
import useStyles from "../../hooks/useStyles";
import Bubble from "./Bubble";

const WAVE_MS = 1200;
// How far through the wave each dot is at its faintest.
const DOT_PHASES = [0.25, 0.5, 0.75];

/** Three dots that dim in turn, or stand still if the user has asked for less motion. */
export default function WritingBubble() {
  const styles = useStyles(stylesFor);
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const timing = { toValue: 1, duration: WAVE_MS, easing: Easing.linear, useNativeDriver: true };
    const wave = Animated.loop(Animated.timing(phase, timing));
    let isShown = true;
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isShown && !isReduced) wave.start();
    });
    return () => {
      isShown = false;
      wave.stop();
    };
  }, [phase]);

  const opacityAround = (faintest) =>
    phase.interpolate({
      inputRange: [faintest - 0.25, faintest, faintest + 0.25],
      outputRange: [1, 0.25, 1],
      extrapolate: "clamp",
    });

  return (
    <Bubble speaker="coach" accessible aria-label="The coach is typing" style={styles.dots}>
      {DOT_PHASES.map((faintest) => (
        <Animated.View key={faintest} style={[styles.dot, { opacity: opacityAround(faintest) }]} />
      ))}
    </Bubble>
  );
}

const stylesFor = ({ colors, space, radius }) => ({
  dots: { flexDirection: "row", gap: space.tiny, paddingVertical: space.large },
  dot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: colors.quiet },
});
