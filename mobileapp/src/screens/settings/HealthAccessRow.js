import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { healthAdvice } from "../../components/healthAdvice";
import ListRow from "../../components/ui/ListRow";
import { useDevice } from "../../context/DeviceContext";
import useHealthAccess from "../../hooks/useHealthAccess";

const STATUS_WORDS = {
  unasked: "Not connected",
  on: "On",
  failed: "On",
  empty: "Nothing arrived",
  denied: "Off",
  needsInstall: "Off",
  absent: "Off",
};

export default function HealthAccessRow() {
  const { health } = useDevice();
  const { status, manage } = useHealthAccess();
  const hasNextStep = status !== undefined && status !== "absent";
  return (
    <ListRow
      icon={HeartPulse}
      title="Health permissions"
      value={STATUS_WORDS[status]}
      detail={healthAdvice(status, health)}
      onPress={hasNextStep ? manage : undefined}
    />
  );
}
