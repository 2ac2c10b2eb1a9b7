import { View } from "react-native";
import { Line, Svg } from "react-native-svg";
import Text from "../../components/ui/Text";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import { formatDate } from "../../rules/format";
import { HIGH_JETLAG_HOURS } from "../../rules/socialJetlag";

const PLOT_HEIGHT = 72;
const LOWEST_TOP_HOURS = 2.5;
const LINE_LABEL_WIDTH = 30;

function describe({ firstDate, jetlag }) {
  const figure = jetlag ? `${jetlag.hours.toFixed(1)} hours` : "no figure";
  return `week from ${formatDate(firstDate, "dayMonth")}, ${figure}`;
}

/** A bar a week, against the line from which social jetlag counts as high. */
export default function JetlagBars({ weeks }) {
  const styles = useStyles(stylesFor);
  const { colors } = useTheme();
  const topHours = Math.max(LOWEST_TOP_HOURS, ...weeks.map((week) => week.jetlag?.hours ?? 0));
  const heightOf = (hours) => (PLOT_HEIGHT * hours) / topHours;

  return (
    <View
      accessible
      role="img"
      aria-label={`Social jetlag by week: ${weeks.map(describe).join("; ")}`}
    >
      <View style={[styles.columns, styles.plot]}>
        <View style={[styles.line, { bottom: heightOf(HIGH_JETLAG_HOURS) }]}>
          <Svg height={2} style={styles.dashes}>
            <Line x2="100%" y1={1} y2={1} stroke={colors.amber} strokeDasharray="3 3" />
          </Svg>
          <Text variant="axis" color="quiet" style={styles.lineLabel}>
            {HIGH_JETLAG_HOURS} h
          </Text>
        </View>
        {weeks.map(({ firstDate, jetlag }) => (
          <View key={firstDate} style={styles.column}>
            {jetlag && (
              <View
                style={[
                  styles.bar,
                  jetlag.isHigh && styles.high,
                  { height: heightOf(jetlag.hours) },
                ]}
              />
            )}
          </View>
        ))}
      </View>
      <View style={styles.columns}>
        {weeks.map(({ firstDate, jetlag }) => (
          <View key={firstDate} style={styles.column}>
            <Text variant="label" color={jetlag ? "ink" : "quiet"}>
              {jetlag ? jetlag.hours.toFixed(1) : "—"}
            </Text>
            <Text variant="axis" color="quiet" centred>
              {formatDate(firstDate, "dayMonth")}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const stylesFor = ({ colors, space }) => ({
  columns: { flexDirection: "row", alignItems: "flex-end", paddingRight: LINE_LABEL_WIDTH },
  plot: { height: PLOT_HEIGHT, marginBottom: space.tiny },
  column: { flex: 1, alignItems: "center" },
  bar: { width: "66%", minHeight: 2, borderRadius: 6, backgroundColor: colors.brand },
  high: { backgroundColor: colors.amber },
  line: {
    position: "absolute",
    left: 0,
    right: 0,
    height: space.gutter,
    marginBottom: -space.gutter / 2,
    flexDirection: "row",
    alignItems: "center",
  },
  dashes: { flex: 1 },
  lineLabel: { width: LINE_LABEL_WIDTH, textAlign: "right" },
});
