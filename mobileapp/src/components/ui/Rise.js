import Motion from "./Motion";

const rising = (progress) => ({
  opacity: progress,
  transform: [{ translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [12, 0] }) }],
});

/** Fades in and rises as it appears. */
export default function Rise(props) {
  return <Motion durationMs={320} styleAt={rising} {...props} />;
}
