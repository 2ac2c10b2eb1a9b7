import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import CurrentStreak from "../../components/CurrentStreak";
import HabitCheckbox from "../../components/HabitCheckbox";
import Card from "../../components/ui/Card";
import Text from "../../components/ui/Text";
import TouchTarget from "../../components/ui/TouchTarget";
import { useDevice } from "../../context/DeviceContext";
import useStyles from "../../hooks/useStyles";
import { formatWeekdays } from "../../rules/weekdays";
import useHabitActions from "./useHabitActions";

export default function HabitCard({ habit }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { openMenu } = useHabitActions(habit);

  const longPress = Gesture.LongPress()
    .withTestId(`hold ${habit.name}`)
    .runOnJS(true)
    .onStart(() => {
      haptics.tick();
      openMenu();
    });

  return (
    <Card style={styles.card}>
      <HabitCheckbox habit={habit} style={styles.checkbox} />
      <GestureDetector gesture={longPress}>
        <View collapsable={false} style={styles.fill}>
          <TouchTarget
            onPress={() => navigation.navigate("HabitDetail", { id: habit.id })}
            // With a handler here, letting go of a long press is not also a tap.
            onLongPress={() => {}}
            style={styles.summary}
          >
            <View style={styles.fill}>
              <Text variant="strong">{habit.name}</Text>
              <Text variant="caption" color="quiet">
                {`${formatWeekdays(habit.days)} · best\u00a0${habit.streaks.best}`}
              </Text>
            </View>
            <CurrentStreak days={habit.streaks.current} />
          </TouchTarget>
        </View>
      </GestureDetector>
    </Card>
  );
}

const stylesFor = ({ space }) => ({
  card: { flexDirection: "row", gap: 0, padding: 0 },
  checkbox: { paddingLeft: space.large, paddingRight: space.medium },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    paddingVertical: space.large,
    paddingRight: space.large,
  },
  fill: { flex: 1 },
});
