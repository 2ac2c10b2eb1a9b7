import { useNavigation } from "@react-navigation/native";
import { toastDone, toastProblem } from "../../components/ui/Toasts";
import { useAsk } from "../../context/DialogContext";
import useDeletion from "../../hooks/useDeletion";
import { useDeleteHabitMutation, useSetArchivedMutation } from "../../store/habits";
import HabitMenu from "./HabitMenu";

/** What can be done to a habit, both from its card and from its own screen. */
export default function useHabitActions(habit, { onDeleted } = {}) {
  const navigation = useNavigation();
  const ask = useAsk();
  const askToDelete = useDeletion();
  const [setArchived] = useSetArchivedMutation();
  const [deleteHabit] = useDeleteHabitMutation();

  function edit() {
    const { id, name, days, reminderTime } = habit;
    navigation.navigate("Habit", { habit: { id, name, days, reminderTime } });
  }

  async function archive() {
    const { error } = await setArchived({ id: habit.id, archived: true });
    if (!error) toastDone("Habit archived");
  }

  async function restore() {
    const { error } = await setArchived({ id: habit.id, archived: false });
    if (!error) toastDone("Habit restored");
    else if (error.refusal) toastProblem("Couldn't restore it", error.refusal);
  }

  async function remove() {
    const isDeleted = await askToDelete({
      title: "Delete this habit?",
      message: `“${habit.name}” and all its checks will be gone for good.`,
      done: "Habit deleted",
      run: () => deleteHabit(habit.id),
    });
    if (isDeleted) onDeleted?.();
  }

  async function openMenu() {
    const actions = { edit, archive, restore, remove };
    const choice = await ask(HabitMenu, { habit });
    if (choice) await actions[choice]();
  }

  return { openMenu, restore };
}
