import Server from "lucide-react-native/icons/server";
import Smartphone from "lucide-react-native/icons/smartphone";
import ListRow from "../../components/ui/ListRow";
import RowGroup from "../../components/ui/RowGroup";

export default function PrivacySummary() {
  return (
    <RowGroup>
      <ListRow
        icon={Smartphone}
        title="What stays on this phone"
        detail="Your sleep, meals, photos, health data, habits and chat history. Our server and your phone's backups have no copy."
      />
      <ListRow
        icon={Server}
        title="What our server gets"
        detail={
          "It keeps your email, your sign-ins, a daily count of coach messages and, for under two " +
          "hours after a sign-in, a scrambled form of your IP address. A question to the coach takes " +
          "your last 10 messages, 14 days of scores, chronotype and social jetlag with it. The server " +
          "passes those to an AI model and does not store them."
        }
      />
    </RowGroup>
  );
}
