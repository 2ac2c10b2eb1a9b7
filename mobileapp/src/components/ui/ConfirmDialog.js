import Button from "./Button";
import Dialog from "./Dialog";
import Text from "./Text";

export default function ConfirmDialog({ title, message, action, cancel, destroys, onAnswer }) {
  return (
    <Dialog
      title={title}
      cancel={cancel}
      action={
        <Button
          label={action}
          kind={destroys ? "danger" : "solid"}
          onPress={() => onAnswer(true)}
        />
      }
      onDismiss={() => onAnswer(null)}
    >
      <Text color="soft" centred>
        {message}
      </Text>
    </Dialog>
  );
}
