import { View, useWindowDimensions } from "react-native";
import { usePresent } from "../../context/PresentContext";
import useStyles from "../../hooks/useStyles";
import { formatDate, formatHour } from "../../rules/format";
import { sleepAxis } from "../../rules/sleepAxis";
import Text from "../ui/Text";
import SleepBar from "./SleepBar";

const DATE_WIDTH = 50;
const TICK_WIDTH = 56;

const percent = (fraction) => `${100 * fraction}%`;

/** A row for each of `days`, newest on top. `colorOf` and `shapeOf` style a day's SleepBar. */
export default function SleepRows({ days, summary, colorOf, shapeOf = () => "night" }) {
  const styles = useStyles(stylesFor);
  const { uses24Hours } = usePresent();
  const { fontScale } = useWindowDimensions();
  const { ticks, placeOf } = sleepAxis(days);
  const dateWidth = DATE_WIDTH * Math.min(fontScale, 1.3);

  function placed(session) {
    const { at, width } = placeOf(session);
    return { position: "absolute", left: percent(at), width: percent(width) };
  }

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={[styles.axis, { left: dateWidth }]}>
        {ticks.map(({ clock, at }) => (
          <View key={clock} style={[styles.tick, { left: percent(at) }]}>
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
          <View style={styles.lane}>
            {day.night && (
              <SleepBar shape={shapeOf(day)} color={colorOf(day)} style={placed(day.night)} />
            )}
            {day.naps.map((nap) => (
              <SleepBar key={nap.start} shape="nap" style={placed(nap)} />
            ))}
          </View>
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
