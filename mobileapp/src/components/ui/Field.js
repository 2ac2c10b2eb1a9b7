import { View } from "react-native";
import useStyles from "../../hooks/useStyles";
import ProblemText from "./ProblemText";
import Text from "./Text";

/** The label above a form's control, and its problem or hint below. */
export default function Field({ label, hint, problem, children }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.field}>
      <Text variant="strong">{label}</Text>
      {children}
      <ProblemText>{problem}</ProblemText>
      {hint && !problem && (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The box that a field's control is drawn in. */
export const fieldBox = ({ colors, space, radius, size }) => ({
  minHeight: size.button,
  paddingHorizontal: space.large,
  paddingVertical: space.medium,
  borderRadius: radius.control,
  borderWidth: 1,
  borderColor: colors.line,
  backgroundColor: colors.card,
});

const stylesFor = ({ space }) => ({
  field: { gap: space.small },
});
