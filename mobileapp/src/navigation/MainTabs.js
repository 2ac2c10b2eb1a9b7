import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import ClockTab from "../screens/clock/ClockTab";
import CoachTab from "../screens/coach/CoachTab";
import HabitsTab from "../screens/habits/HabitsTab";
import HomeTab from "../screens/home/HomeTab";
import MealsTab from "../screens/meals/MealsTab";
import TabStrip from "./TabStrip";
import { guarded } from "./guarded";

const Tabs = createBottomTabNavigator();

export default function MainTabs() {
  return (
    <Tabs.Navigator
      screenLayout={guarded("tab")}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabStrip {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeTab} />
      <Tabs.Screen name="Clock" component={ClockTab} />
      <Tabs.Screen name="Meals" component={MealsTab} />
      <Tabs.Screen name="Habits" component={HabitsTab} />
      <Tabs.Screen name="Coach" component={CoachTab} />
    </Tabs.Navigator>
  );
}
