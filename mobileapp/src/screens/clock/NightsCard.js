import { useNavigation } from "@react-navigation/native";
import SleepBar from "../../components/charts/SleepBar";
import SleepRows from "../../components/charts/SleepRows";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Text from "../../components/ui/Text";
import useStyles from "../../hooks/useStyles";
import { countedNights } from "../../rules/clockDays";
import { countOf } from "../../rules/format";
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

export default function NightsCard({ days }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const missing = days.filter((day) => !day.night).length;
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
      {missing > 0 && (
        <Text variant="caption" color="quiet" centred>
          No night recorded on {countOf(missing, "date")}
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
