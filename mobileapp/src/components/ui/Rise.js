import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated } from "react-native";

const DURATION_MS = 320;
const DISTANCE = 12;

/** The app's one motion: content fades in and rises, unless the user has asked for less motion. */
export default function Rise({ style, ...props }) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const rise = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      useNativeDriver: true,
    });
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      isReduced ? progress.setValue(1) : rise.start(),
    );
    return rise.stop;
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [DISTANCE, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...props} />
  );
}
