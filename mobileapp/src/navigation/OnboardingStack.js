import { createNativeStackNavigator } from "@react-navigation/native-stack";
import DaysOffStep from "../screens/onboarding/DaysOffStep";
import HealthStep from "../screens/onboarding/HealthStep";
import NoticeStep from "../screens/onboarding/NoticeStep";

const Stack = createNativeStackNavigator();

export default function OnboardingStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="NoticeStep" component={NoticeStep} />
      <Stack.Screen name="DaysOffStep" component={DaysOffStep} />
      <Stack.Screen name="HealthStep" component={HealthStep} />
    </Stack.Navigator>
  );
}
