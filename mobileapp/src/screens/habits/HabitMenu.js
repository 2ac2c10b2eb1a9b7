import Button from "../../components/ui/Button";
import Dialog from "../../components/ui/Dialog";

/** Answers "edit", "archive", "restore" or "remove". */
export default function HabitMenu({ habit, onAnswer }) {
  return (
    <Dialog title={habit.name} onDismiss={() => onAnswer(null)}>
      <Button label="Edit" kind="soft" onPress={() => onAnswer("edit")} />
      {habit.archived ? (
        <Button label="Restore" kind="soft" onPress={() => onAnswer("restore")} />
      ) : (
        <Button label="Archive" kind="soft" onPress={() => onAnswer("archive")} />
      )}
      <Button label="Delete" kind="danger" onPress={() => onAnswer("remove")} />
    </Dialog>
  );
}
