import Button from "./Button";
import Dialog from "./Dialog";
import Text from "./Text";

export default function ConfirmDialog({
  title,
  message,
  action,
  cancel = "Cancel",
  destroys,
  onAnswer,
}) {
  return (
    <Dialog title={title} onDismiss={() => onAnswer(null)}>
      <Text color="soft" centred>
        {message}
      </Text>
      <Button label={action} kind={destroys ? "danger" : "solid"} onPress={() => onAnswer(true)} />
      <Button label={cancel} kind="plain" onPress={() => onAnswer(null)} />
    </Dialog>
  );
}
