import CircleCheck from "lucide-react-native/icons/circle-check";
import CopyCheck from "lucide-react-native/icons/copy-check";
import Images from "lucide-react-native/icons/images";
import MessageCard from "../../../components/ui/MessageCard";
import { skippedText } from "./importWords";

export default function NothingToSave({ hasSaved, skippedCount }) {
  if (hasSaved) {
    return <MessageCard icon={CircleCheck} title="Saved" message="Nothing else is left to add." />;
  }
  if (skippedCount > 0) {
    return (
      <MessageCard
        icon={CopyCheck}
        title={skippedText(skippedCount)}
        message="No meals were added. A photo only ever makes one meal."
      />
    );
  }
  return (
    <MessageCard
      icon={Images}
      title="Nothing to import"
      message="Go back to Meals to pick other photos."
    />
  );
}
