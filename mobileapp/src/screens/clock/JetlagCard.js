import Sunrise from "lucide-react-native/icons/sunrise";
import Badge from "../../components/ui/Badge";
import Card from "../../components/ui/Card";
import Notice from "../../components/ui/Notice";
import Spread from "../../components/ui/Spread";
import Text from "../../components/ui/Text";
import useTimeFormat from "../../hooks/useTimeFormat";
import { CLOCK_DAYS } from "../../rules/clockDays";
import { clockGap } from "../../rules/clockMath";
import JetlagBars from "./JetlagBars";
import { shiftText } from "./shiftText";

function changeText(jetlag, before) {
  const change = jetlag.hours - before.hours;
  const comparison =
    change === 0
      ? "the same as"
      : `${Math.abs(change).toFixed(1)} h ${change > 0 ? "more" : "less"} than`;
  return `That is ${comparison} in the ${CLOCK_DAYS} days before.`;
}

export default function JetlagCard({ chronotype, before }) {
  const { clockText } = useTimeFormat();
  const { jetlag, weeks, suggestedWake, workdays, daysOff } = chronotype;
  const isUpInTime = clockGap(daysOff.to, suggestedWake) >= 0;

  const hours = (
    <Spread>
      <Text variant="title" color={jetlag.isHigh ? "amber" : "ink"}>
        {jetlag.hours.toFixed(1)} h
      </Text>
      {jetlag.isHigh && <Badge tone="amber" label="High" />}
    </Spread>
  );

  return (
    <Card title="Social jetlag" aside={hours}>
      <Text color="soft">
        You sleep {shiftText(jetlag.minutes)} on days off. {before && changeText(jetlag, before)}
      </Text>
      <JetlagBars weeks={weeks} />
      {weeks.some((week) => !week.jetlag) && (
        <Text variant="caption" color="quiet">
          A week gets a bar once it has both a workday night and a day-off night.
        </Text>
      )}
      {suggestedWake !== null && (
        <Notice
          icon={Sunrise}
          title={`${isUpInTime ? "Keep" : "Try"} getting up by ${clockText(suggestedWake)} on days off`}
        >
          That is within an hour of {clockText(workdays.to)}, when you wake on workdays.
        </Notice>
      )}
    </Card>
  );
}
