import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { healthAdvice } from "../../components/healthAdvice";
import Button from "../../components/ui/Button";
import MessageCard from "../../components/ui/MessageCard";
import Notice from "../../components/ui/Notice";
import Page from "../../components/ui/Page";
import Text from "../../components/ui/Text";
import { useDevice } from "../../context/DeviceContext";
import useHealthAccess from "../../hooks/useHealthAccess";
import useScheduledSync from "../../hooks/useScheduledSync";
import { useFinishOnboardingMutation } from "../../store/user";

export default function HealthStep() {
  const { health } = useDevice();
  const { status, isBusy, manage } = useHealthAccess();
  const [finishOnboarding] = useFinishOnboardingMutation();
  const isMissing = status === "absent" || status === "needsInstall";

  // Notices when the user comes back from installing the health store.
  useScheduledSync();

  async function connect() {
    const isAnswered = status !== "unasked" || (await manage());
    if (isAnswered) finishOnboarding();
  }

  const footer = (
    <>
      {status === "needsInstall" && <Button label={`Get ${health.name}`} onPress={manage} />}
      {!isMissing && (
        <Button label="Connect health data" disabled={!status} busy={isBusy} onPress={connect} />
      )}
      <Button
        label="Skip for now"
        kind={status === "absent" ? "solid" : "plain"}
        onPress={() => finishOnboarding()}
      />
    </>
  );

  return (
    <Page kind="stack" title="Health data" subtitle="Step 3 of 3" footer={footer}>
      {isMissing && <Notice title="Health access off">{healthAdvice(status, health)}</Notice>}
      {status !== "absent" && (
        <MessageCard
          icon={HeartPulse}
          title="See your clock at once"
          message={`Daykeel can read your sleep, steps, heart rate, heart rate variability (HRV) and weight from ${health.name}, starting with the last 30 days.`}
        >
          <Text color="soft">
            It only reads, and the records stay on your phone: the coach gets just your scores,
            chronotype and social jetlag. If you skip this, you can add records by hand or connect
            later.
          </Text>
        </MessageCard>
      )}
    </Page>
  );
}
