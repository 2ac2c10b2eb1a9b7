import Stethoscope from "lucide-react-native/icons/stethoscope";
import Button from "../../components/ui/Button";
import { MEDICAL_NOTICE } from "../../components/ui/MedicalNotice";
import MessageCard from "../../components/ui/MessageCard";
import Page from "../../components/ui/Page";
import Text from "../../components/ui/Text";
import { useAcceptNoticeMutation } from "../../store/user";

export default function NoticeStep({ navigation }) {
  const [acceptNotice, { isLoading }] = useAcceptNoticeMutation();

  async function accept() {
    const { error } = await acceptNotice();
    if (!error) navigation.navigate("DaysOffStep");
  }

  return (
    <Page
      kind="plain"
      title="Before you start"
      subtitle="Step 1 of 3"
      footer={<Button label="I understand" busy={isLoading} onPress={accept} />}
    >
      <MessageCard icon={Stethoscope} title="Not a medical device" message={MEDICAL_NOTICE}>
        <Text color="soft">
          It shows when you sleep, eat and move, and how steady that is. If you are worried about
          your sleep or your health, talk to a doctor.
        </Text>
      </MessageCard>
    </Page>
  );
}
