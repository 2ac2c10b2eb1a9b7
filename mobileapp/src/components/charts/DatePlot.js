import { useState } from "react";
import { View } from "react-native";
import { Circle, G, Line, Polygon, Polyline, Svg } from "react-native-svg";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import Spread from "../ui/Spread";
import Text from "../ui/Text";

const PLOT_HEIGHT = 104;
const MARGIN = 8;

/** Splits a list at its nulls. */
function unbrokenRuns(points) {
  const runs = [[]];
  for (const point of points) {
    if (point) runs.at(-1).push(point);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

function JoinedRun({ run, color }) {
  const line = run.map(({ x, y }) => `${x},${y}`).join(" ");
  const floor = PLOT_HEIGHT - MARGIN;
  const area = `${run[0].x},${floor} ${line} ${run.at(-1).x},${floor}`;
  return (
    <G>
      <Polygon points={area} fill={color} fillOpacity={0.12} />
      <Polyline points={line} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
    </G>
  );
}

/**
 * One value a date, as dots or `isJoined` into a line. A null is a gap. The scale runs from `low`
 * to `high`, and `ends` names the first and last date.
 */
export default function DatePlot({ values, low, high, ends, color, isJoined, summary }) {
  const styles = useStyles(stylesFor);
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const levels = [high, (low + high) / 2, low];
  const xOf = (index) => MARGIN + ((width - 2 * MARGIN) * index) / (values.length - 1);
  const yOf = (value) => MARGIN + ((PLOT_HEIGHT - 2 * MARGIN) * (high - value)) / (high - low);
  const runs = unbrokenRuns(
    values.map((value, index) => (value === null ? null : { index, x: xOf(index), y: yOf(value) })),
  );
  const dots = isJoined ? runs.map((run) => run.at(-1)) : runs.flat();

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.levels}>
        {levels.map((level) => (
          <Text key={level} variant="axis" color="quiet">
            {level}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={PLOT_HEIGHT}>
          {levels.map((level) => (
            <Line key={level} x2={width} y1={yOf(level)} y2={yOf(level)} stroke={colors.line} />
          ))}
          {isJoined &&
            runs.map((run) => <JoinedRun key={run[0].index} run={run} color={colors[color]} />)}
          {dots.map(({ index, x, y }) => (
            <Circle key={index} cx={x} cy={y} r={4} fill={colors[color]} />
          ))}
        </Svg>
        <Spread>
          {ends.map((end) => (
            <Text key={end} variant="axis" color="quiet">
              {end}
            </Text>
          ))}
        </Spread>
      </View>
    </View>
  );
}

const stylesFor = ({ space }) => ({
  chart: { flexDirection: "row", gap: space.small },
  levels: { height: PLOT_HEIGHT, justifyContent: "space-between" },
  plot: { flex: 1 },
});
