import Archive from "lucide-react-native/icons/archive";
import Button from "../../components/ui/Button";
import ListRow from "../../components/ui/ListRow";
import Loaded from "../../components/ui/Loaded";
import MessageCard from "../../components/ui/MessageCard";
import Page from "../../components/ui/Page";
import RowGroup from "../../components/ui/RowGroup";
import { formatWeekdays } from "../../rules/weekdays";
import { useArchivedHabitsQuery } from "../../store/habits";

export default function ArchiveScreen({ navigation }) {
  const query = useArchivedHabitsQuery();
  return (
    <Page kind="stack" title="Archived habits" subtitle="Their checks are kept">
      <Loaded query={query}>
        {(habits) =>
          habits.length > 0 ? (
            <RowGroup>
              {habits.map(({ id, name, days }) => (
                <ListRow
                  key={id}
                  title={name}
                  detail={formatWeekdays(days)}
                  onPress={() => navigation.navigate("HabitDetail", { id })}
                />
              ))}
            </RowGroup>
          ) : (
            <MessageCard
              icon={Archive}
              title="Nothing archived"
              message="A habit that you archive waits here until you restore it."
            >
              <Button label="Back to habits" kind="soft" onPress={() => navigation.goBack()} />
            </MessageCard>
          )
        }
      </Loaded>
    </Page>
  );
}
