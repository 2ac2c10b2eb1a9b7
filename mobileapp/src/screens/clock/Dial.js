import { StyleSheet, View } from "react-native";
import { Circle, G, Line, Path, Svg, Text as SvgText } from "react-native-svg";
import { usePresent } from "../../context/PresentContext";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import { formatHour } from "../../rules/format";
import { DAY_MINUTES } from "../../rules/time";

// The drawing's own units, with the dial's centre at 0, 0.
const WIDTH = 300;
const HEIGHT = 264;
const RING_RADII = { workdays: 76, daysOff: 95, ticks: 109 };
const RING_WIDTH = 14;
const HOUR_LABELS = [
  { hour: 0, x: 0, y: -119 },
  { hour: 6, x: 133, y: 4 },
  { hour: 12, x: 0, y: 128 },
  { hour: 18, x: -133, y: 4 },
];
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** Midnight is at the top. */
function pointAt(clock, radius) {
  const angle = (2 * Math.PI * clock) / DAY_MINUTES;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function Spot({ clock, radius, size, color }) {
  const { x, y } = pointAt(clock, radius);
  return <Circle cx={x} cy={y} r={size} fill={color} />;
}

function Arc({ middle, minutes, radius, width, color }) {
  // The round ends reach past the path, so it stops that much short of the true times.
  const capMinutes = (width / 2 / (2 * Math.PI * radius)) * DAY_MINUTES;
  const half = Math.max(0, Math.min(minutes, DAY_MINUTES) / 2 - capMinutes);
  const [from, through, to] = [-half, 0, half].map((step) => pointAt(middle + step, radius));
  const arcTo = ({ x, y }) => `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  return (
    <Path
      d={`M${from.x} ${from.y}${arcTo(through)}${arcTo(to)}`}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
    />
  );
}

function DayRing({ radius, color, sleep, meals }) {
  const { colors } = useTheme();
  return (
    <G>
      <Circle r={radius} fill="none" stroke={colors.heroTrack} strokeWidth={RING_WIDTH} />
      <Arc
        middle={sleep.midSleep}
        minutes={sleep.minutes}
        radius={radius}
        width={RING_WIDTH}
        color={color}
      />
      <Spot clock={sleep.midSleep} radius={radius} size={3.5} color={colors.hero} />
      {meals && <Spot clock={meals.first} radius={radius} size={4.5} color={colors.heroMeal} />}
      {meals && <Spot clock={meals.last} radius={radius} size={4.5} color={colors.heroMeal} />}
    </G>
  );
}

/** The 24-hour dial: workdays inside, days off outside, and the likely range on the rim. */
export default function Dial({ chronotype, eating, summary, children }) {
  const styles = useStyles(stylesFor);
  const { colors, type } = useTheme();
  const { uses24Hours } = usePresent();
  const { workdays, daysOff, correctedMidSleep, marginMinutes } = chronotype;

  return (
    <View accessible role="img" aria-label={summary} style={styles.dial}>
      <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}>
        {HOURS.map((hour) => {
          const [inner, outer] = [-2, 2].map((step) => pointAt(hour * 60, RING_RADII.ticks + step));
          return (
            <Line
              key={hour}
              x1={inner.x}
              y1={inner.y}
              x2={outer.x}
              y2={outer.y}
              stroke={colors.onHeroSoft}
              opacity={0.5}
            />
          );
        })}
        {HOUR_LABELS.map(({ hour, x, y }) => (
          <SvgText
            key={hour}
            x={x}
            y={y}
            textAnchor="middle"
            fontFamily={type.axis.fontFamily}
            fontSize={type.axis.fontSize}
            fill={colors.onHeroSoft}
          >
            {formatHour(hour * 60, uses24Hours).replace(":00", "")}
          </SvgText>
        ))}
        <DayRing
          radius={RING_RADII.daysOff}
          color={colors.heroDayOff}
          sleep={daysOff}
          meals={eating.daysOff}
        />
        <DayRing
          radius={RING_RADII.workdays}
          color={colors.heroWorkday}
          sleep={workdays}
          meals={eating.workdays}
        />
        <Arc
          middle={correctedMidSleep}
          minutes={2 * marginMinutes}
          radius={RING_RADII.ticks}
          width={2.5}
          color={colors.onHero}
        />
        <Spot
          clock={correctedMidSleep}
          radius={RING_RADII.ticks}
          size={4.5}
          color={colors.onHero}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>{children}</View>
    </View>
  );
}

const stylesFor = () => ({
  dial: { width: "100%", aspectRatio: WIDTH / HEIGHT },
  centre: { alignItems: "center", justifyContent: "center" },
});
