import { useState } from "react";
import { shallowEqual } from "react-redux";
import DaysOffPicker from "../../components/DaysOffPicker";
import Button from "../../components/ui/Button";
import Page from "../../components/ui/Page";
import { toastDone } from "../../components/ui/Toasts";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import { useUpdateUserMutation, useUserQuery } from "../../store/user";

export default function DaysOffSheet() {
  const saved = useUserQuery().data.daysOff;
  const [daysOff, setDaysOff] = useState(saved);
  const [updateUser, { isLoading }] = useUpdateUserMutation();
  const leave = useLeaveGuard(!shallowEqual(daysOff, saved));

  async function save() {
    const { error } = await updateUser({ daysOff });
    if (error) return;
    toastDone("Days off saved");
    leave();
  }

  return (
    <Page
      kind="sheet"
      title="Your week"
      footer={<Button label="Save" busy={isLoading} onPress={save} />}
    >
      <DaysOffPicker value={daysOff} onChange={setDaysOff} />
    </Page>
  );
}
