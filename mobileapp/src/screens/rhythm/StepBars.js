import { View } from "react-native";
import { asPercent } from "../../components/charts/DateRows";
import useStyles from "../../hooks/useStyles";
import { minutesIntoDay } from "../../rules/wakingDay";
import WakingDayRows, { alongDay } from "./WakingDayRows";

const BAR_MINUTES = 48;

const walkedHours = ({ steps }) =>
  steps?.buckets.filter((bucket) => bucket.count > 0 && !bucket.isDayLong) ?? [];

export default function StepBars({ days, dayStart, summary }) {
  const styles = useStyles(stylesFor);
  const most = Math.max(...days.flatMap(walkedHours).map((bucket) => bucket.count));
  const placeOf = ({ hourStart, count }) => ({
    left: alongDay(minutesIntoDay(hourStart, dayStart)),
    height: asPercent(count / most),
  });

  return (
    <WakingDayRows days={days} dayStart={dayStart} summary={summary}>
      {(day) =>
        walkedHours(day).map((bucket) => (
          <View key={bucket.id} style={[styles.bar, placeOf(bucket)]} />
        ))
      }
    </WakingDayRows>
  );
}

const stylesFor = ({ colors }) => ({
  bar: {
    position: "absolute",
    bottom: 0,
    width: alongDay(BAR_MINUTES),
    minHeight: 1,
    borderRadius: 1,
    backgroundColor: colors.activity,
  },
});
