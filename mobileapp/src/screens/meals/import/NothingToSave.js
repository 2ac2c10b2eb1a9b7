import CopyCheck from "lucide-react-native/icons/copy-check";
import Images from "lucide-react-native/icons/images";
import MessageCard from "../../../components/ui/MessageCard";
import { skippedText } from "./importWords";

export default function NothingToSave({ skippedCount }) {
  return skippedCount > 0 ? (
    <MessageCard
      icon={CopyCheck}
      title={skippedText(skippedCount)}
      message="There is nothing new to add. A photo only ever makes one meal."
    />
  ) : (
    <MessageCard
      icon={Images}
      title="Nothing left to import"
      message="Go back to Meals to pick other photos."
    />
  );
}
