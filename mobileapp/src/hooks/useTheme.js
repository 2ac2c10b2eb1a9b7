import { useColorScheme } from "react-native";
import { darkTheme, lightTheme } from "../constants/theme";

export default function useTheme() {
  return useColorScheme() === "dark" ? darkTheme : lightTheme;
}
