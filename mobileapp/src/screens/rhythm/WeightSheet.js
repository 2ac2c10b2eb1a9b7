import Trash from "lucide-react-native/icons/trash";
import Button from "../../components/ui/Button";
import { useReadNow } from "../../context/PresentContext";
import { WEIGHT_RANGES, readKilograms, weightIn } from "../../rules/amounts";
import { dateOf, minuteOf } from "../../rules/time";
import { useUserQuery } from "../../store/user";
import { useDeleteWeightMutation, useSaveWeightMutation } from "../../store/weight";
import AmountPage from "./AmountPage";
import useAmountForm from "./useAmountForm";

const DELETION = { title: "Delete this weight?", message: "This cannot be undone." };

/** Takes `{ entry }` to edit a manual weight, or nothing to add one. */
export default function WeightSheet({ route }) {
  const original = route.params?.entry;
  const readNow = useReadNow();
  const { weightUnit: unit } = useUserQuery().data;
  const [saveWeight] = useSaveWeightMutation();
  const [deleteWeight] = useDeleteWeightMutation();
  const { from, to } = WEIGHT_RANGES[unit];

  const at = original?.at ?? readNow();
  const shown = original ? weightIn(unit, original.kg) : "";
  const form = useAmountForm({
    noun: "Weight",
    initial: { text: shown, date: dateOf(at), clock: minuteOf(at) },
    // The text is rounded, so left as it is it must not change the stored weight.
    read: (text) => (original && text === shown ? original.kg : readKilograms(text, unit)),
    write: (kg, wallTime) => saveWeight({ original, wallTime, kg }),
  });

  return (
    <AmountPage
      title={original ? "Edit weight" : "Add weight"}
      form={form}
      amountField={{ label: `Weight in ${unit}`, inputMode: "decimal" }}
      rangeText={`Enter a weight from ${from} to ${to} ${unit}.`}
    >
      {original && (
        <Button
          kind="danger"
          icon={Trash}
          label="Delete weight"
          onPress={() => form.remove(DELETION, () => deleteWeight(original.id))}
        />
      )}
    </AmountPage>
  );
}
