import { View, useWindowDimensions } from "react-native";
import { usePresent } from "../../context/PresentContext";
import useStyles from "../../hooks/useStyles";
import { formatDate, formatHour } from "../../rules/format";
import Text from "../ui/Text";

const DATE_WIDTH = 50;
const TICK_WIDTH = 56;

export const asPercent = (fraction) => `${100 * fraction}%`;

/**
 * A lane for each of `days`, newest on top, under an axis of clock times. `children` is a function
 * that draws a day's lane. Each tick is `{ clock, at }`, where `at` is a fraction of the width.
 */
export default function DateRows({ days, ticks, summary, children }) {
  const styles = useStyles(stylesFor);
  const { uses24Hours } = usePresent();
  const { fontScale } = useWindowDimensions();
  const dateWidth = DATE_WIDTH * Math.min(fontScale, 1.3);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={[styles.axis, { left: dateWidth }]}>
        {ticks.map(({ clock, at }) => (
          <View key={clock} style={[styles.tick, { left: asPercent(at) }]}>
            <Text variant="axis" color="quiet">
              {formatHour(clock, uses24Hours)}
            </Text>
            <View style={styles.gridLine} />
          </View>
        ))}
      </View>
      {[...days].reverse().map((day) => (
        <View key={day.date} style={styles.row}>
          <Text variant="axis" color="quiet" numberOfLines={1} style={{ width: dateWidth }}>
            {formatDate(day.date, "weekdayDay")}
          </Text>
          <View style={styles.lane}>{children(day)}</View>
        </View>
      ))}
    </View>
  );
}

const stylesFor = ({ colors, space }) => ({
  chart: { gap: 1, paddingTop: space.wide, marginRight: space.small },
  axis: { position: "absolute", top: 0, right: 0, bottom: 0 },
  tick: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    alignItems: "center",
    gap: space.tiny,
  },
  gridLine: { flex: 1, width: 1, backgroundColor: colors.line },
  row: { flexDirection: "row" },
  lane: { flex: 1, justifyContent: "center" },
});
