import Globe from "lucide-react-native/icons/globe";
import { useState } from "react";
import DaysOffPicker from "../../components/DaysOffPicker";
import Button from "../../components/ui/Button";
import ListRow from "../../components/ui/ListRow";
import Page from "../../components/ui/Page";
import RowGroup from "../../components/ui/RowGroup";
import { usePresent } from "../../context/PresentContext";
import { useUpdateUserMutation, useUserQuery } from "../../store/user";

export default function DaysOffStep({ navigation }) {
  const { timeZone } = usePresent();
  const { data: user } = useUserQuery();
  const [updateUser, { isLoading }] = useUpdateUserMutation();
  const [daysOff, setDaysOff] = useState(user.daysOff);

  async function save() {
    const { error } = await updateUser({ daysOff });
    if (!error) navigation.navigate("HealthStep");
  }

  return (
    <Page
      kind="stack"
      title="Your week"
      subtitle="Step 2 of 3"
      footer={<Button label="Next" busy={isLoading} onPress={save} />}
    >
      <DaysOffPicker value={daysOff} onChange={setDaysOff} />
      <RowGroup>
        <ListRow
          icon={Globe}
          title="Time zone"
          value={timeZone.replaceAll("_", " ")}
          detail="Taken from your phone, and follows it when you travel"
        />
      </RowGroup>
    </Page>
  );
}
