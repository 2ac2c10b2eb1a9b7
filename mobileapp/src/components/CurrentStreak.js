import Flame from "lucide-react-native/icons/flame";
import { View } from "react-native";
import { countOf } from "../rules/format";
import Badge from "./ui/Badge";

export default function CurrentStreak({ days }) {
  return (
    <View accessible aria-label={`Streak: ${countOf(days, "day")}`}>
      <Badge icon={Flame} label={String(days)} tone={days > 0 ? "brand" : "neutral"} />
    </View>
  );
}
