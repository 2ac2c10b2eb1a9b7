import { useEffect, useMemo, useState } from "react";
import { AccessibilityInfo, Animated } from "react-native";

/**
 * A view whose `styleAt(progress)` runs from 0 to 1, once or in a loop. If the user has asked the
 * phone for less motion, it stands at 1.
 */
export default function Motion({ durationMs, loops = false, styleAt, style, ...props }) {
  const [progress] = useState(() => new Animated.Value(0));
  const movingStyle = useMemo(() => styleAt(progress), [progress, styleAt]);

  useEffect(() => {
    const once = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      useNativeDriver: true,
    });
    const animation = loops ? Animated.loop(once) : once;
    let isShown = true;
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) progress.setValue(1);
      else if (isShown) animation.start();
    });
    return () => {
      isShown = false;
      animation.stop();
    };
  }, [durationMs, loops, progress]);

  return <Animated.View style={[style, movingStyle]} {...props} />;
}
