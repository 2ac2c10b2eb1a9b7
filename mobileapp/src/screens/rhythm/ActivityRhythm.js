import { useNavigation } from "@react-navigation/native";
import Card from "../../components/ui/Card";
import useTimeFormat from "../../hooks/useTimeFormat";
import { formatSteps } from "../../rules/amounts";
import { FEWEST_STEPS } from "../../rules/stepDays";
import FormulaCard from "./FormulaCard";
import RecordList from "./RecordList";
import StepBars from "./StepBars";
import { chartSummary } from "./chartSummary";

export default function ActivityRhythm({ scores, days, laterDays }) {
  const navigation = useNavigation();
  const { clockText } = useTimeFormat();
  const summary = chartSummary(
    "Steps",
    days,
    ({ steps }) => steps?.hasTiming && formatSteps(steps.total),
  );

  function timingOf({ hasTiming, midpoint }) {
    if (!hasTiming) return "One total with no hours, so not scored";
    if (midpoint === null) return `Under ${FEWEST_STEPS} steps, so not scored`;
    return `Midpoint ${clockText(scores.dayStart + midpoint)}`;
  }

  function rowsOf({ date, steps }) {
    if (!steps) return [];
    const onPress = () => navigation.navigate("StepHours", { date });
    return [{ value: formatSteps(steps.total), facts: [timingOf(steps)], onPress }];
  }

  return (
    <>
      <FormulaCard
        rhythm="activity"
        scores={scores}
        measured="The midpoint of your steps"
        needs={`days of ${FEWEST_STEPS} steps or more, counted by the hour`}
      />
      {summary && (
        <Card title="Steps by the hour">
          <StepBars days={days} dayStart={scores.dayStart} summary={summary} />
        </Card>
      )}
      <RecordList
        days={days}
        laterDays={laterDays}
        rowsOf={rowsOf}
        whenEmpty="Steps come from your health data, or you can add an hour's by hand."
      />
    </>
  );
}
