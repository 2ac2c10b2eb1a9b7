import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import CurrentStreak from "../../components/CurrentStreak";
import HabitCheckbox from "../../components/HabitCheckbox";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Loaded from "../../components/ui/Loaded";
import Text from "../../components/ui/Text";
import { usePresent } from "../../context/PresentContext";
import useStyles from "../../hooks/useStyles";
import { useHabitsQuery } from "../../store/habits";

function DueHabits({ habits }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const due = habits.filter((habit) => habit.isDueToday);

  if (habits.length === 0) {
    return <Button label="Add a habit" kind="soft" onPress={() => navigation.navigate("Habit")} />;
  }
  if (due.length === 0) return <Text color="soft">Nothing is due today.</Text>;
  return (
    <View>
      {due.map((habit) => (
        <View key={habit.id} style={styles.row}>
          <HabitCheckbox habit={habit} style={styles.checkbox}>
            <Text variant="strong" style={styles.name}>
              {habit.name}
            </Text>
          </HabitCheckbox>
          <CurrentStreak days={habit.streaks.current} />
        </View>
      ))}
    </View>
  );
}

export default function TodaysHabits() {
  const { today } = usePresent();
  const query = useHabitsQuery(today);
  return (
    <Loaded query={query}>
      {(habits) => (
        <Card title="Today's habits">
          <DueHabits habits={habits} />
        </Card>
      )}
    </Loaded>
  );
}

const stylesFor = ({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.medium },
  checkbox: { flex: 1, paddingVertical: space.tiny },
  name: { flex: 1 },
});
