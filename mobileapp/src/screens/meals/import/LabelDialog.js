import Check from "lucide-react-native/icons/check";
import Button from "../../../components/ui/Button";
import Dialog from "../../../components/ui/Dialog";
import { USUAL_LABELS } from "../../../rules/mealLabels";

export default function LabelDialog({ value, onAnswer }) {
  return (
    <Dialog title="Which meal was it?" onDismiss={() => onAnswer(null)}>
      {USUAL_LABELS.map((label) => (
        <Button
          key={label}
          role="radio"
          label={label}
          aria-checked={label === value}
          kind={label === value ? "solid" : "soft"}
          icon={label === value && Check}
          onPress={() => onAnswer(label)}
        />
      ))}
    </Dialog>
  );
}
