import { useNavigation } from "@react-navigation/native";
import SleepBar from "../../components/charts/SleepBar";
import SleepRows from "../../components/charts/SleepRows";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Text from "../../components/ui/Text";
import useStyles from "../../hooks/useStyles";
import { countedNights } from "../../rules/clockDays";
import { countOf, formatLength } from "../../rules/format";
import { SHORTEST_NIGHT_MINUTES } from "../../rules/nights";
import Key from "./Key";

const KEY = [
  { label: "Workday", shape: "night", color: "workday" },
  { label: "Day off", shape: "dayOff", color: "dayOff" },
  { label: "Nap", shape: "nap" },
  { label: "Left out", shape: "leftOut" },
];

const colorOf = (day) => (day.isDayOff ? "dayOff" : "workday");

function shapeOf(day) {
  if (day.leftOut) return "leftOut";
  return day.isDayOff ? "dayOff" : "night";
}

function summaryOf(days) {
  const { workdays, daysOff } = countedNights(days);
  return [
    `Chart of ${countOf(workdays.length, "workday night")}`,
    countOf(daysOff.length, "day-off night"),
    `${days.filter((day) => day.night && day.leftOut).length} left out`,
    `and ${countOf(days.flatMap((day) => day.naps).length, "nap")}. See all lists each one.`,
  ].join(", ");
}

function footnoteOf(days) {
  const missing = days.filter((day) => !day.night).length;
  const hasNaps = days.some((day) => day.naps.length > 0);
  return [
    missing > 0 && `No night on ${countOf(missing, "date")}.`,
    hasNaps &&
      `A night is a date's longest sleep, if it lasts ${formatLength(SHORTEST_NIGHT_MINUTES)} or more. Naps are not counted.`,
  ]
    .filter(Boolean)
    .join(" ");
}

export default function NightsCard({ days }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const footnote = footnoteOf(days);
  const entries = KEY.map(({ label, ...bar }) => ({
    label,
    sample: <SleepBar {...bar} style={styles.sample} />,
  }));

  const seeAll = (
    <Button
      kind="plain"
      label="See all"
      style={styles.seeAll}
      onPress={() => navigation.navigate("Nights")}
    />
  );

  return (
    <Card title="Your nights" aside={seeAll} style={styles.card}>
      <SleepRows days={days} colorOf={colorOf} shapeOf={shapeOf} summary={summaryOf(days)} />
      <Key entries={entries} color="quiet" />
      {footnote !== "" && (
        <Text variant="caption" color="quiet" centred>
          {footnote}
        </Text>
      )}
    </Card>
  );
}

const stylesFor = ({ space }) => ({
  card: { paddingTop: space.tiny, gap: space.small },
  seeAll: { paddingHorizontal: 0 },
  sample: { width: 20 },
});
