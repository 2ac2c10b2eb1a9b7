import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Button from "../../components/ui/Button";
import MessageCard from "../../components/ui/MessageCard";
import Page from "../../components/ui/Page";
import { toastProblem } from "../../components/ui/Toasts";
import { useDevice } from "../../context/DeviceContext";
import { useSession } from "../../context/SessionContext";

const UNOPENED = {
  title: "Couldn't open your data",
  message:
    "Nothing has been deleted. Check that your phone has free space and that Daykeel is up to date, then try again.",
};

const HALF_DELETED = {
  title: "Couldn't finish deleting",
  message:
    "Some of your data is still on this phone. Try again, or restart your phone and open Daykeel.",
};

export default function UnreadableScreen({ onRetry }) {
  const { signOut, isHalfDeleted } = useSession();
  const { reportError } = useDevice();

  const leave = () =>
    signOut().catch((error) => {
      reportError(error);
      toastProblem("Couldn't sign you out");
    });

  return (
    <Page kind="plain" title="Daykeel">
      <MessageCard icon={TriangleAlert} {...(isHalfDeleted ? HALF_DELETED : UNOPENED)}>
        <Button label="Try again" onPress={() => onRetry()} />
        {!isHalfDeleted && <Button label="Sign out" kind="plain" onPress={leave} />}
      </MessageCard>
    </Page>
  );
}
