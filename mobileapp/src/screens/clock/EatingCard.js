import { useNavigation } from "@react-navigation/native";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Figure from "../../components/ui/Figure";
import Tally from "../../components/ui/Tally";
import Text from "../../components/ui/Text";
import useTimeFormat from "../../hooks/useTimeFormat";
import { formatLength } from "../../rules/format";
import { FEWEST_MEAL_DAYS } from "../../rules/mealsOnClock";
import { shiftText } from "./shiftText";

function TooFewMealDays({ counts }) {
  const navigation = useNavigation();
  return (
    <>
      <Text color="soft">
        Log two or more meals a day on a few days to see how your eating shifts on days off.
      </Text>
      <Tally label="Workdays with meals" count={counts.workdays} needed={FEWEST_MEAL_DAYS} />
      <Tally label="Days off with meals" count={counts.daysOff} needed={FEWEST_MEAL_DAYS} />
      <Button kind="soft" label="Add meals" onPress={() => navigation.navigate("Meals")} />
    </>
  );
}

function EatingFigures({ workdays, daysOff, eatingJetlagMinutes, lastMealToSleepMinutes }) {
  const { clockSpanText } = useTimeFormat();
  const windowText = ({ first, last }) => clockSpanText({ from: first, to: last });
  return (
    <>
      <Text color="soft">
        You eat {shiftText(eatingJetlagMinutes)} on days off, going by the point halfway between
        your first and last meal.
      </Text>
      <Figure label="Meals on workdays" value={windowText(workdays)} />
      <Figure label="Meals on days off" value={windowText(daysOff)} />
      <Figure label="Eating jetlag" value={formatLength(Math.abs(eatingJetlagMinutes))} />
      {lastMealToSleepMinutes !== null && (
        <Figure label="Last meal to sleep" value={formatLength(lastMealToSleepMinutes)} />
      )}
    </>
  );
}

export default function EatingCard({ eating }) {
  return (
    <Card title="Meals on your clock">
      {eating.areDaysTooUnlike && (
        <Text color="soft">
          You sleep at such different hours on workdays and days off that their first and last meals
          cannot be compared.
        </Text>
      )}
      {eating.workdays && <EatingFigures {...eating} />}
      {eating.dayCounts && !eating.workdays && <TooFewMealDays counts={eating.dayCounts} />}
    </Card>
  );
}
