import { createNativeStackNavigator } from "@react-navigation/native-stack";
import NightSheet from "../screens/clock/NightSheet";
import NightsScreen from "../screens/clock/NightsScreen";
import SleepSheet from "../screens/clock/SleepSheet";
import CitationSheet from "../screens/coach/CitationSheet";
import ArchiveScreen from "../screens/habits/ArchiveScreen";
import HabitDetailScreen from "../screens/habits/HabitDetailScreen";
import HabitSheet from "../screens/habits/HabitSheet";
import MealSheet from "../screens/meals/MealSheet";
import ImportSheet from "../screens/meals/import/ImportSheet";
import RhythmScreen from "../screens/rhythm/RhythmScreen";
import StepHoursScreen from "../screens/rhythm/StepHoursScreen";
import StepsSheet from "../screens/rhythm/StepsSheet";
import WeightSheet from "../screens/rhythm/WeightSheet";
import DaysOffSheet from "../screens/settings/DaysOffSheet";
import SettingsScreen from "../screens/settings/SettingsScreen";
import BackgroundJobs from "./BackgroundJobs";
import MainTabs from "./MainTabs";
import { guarded } from "./guarded";

const Stack = createNativeStackNavigator();

export default function MainStack() {
  return (
    <>
      <BackgroundJobs />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Group screenLayout={guarded("stack")}>
          <Stack.Screen name="Rhythm" component={RhythmScreen} />
          <Stack.Screen name="StepHours" component={StepHoursScreen} />
          <Stack.Screen name="Nights" component={NightsScreen} />
          <Stack.Screen name="HabitDetail" component={HabitDetailScreen} />
          <Stack.Screen name="HabitArchive" component={ArchiveScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
        <Stack.Group screenLayout={guarded("sheet")} screenOptions={{ presentation: "modal" }}>
          <Stack.Screen name="Night" component={NightSheet} />
          <Stack.Screen name="Sleep" component={SleepSheet} />
          <Stack.Screen name="Meal" component={MealSheet} />
          <Stack.Screen name="Import" component={ImportSheet} />
          <Stack.Screen name="Steps" component={StepsSheet} />
          <Stack.Screen name="Weight" component={WeightSheet} />
          <Stack.Screen name="Habit" component={HabitSheet} />
          <Stack.Screen name="Citation" component={CitationSheet} />
          <Stack.Screen name="DaysOff" component={DaysOffSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </>
  );
}
