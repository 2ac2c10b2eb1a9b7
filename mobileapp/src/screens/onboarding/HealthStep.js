import Button from "../../components/ui/Button";
import Page from "../../components/ui/Page";
import { useFinishOnboardingMutation } from "../../store/user";

export default function HealthStep() {
  const [finishOnboarding] = useFinishOnboardingMutation();
  return (
    <Page
      kind="stack"
      title="Health data"
      subtitle="Step 3 of 3"
      footer={<Button label="Skip for now" kind="plain" onPress={() => finishOnboarding()} />}
    />
  );
}
