import Card from "../../components/ui/Card";
import Hairline from "../../components/ui/Hairline";
import Text from "../../components/ui/Text";
import useTimeFormat from "../../hooks/useTimeFormat";
import { formatLength } from "../../rules/format";

const MEANINGS = {
  Morning:
    "Your body clock runs early. Left to yourself you fall asleep and wake early, so late evenings cost you more than early starts.",
  Intermediate:
    "Your body clock lies between the Morning and Evening types. Very early starts and very late nights both go against it.",
  Evening:
    "Your body clock runs late. Left to yourself you fall asleep and wake late, so early starts cost you more than late evenings.",
};

function placeAmongAdults({ tenthsEarlier, tenthsLater }) {
  if (tenthsEarlier >= 5)
    return `Your clock runs later than at least ${tenthsEarlier} in 10 US adults.`;
  if (tenthsLater >= 5)
    return `Your clock runs earlier than at least ${tenthsLater} in 10 US adults.`;
  return "Your clock is right in the middle for US adults.";
}

export default function MeaningCard({ chronotype }) {
  const { clockSpanText } = useTimeFormat();
  const { label, suitedSleep, weekMinutes, amongAdults } = chronotype;
  return (
    <Card title="What this means">
      <Text color="soft">{MEANINGS[label]}</Text>
      <Text color="soft">
        With no alarm, sleeping from <Text variant="strong">{clockSpanText(suitedSleep)}</Text>{" "}
        would suit it, at your usual {formatLength(weekMinutes)} a night.
      </Text>
      <Hairline />
      <Text color="soft">{placeAmongAdults(amongAdults)}</Text>
      <Text variant="caption" color="quiet">
        From the self-reported sleep times of 9,021 adults in NHANES, a CDC survey, 2017–2020.
      </Text>
    </Card>
  );
}
