import HeartPulse from "lucide-react-native/icons/heart-pulse";
import useHealthAccess from "../hooks/useHealthAccess";
import Button from "./ui/Button";

const CAN_BE_TURNED_ON = ["unasked", "denied", "needsInstall"];

export default function HealthOffer() {
  const { status, isBusy, manage } = useHealthAccess();
  if (!CAN_BE_TURNED_ON.includes(status)) return null;
  return (
    <Button
      kind="soft"
      icon={HeartPulse}
      label="Connect health data"
      busy={isBusy}
      onPress={manage}
    />
  );
}
