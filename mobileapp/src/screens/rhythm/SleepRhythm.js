import { useNavigation } from "@react-navigation/native";
import SleepRows from "../../components/charts/SleepRows";
import Card from "../../components/ui/Card";
import useTimeFormat from "../../hooks/useTimeFormat";
import { formatLength } from "../../rules/format";
import { SHORTEST_NIGHT_MINUTES } from "../../rules/nights";
import { minutesBetween } from "../../rules/time";
import FormulaCard from "./FormulaCard";
import RecordList from "./RecordList";
import { chartSummary } from "./chartSummary";

export default function SleepRhythm({ scores, days, laterDays }) {
  const navigation = useNavigation();
  const { clockText, timeSpanText } = useTimeFormat();
  const summary = chartSummary("Sleep", days, ({ night }) => night && timeSpanText(night));

  const rowsOf = ({ night, naps }) =>
    (night ? [night, ...naps] : [...naps])
      .sort((a, b) => minutesBetween(b.start, a.start))
      .map((session) => ({
        key: session.id,
        value: timeSpanText(session),
        facts: [
          formatLength(session.minutes),
          session === night ? `Mid-sleep ${clockText(session.midSleep)}` : "Nap",
        ],
        onPress: () => navigation.navigate("Sleep", { session }),
      }));

  return (
    <>
      <FormulaCard
        rhythm="sleep"
        scores={scores}
        measured="Your mid-sleep"
        needs={`nights of ${SHORTEST_NIGHT_MINUTES / 60} hours or more`}
      />
      {summary && (
        <Card title={`${days.length} nights`}>
          <SleepRows days={days} colorOf={() => "sleep"} summary={summary} />
        </Card>
      )}
      <RecordList
        days={days}
        laterDays={laterDays}
        rowsOf={rowsOf}
        whenEmpty="Add the nights that you remember."
      />
    </>
  );
}
