import { useDispatch } from "react-redux";
import HealthOffer from "../../components/HealthOffer";
import { healthAdvice } from "../../components/healthAdvice";
import Notice from "../../components/ui/Notice";
import Pill from "../../components/ui/Pill";
import { useDevice } from "../../context/DeviceContext";
import useHealthAccess from "../../hooks/useHealthAccess";
import { startSync } from "../../store/sync";

/** Says why health data is not arriving, and leads to what can be done about it. */
export default function SyncBanner() {
  const dispatch = useDispatch();
  const { health } = useDevice();
  const { status, manage } = useHealthAccess();

  if (!status || status === "on") return null;
  if (status === "unasked") return <HealthOffer />;

  const openStore = { label: `Open ${health.name}`, onPress: manage };
  const getStore = { label: `Get ${health.name}`, onPress: manage };
  const retry = { label: "Sync again", onPress: () => dispatch(startSync()) };
  const { title, tone, action } = {
    denied: { title: "Health access off", action: openStore },
    needsInstall: { title: "Health access off", action: getStore },
    absent: { title: "Health access off" },
    empty: { title: `Nothing arrived from ${health.name}`, action: openStore },
    failed: { title: "Sync failed", tone: "amber", action: retry },
  }[status];

  return (
    <Notice title={title} tone={tone} action={action && <Pill tone="solid" {...action} />}>
      {healthAdvice(status, health)}
    </Notice>
  );
}
