import { useNavigation } from "@react-navigation/native";
import Card from "../../components/ui/Card";
import Figure from "../../components/ui/Figure";
import Text from "../../components/ui/Text";
import useTimeFormat from "../../hooks/useTimeFormat";
import { formatVariation } from "../../rules/scoreText";
import { mealDeviations } from "../../rules/scores";
import FormulaCard from "./FormulaCard";
import MealDots from "./MealDots";
import RecordList from "./RecordList";
import WeightList from "./WeightList";
import { chartSummary } from "./chartSummary";

function Deviations({ days }) {
  const mealDays = days.map((day) => day.meals).filter((meals) => meals.length > 0);
  const { first, last } = mealDeviations(mealDays);
  return (
    <>
      <Figure label="First meal (SD)" value={formatVariation("meals", first)} />
      <Figure label="Last meal (SD)" value={formatVariation("meals", last)} />
      <Text variant="caption" color="quiet">
        The score uses the mean of the two.
      </Text>
    </>
  );
}

export default function MealsRhythm({ scores, days, laterDays }) {
  const navigation = useNavigation();
  const { timeText } = useTimeFormat();
  const summary = chartSummary("Meals", days, ({ meals }) =>
    meals.map((meal) => timeText(meal.takenAt)).join(", "),
  );

  const rowsOf = ({ meals }) =>
    meals.map(({ id, takenAt, label }) => ({
      key: id,
      value: timeText(takenAt),
      facts: [label],
      onPress: () => navigation.navigate("Meal", { id }),
    }));

  return (
    <>
      <FormulaCard
        rhythm="meals"
        scores={scores}
        measured="Your first and last meals"
        needs="days with a meal"
      />
      {summary && (
        <Card title={`${days.length} days of meals`}>
          <MealDots days={days} dayStart={scores.dayStart} summary={summary} />
          {scores.meals.score !== null && <Deviations days={days} />}
        </Card>
      )}
      <RecordList
        days={days}
        laterDays={laterDays}
        rowsOf={rowsOf}
        whenEmpty="Add a meal here, or import photos on the Meals tab."
      />
      <WeightList />
    </>
  );
}
