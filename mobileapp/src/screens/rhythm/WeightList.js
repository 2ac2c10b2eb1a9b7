import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Button from "../../components/ui/Button";
import ListRow from "../../components/ui/ListRow";
import Loaded from "../../components/ui/Loaded";
import RowGroup from "../../components/ui/RowGroup";
import Text from "../../components/ui/Text";
import { usePresent } from "../../context/PresentContext";
import useTimeFormat from "../../hooks/useTimeFormat";
import { weightIn } from "../../rules/amounts";
import { formatDateFrom } from "../../rules/format";
import { dateOf } from "../../rules/time";
import { useUserQuery } from "../../store/user";
import { useWeightsQuery } from "../../store/weight";
import useSourceText from "./useSourceText";

const SHOWN_AT_FIRST = 3;
const ADDED_EACH_TIME = 30;

function WeightRow({ entry }) {
  const navigation = useNavigation();
  const { today } = usePresent();
  const { timeText } = useTimeFormat();
  const sourceText = useSourceText();
  const { weightUnit } = useUserQuery().data;
  const edit = () => navigation.navigate("Weight", { entry });
  return (
    <ListRow
      title={formatDateFrom(today, dateOf(entry.at))}
      value={`${weightIn(weightUnit, entry.kg)} ${weightUnit}`}
      detail={`${timeText(entry.at)} · ${sourceText(entry)}`}
      onPress={entry.source === "manual" ? edit : undefined}
    />
  );
}

export default function WeightList() {
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const query = useWeightsQuery(count);
  return (
    <>
      <Text role="heading" variant="subheading">
        Weight
      </Text>
      <Loaded query={query}>
        {({ entries }) =>
          entries.length === 0 ? (
            <Text color="soft">No weight recorded. Weight does not affect your score.</Text>
          ) : (
            <RowGroup>
              {entries.map((entry) => (
                <WeightRow key={entry.id} entry={entry} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {query.data?.hasEarlier && (
        <Button
          kind="plain"
          label="Show earlier weights"
          onPress={() => setCount(count + ADDED_EACH_TIME)}
        />
      )}
    </>
  );
}
