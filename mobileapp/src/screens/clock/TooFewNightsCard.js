import { useNavigation } from "@react-navigation/native";
import MoonStar from "lucide-react-native/icons/moon-star";
import HealthOffer from "../../components/HealthOffer";
import Button from "../../components/ui/Button";
import MessageCard from "../../components/ui/MessageCard";
import Tally from "../../components/ui/Tally";
import Text from "../../components/ui/Text";
import { FEWEST_NIGHTS } from "../../rules/chronotype";
import { countOf } from "../../rules/format";

function whatIsMissing(counts) {
  const missing = [
    { count: counts.workdays, kind: "a workday" },
    { count: counts.daysOff, kind: "a day off" },
  ]
    .filter(({ count }) => count < FEWEST_NIGHTS)
    .map(({ count, kind }) => {
      const noun = count > 0 ? "more night" : "night";
      return `${countOf(FEWEST_NIGHTS - count, noun)} before ${kind}`;
    });
  return `Add ${missing.join(" and ")}, and your chronotype appears.`;
}

export default function TooFewNightsCard({ counts, hasWeeklyDaysOff }) {
  const navigation = useNavigation();
  return (
    <MessageCard icon={MoonStar} title="Not enough nights yet" message={whatIsMissing(counts)}>
      <Tally label="Workday nights" count={counts.workdays} needed={FEWEST_NIGHTS} />
      <Tally label="Day-off nights" count={counts.daysOff} needed={FEWEST_NIGHTS} />
      {!hasWeeklyDaysOff && (
        <Text variant="caption" color="quiet">
          Your days off vary, so every date is a workday until you mark it. Choose Day off as you
          add a night, or open one under See all.
        </Text>
      )}
      <Button label="Add a night" onPress={() => navigation.navigate("Sleep")} />
      <HealthOffer />
    </MessageCard>
  );
}
