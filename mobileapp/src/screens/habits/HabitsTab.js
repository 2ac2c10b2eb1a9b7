import Archive from "lucide-react-native/icons/archive";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import Button from "../../components/ui/Button";
import IconButton from "../../components/ui/IconButton";
import ListRow from "../../components/ui/ListRow";
import Loaded from "../../components/ui/Loaded";
import MessageCard from "../../components/ui/MessageCard";
import Page from "../../components/ui/Page";
import RowGroup from "../../components/ui/RowGroup";
import { usePresent } from "../../context/PresentContext";
import { countOf } from "../../rules/format";
import { useArchivedHabitsQuery, useHabitsQuery, useRemindersQuery } from "../../store/habits";
import HabitCard from "./HabitCard";
import NotificationsOff from "./NotificationsOff";

function progressText(habits) {
  const due = habits.filter((habit) => habit.isDueToday);
  const done = due.filter((habit) => habit.isDoneToday);
  return due.length > 0 ? `${done.length} of ${due.length} done today` : "Nothing due today";
}

export default function HabitsTab({ navigation }) {
  const { today } = usePresent();
  const query = useHabitsQuery(today);
  const { data: archived = [] } = useArchivedHabitsQuery();
  const { data: reminders } = useRemindersQuery();
  const addHabit = () => navigation.navigate("Habit");

  return (
    <Page
      kind="tab"
      title="Habits"
      subtitle={query.data && progressText(query.data)}
      action={<IconButton icon={Plus} label="New habit" onPress={addHabit} />}
    >
      {reminders?.wanted.length > 0 && <NotificationsOff />}
      <Loaded query={query}>
        {(habits) =>
          habits.length > 0 ? (
            habits.map((habit) => <HabitCard key={habit.id} habit={habit} />)
          ) : (
            <MessageCard
              icon={CircleCheck}
              title="Start a habit"
              message="Choose something small, check it off on its days, and watch the streak grow."
            >
              <Button label="Add a habit" onPress={addHabit} />
            </MessageCard>
          )
        }
      </Loaded>
      {archived.length > 0 && (
        <RowGroup>
          <ListRow
            icon={Archive}
            title="Archived"
            value={countOf(archived.length, "habit")}
            onPress={() => navigation.navigate("HabitArchive")}
          />
        </RowGroup>
      )}
    </Page>
  );
}
