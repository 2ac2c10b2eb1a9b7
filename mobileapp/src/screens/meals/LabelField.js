import { View } from "react-native";
import Pill from "../../components/ui/Pill";
import PillRow from "../../components/ui/PillRow";
import TextField from "../../components/ui/TextField";
import { USUAL_LABELS } from "../../rules/mealLabels";

const LONGEST_LABEL = 40;

/** Any words, with the usual labels one tap away. */
export default function LabelField({ value, onChange }) {
  return (
    <View>
      <TextField
        label="Label"
        value={value}
        onChangeText={onChange}
        maxLength={LONGEST_LABEL}
        enterKeyHint="done"
      />
      <PillRow role="radiogroup" aria-label="Usual labels">
        {USUAL_LABELS.map((label) => (
          <Pill
            key={label}
            role="radio"
            label={label}
            aria-checked={label === value}
            tone={label === value ? "solid" : "brand"}
            onPress={() => onChange(label)}
          />
        ))}
      </PillRow>
    </View>
  );
}
