import Trash from "lucide-react-native/icons/trash";
import Button from "../../components/ui/Button";
import Page from "../../components/ui/Page";
import ProblemText from "../../components/ui/ProblemText";
import { toastDone } from "../../components/ui/Toasts";
import useDeletion from "../../hooks/useDeletion";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import { useDeleteSleepMutation } from "../../store/clock";
import SleepFields from "./SleepFields";
import useSleepForm from "./useSleepForm";

export default function EditSleep({ original }) {
  const form = useSleepForm({ original });
  const leave = useLeaveGuard(form.hasEdits);
  const askToDelete = useDeletion();
  const [deleteSleep] = useDeleteSleepMutation();
  const isManual = original.source === "manual";

  async function save() {
    if (!(await form.save())) return;
    toastDone("Sleep saved");
    leave();
  }

  async function remove() {
    const isDeleted = await askToDelete({
      title: "Delete this sleep?",
      message: "If it replaced a night from your health data, that night comes back.",
      done: "Sleep deleted",
      run: () => deleteSleep(original.id),
    });
    if (isDeleted) leave();
  }

  const footer = (
    <>
      <ProblemText>{form.problem}</ProblemText>
      <Button label="Save" disabled={!form.canSave} onPress={save} />
    </>
  );

  return (
    <Page kind="sheet" title={isManual ? "Edit sleep" : "Correct the times"} footer={footer}>
      <SleepFields form={form} />
      {isManual && <Button kind="danger" icon={Trash} label="Delete sleep" onPress={remove} />}
    </Page>
  );
}
