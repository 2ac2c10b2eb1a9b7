import Archive from "lucide-react-native/icons/archive";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { View } from "react-native";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import IconButton from "../../components/ui/IconButton";
import Loaded from "../../components/ui/Loaded";
import Notice from "../../components/ui/Notice";
import Page from "../../components/ui/Page";
import Pair from "../../components/ui/Pair";
import Text from "../../components/ui/Text";
import { usePresent } from "../../context/PresentContext";
import useTimeFormat from "../../hooks/useTimeFormat";
import { countOf } from "../../rules/format";
import { formatWeekdays } from "../../rules/weekdays";
import { textToClock } from "../../rules/time";
import { useHabitQuery } from "../../store/habits";
import HabitGrid from "./HabitGrid";
import useHabitActions from "./useHabitActions";

function StreakFigure({ label, days }) {
  const value = countOf(days, "day");
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Text variant="overline" color="onHeroSoft">
        {label}
      </Text>
      <Text variant="title" color="onHero">
        {value}
      </Text>
    </View>
  );
}

function scheduleText({ days, reminderTime }, clockText) {
  const reminder = reminderTime
    ? `reminder ${clockText(textToClock(reminderTime))}`
    : "no reminder";
  return `${formatWeekdays(days)} · ${reminder}`;
}

export default function HabitDetailScreen({ navigation, route }) {
  const { today } = usePresent();
  const { clockText } = useTimeFormat();
  const query = useHabitQuery({ id: route.params.id, today });
  const habit = query.data;
  const { openMenu, restore } = useHabitActions(habit, { onDeleted: navigation.goBack });

  return (
    <Page
      kind="stack"
      title={habit?.name ?? "Habit"}
      subtitle={habit && scheduleText(habit, clockText)}
      action={habit && <IconButton icon={Ellipsis} label="Habit options" onPress={openMenu} />}
      footer={habit?.archived && <Button label="Restore habit" onPress={restore} />}
    >
      {habit?.archived && (
        <Notice icon={Archive}>
          This habit is archived. It keeps its checks and sends no reminders.
        </Notice>
      )}
      <Loaded query={query}>
        {() =>
          habit && (
            <>
              <Card hero>
                <Pair narrowest={110}>
                  <StreakFigure label="Current streak" days={habit.streaks.current} />
                  <StreakFigure label="Best streak" days={habit.streaks.best} />
                </Pair>
              </Card>
              <HabitGrid habit={habit} />
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
