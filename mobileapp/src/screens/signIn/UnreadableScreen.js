import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Button from "../../components/ui/Button";
import MessageCard from "../../components/ui/MessageCard";
import Page from "../../components/ui/Page";
import { useSession } from "../../context/SessionContext";

export default function UnreadableScreen({ onRetry }) {
  const { signOut } = useSession();
  return (
    <Page kind="plain" title="Daykeel">
      <MessageCard
        icon={TriangleAlert}
        title="Couldn't open your data"
        message="Nothing has been deleted. Check that your phone has free space and that Daykeel is up to date, then try again."
      >
        <Button label="Try again" onPress={() => onRetry()} />
        <Button label="Sign out" kind="plain" onPress={() => signOut()} />
      </MessageCard>
    </Page>
  );
}
