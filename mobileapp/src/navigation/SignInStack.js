import { createNativeStackNavigator } from "@react-navigation/native-stack";
import CodeScreen from "../screens/signIn/CodeScreen";
import EmailScreen from "../screens/signIn/EmailScreen";

const Stack = createNativeStackNavigator();

export default function SignInStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
