import Button from "../../../components/ui/Button";
import Meter from "../../../components/ui/Meter";
import ProblemText from "../../../components/ui/ProblemText";
import Text from "../../../components/ui/Text";
import { FREE_SPACE_ADVICE } from "../../../constants/advice";
import { countOf } from "../../../rules/format";

const SAVE_FAILED = `Couldn't save these. ${FREE_SPACE_ADVICE}`;

const stayingText = (count) =>
  count === 1
    ? "1 photo stays here until its time is settled"
    : `${count} photos stay here until their times are settled`;

export default function ImportFooter({
  groups,
  countBeingSaved,
  hasFailed,
  onCancel,
  onSave,
  onDone,
}) {
  const { unread, open, waiting, ready } = groups;
  if (unread.length > 0) return <Button label="Cancel" kind="soft" onPress={onCancel} />;

  if (countBeingSaved > 0) {
    const done = countBeingSaved - ready.length;
    return (
      <>
        <Meter label="Meals saved" done={done} total={countBeingSaved} />
        <Button label={`Saved ${done} of ${countBeingSaved}`} busy />
      </>
    );
  }

  if (open.length === 0) return <Button label="Done" onPress={onDone} />;
  return (
    <>
      <ProblemText centred>{hasFailed && SAVE_FAILED}</ProblemText>
      <Button
        label={ready.length > 0 ? `Save ${countOf(ready.length, "meal")}` : "Save"}
        disabled={ready.length === 0}
        onPress={onSave}
      />
      {waiting.length > 0 && (
        <Text variant="caption" color="quiet" centred>
          {stayingText(waiting.length)}
        </Text>
      )}
    </>
  );
}
