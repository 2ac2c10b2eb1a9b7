import { useMemo } from "react";
import { StyleSheet } from "react-native";
import useTheme from "./useTheme";

/** Reads the styles at the foot of a file, which are a function of the theme. */
export default function useStyles(stylesFor) {
  const theme = useTheme();
  return useMemo(() => StyleSheet.create(stylesFor(theme)), [stylesFor, theme]);
}
