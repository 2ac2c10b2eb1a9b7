import { useState } from "react";
import { TextInput } from "react-native";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import Field, { fieldBox } from "./Field";

export default function TextField({ label, problem, style, ...props }) {
  const styles = useStyles(stylesFor);
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} problem={problem}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.quiet}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.tall,
          isFocused && styles.focused,
          problem && styles.wrong,
          style,
        ]}
        {...props}
      />
    </Field>
  );
}

const stylesFor = (theme) => ({
  // No line height: iOS draws a one-line input's text off centre with one.
  input: {
    ...fieldBox(theme),
    fontFamily: theme.type.body.fontFamily,
    fontSize: theme.type.body.fontSize,
    color: theme.colors.ink,
  },
  tall: { minHeight: 88, textAlignVertical: "top" },
  focused: { borderColor: theme.colors.brand },
  wrong: { borderColor: theme.colors.error },
});
