import Card from "../../components/ui/Card";
import Pair from "../../components/ui/Pair";
import Text from "../../components/ui/Text";
import { usePresent } from "../../context/PresentContext";
import useStyles from "../../hooks/useStyles";
import useTimeFormat from "../../hooks/useTimeFormat";
import { countOf, formatLength } from "../../rules/format";

function UsualSleep({ title, color, sleep, nightCount }) {
  const styles = useStyles(stylesFor);
  const { uses24Hours } = usePresent();
  const { clockText, clockSpanText } = useTimeFormat();
  return (
    <Card accessible style={styles.card}>
      <Text variant="overline" color={color}>
        {title}
      </Text>
      <Text variant={uses24Hours ? "title" : "heading"}>{clockText(sleep.midSleep)}</Text>
      <Text variant="caption" color="quiet">
        mid-sleep over {countOf(nightCount, "night")}
      </Text>
      <Text variant="caption" color="quiet">
        {clockSpanText(sleep)}
      </Text>
      <Text variant="caption" color="quiet">
        {formatLength(sleep.minutes)} asleep
      </Text>
    </Card>
  );
}

export default function UsualSleepCards({ chronotype: { workdays, daysOff, nightCounts } }) {
  return (
    <Pair>
      <UsualSleep
        title="Workdays"
        color="workday"
        sleep={workdays}
        nightCount={nightCounts.workdays}
      />
      <UsualSleep
        title="Days off"
        color="dayOff"
        sleep={daysOff}
        nightCount={nightCounts.daysOff}
      />
    </Pair>
  );
}

const stylesFor = () => ({
  card: { flexGrow: 1, gap: 0 },
});
