import { createNativeStackNavigator } from "@react-navigation/native-stack";
import clock from "../screens/clock/routes";
import coach from "../screens/coach/routes";
import habits from "../screens/habits/routes";
import meals from "../screens/meals/routes";
import rhythm from "../screens/rhythm/routes";
import settings from "../screens/settings/routes";
import BackgroundJobs from "./BackgroundJobs";
import MainTabs from "./MainTabs";
import { guarded } from "./guarded";

const Stack = createNativeStackNavigator();

const FEATURES = [clock, meals, rhythm, habits, coach, settings];

const screensOf = (kind) =>
  FEATURES.flatMap((feature) => Object.entries(feature[kind])).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));

export default function MainStack() {
  return (
    <>
      <BackgroundJobs />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Group screenLayout={guarded("stack")}>{screensOf("pages")}</Stack.Group>
        <Stack.Group screenLayout={guarded("sheet")} screenOptions={{ presentation: "modal" }}>
          {screensOf("sheets")}
        </Stack.Group>
      </Stack.Navigator>
    </>
  );
}
