import { View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";

/** A ring that fills clockwise with a score from 0 to 100, round its children. */
export default function ScoreArc({ score, size, color, trackColor, children }) {
  const styles = useStyles(stylesFor);
  const { colors } = useTheme();
  const strokeWidth = size / 11;
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: "none" };
  const length = 2 * Math.PI * circle.r;

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={colors[trackColor]} />
        {score > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={`${(length * score) / 100} ${length}`}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const stylesFor = () => ({
  frame: { alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute" },
});
