import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import Button from "../../components/ui/Button";
import Page from "../../components/ui/Page";
import TextField from "../../components/ui/TextField";
import { toastDone } from "../../components/ui/Toasts";
import { useReadNow } from "../../context/PresentContext";
import useConfirm from "../../hooks/useConfirm";
import useDeletion from "../../hooks/useDeletion";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import { suggestLabel } from "../../rules/mealLabels";
import { doubtAbout } from "../../rules/mealTimeDoubt";
import { useDeleteMealMutation, useSaveMealMutation } from "../../store/meals";
import LabelField from "./LabelField";
import LargePhoto from "./LargePhoto";
import MealTimeFields from "./MealTimeFields";
import useMomentText from "./useMomentText";

const LONGEST_NOTE = 500;

export default function MealForm({ title, meal, dayStart, isSaved }) {
  const readNow = useReadNow();
  const confirm = useConfirm();
  const askToDelete = useDeletion();
  const momentText = useMomentText();
  const [saveMeal, saving] = useSaveMealMutation();
  const [deleteMeal, deleting] = useDeleteMealMutation();

  const [takenAt, setTakenAt] = useState(meal.takenAt);
  const [typedLabel, setTypedLabel] = useState(null);
  const [note, setNote] = useState(meal.note ?? "");
  // A new meal's label follows its time until the user sets one.
  const givenLabel = isSaved ? (meal.label ?? "") : suggestLabel(takenAt, dayStart);
  const label = typedLabel ?? givenLabel;

  const isMoved = takenAt !== meal.takenAt;
  const leave = useLeaveGuard(isMoved || label !== givenLabel || note !== (meal.note ?? ""));

  async function isTimeMeant() {
    const doubt = isMoved && doubtAbout(takenAt, readNow());
    if (!doubt) return true;
    return confirm({
      title: "Is this time right?",
      message: `${momentText(takenAt)} is ${doubt.toLowerCase()}.`,
      action: "Keep it",
      cancel: "Change it",
    });
  }

  async function save() {
    if (!(await isTimeMeant())) return;
    const { error } = await saveMeal({ id: meal.id, takenAt, label, note });
    if (error) return;
    toastDone("Meal saved");
    leave();
  }

  async function remove() {
    const isDeleted = await askToDelete({
      title: "Delete this meal?",
      message: meal.photoUri
        ? "Daykeel's copy of the photo goes too. The one in your library stays."
        : "It will no longer count towards your scores.",
      done: "Meal deleted",
      run: () => deleteMeal(meal.id),
    });
    if (isDeleted) leave();
  }

  return (
    <Page
      kind="sheet"
      title={title}
      footer={
        <Button label="Save" busy={saving.isLoading} disabled={deleting.isLoading} onPress={save} />
      }
    >
      {meal.photoUri && <LargePhoto uri={meal.photoUri} />}
      <MealTimeFields meal={meal} value={takenAt} onChange={setTakenAt} />
      <LabelField value={label} onChange={setTypedLabel} />
      <TextField
        label="Note"
        placeholder="Optional"
        value={note}
        onChangeText={setNote}
        maxLength={LONGEST_NOTE}
        multiline
      />
      {isSaved && (
        <Button
          label="Delete meal"
          kind="danger"
          icon={Trash}
          busy={deleting.isLoading}
          onPress={remove}
        />
      )}
    </Page>
  );
}
