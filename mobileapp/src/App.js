import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Toasts from "./components/ui/Toasts";
import { FONT_FILES } from "./constants/fonts";
import { darkTheme, lightTheme } from "./constants/theme";
import { DeviceContext } from "./context/DeviceContext";
import { PresentProvider } from "./context/PresentContext";
import { SessionProvider } from "./context/SessionContext";
import { ThemeContext } from "./context/ThemeContext";
import Root from "./navigation/Root";

export default function App({ device }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return (
    <DeviceContext value={device}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <PresentProvider>
              <SessionProvider>{(areFontsLoaded || fontError) && <Root />}</SessionProvider>
            </PresentProvider>
            <Toasts />
            <StatusBar style="auto" />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </DeviceContext>
  );
}
