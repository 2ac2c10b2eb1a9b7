import { useState } from "react";
import { shallowEqual } from "react-redux";
import Button from "../../components/ui/Button";
import Field from "../../components/ui/Field";
import Page from "../../components/ui/Page";
import ProblemText from "../../components/ui/ProblemText";
import TextField from "../../components/ui/TextField";
import { toastDone } from "../../components/ui/Toasts";
import WeekdayPicker from "../../components/ui/WeekdayPicker";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import { daysProblem, nameProblem } from "../../rules/habits";
import { EVERY_DAY } from "../../rules/weekdays";
import { useSaveHabitMutation } from "../../store/habits";
import ReminderFields from "./ReminderFields";

const NEW_HABIT = { name: "", days: EVERY_DAY, reminderTime: null };

export default function HabitSheet({ route }) {
  const habit = route.params?.habit ?? NEW_HABIT;
  const [saveHabit, { isLoading, isSuccess, error }] = useSaveHabitMutation();
  const [name, setName] = useState(habit.name);
  const [days, setDays] = useState(habit.days);
  const [reminderTime, setReminderTime] = useState(habit.reminderTime);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const leave = useLeaveGuard(
    name !== habit.name || !shallowEqual(days, habit.days) || reminderTime !== habit.reminderTime,
  );

  async function save() {
    setHasTriedToSave(true);
    if (nameProblem(name) || daysProblem(days)) return;
    const result = await saveHabit({ id: habit.id, name, days, reminderTime });
    if (result.error) return;
    toastDone("Habit saved");
    leave();
  }

  return (
    <Page
      kind="sheet"
      title={habit.id ? "Edit habit" : "Add a habit"}
      footer={
        <>
          <ProblemText>{error?.refusal}</ProblemText>
          <Button label="Save" busy={isLoading || isSuccess} onPress={save} />
        </>
      }
    >
      <TextField
        label="Name"
        placeholder="Morning daylight"
        value={name}
        onChangeText={setName}
        problem={hasTriedToSave ? nameProblem(name) : null}
        autoFocus={!habit.id}
        enterKeyHint="done"
      />
      <Field label="Days" problem={hasTriedToSave ? daysProblem(days) : null}>
        <WeekdayPicker value={days} onChange={setDays} />
      </Field>
      <ReminderFields time={reminderTime} onChange={setReminderTime} />
    </Page>
  );
}
