import Button from "../../components/ui/Button";
import ListRow from "../../components/ui/ListRow";
import Loaded from "../../components/ui/Loaded";
import Page from "../../components/ui/Page";
import RowGroup from "../../components/ui/RowGroup";
import Text from "../../components/ui/Text";
import { usePresent } from "../../context/PresentContext";
import useTimeFormat from "../../hooks/useTimeFormat";
import { formatSteps } from "../../rules/amounts";
import { formatDate } from "../../rules/format";
import { clockOf } from "../../rules/time";
import { useRhythmsQuery } from "../../store/scores";
import useSourceText from "./useSourceText";

function BucketRow({ bucket, onPress }) {
  const { clockSpanText } = useTimeFormat();
  const sourceText = useSourceText();
  const from = clockOf(bucket.hourStart);
  return (
    <ListRow
      title={bucket.isDayLong ? "Whole day" : clockSpanText({ from, to: from + 60 })}
      value={formatSteps(bucket.count)}
      detail={sourceText(bucket)}
      onPress={bucket.isDayLong ? undefined : onPress}
    />
  );
}

/** The steps of the waking day `{ date }`, hour by hour. */
export default function StepHoursScreen({ navigation, route }) {
  const { date } = route.params;
  const { thisHour } = usePresent();
  const query = useRhythmsQuery(thisHour);

  const addSteps = () =>
    navigation.navigate("Steps", { day: { date, start: query.data.scores.dayStart } });

  function listOf({ days, laterDays }) {
    const steps = [...days, ...laterDays].find((day) => day.date === date)?.steps;
    if (!steps) return <Text color="soft">No steps on this day.</Text>;
    return (
      <RowGroup>
        {steps.buckets.map((bucket) => (
          <BucketRow
            key={bucket.id}
            bucket={bucket}
            onPress={() => navigation.navigate("Steps", { bucket })}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Page
      kind="stack"
      title="Steps"
      subtitle={formatDate(date, "long")}
      footer={query.data && <Button label="Add steps" onPress={addSteps} />}
    >
      <Loaded query={query}>{listOf}</Loaded>
    </Page>
  );
}
