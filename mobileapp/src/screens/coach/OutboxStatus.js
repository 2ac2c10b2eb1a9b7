import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Hourglass from "lucide-react-native/icons/hourglass";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Notice from "../../components/ui/Notice";
import Pill from "../../components/ui/Pill";
import PillRow from "../../components/ui/PillRow";
import { usePresent } from "../../context/PresentContext";
import useTimeFormat from "../../hooks/useTimeFormat";
import { clockOf } from "../../rules/time";
import { timeInZone } from "../../rules/timeZone";
import { useGiveUpPendingMutation } from "../../store/coach";
import { retryAsked, selectOutbox } from "../../store/outbox";
import WritingBubble from "./WritingBubble";

const PROBLEM_TITLES = { limited: "Daily limit reached", unavailable: "Coach unavailable, retry" };

/** Stands where the next reply will: the coach is writing it, or this is why not. */
export default function OutboxStatus() {
  const dispatch = useDispatch();
  const { isOnline, problem } = useSelector(selectOutbox);
  const { timeZone } = usePresent();
  const { clockText } = useTimeFormat();
  const [giveUp] = useGiveUpPendingMutation();
  const title = PROBLEM_TITLES[problem?.kind];

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (!isOnline) return null;
  if (!problem) return <WritingBubble />;

  if (problem.kind === "limited") {
    const liftTime = clockText(clockOf(timeInZone(problem.liftsAt, timeZone)));
    return (
      <Notice title={title} tone="amber" icon={Hourglass}>
        It lifts at {liftTime}. Your message is saved and will be sent after that.
      </Notice>
    );
  }

  const choices = (
    <PillRow>
      <Pill label="Retry" tone="solid" icon={RotateCw} onPress={() => dispatch(retryAsked())} />
      <Pill label="Don't send" onPress={() => giveUp()} />
    </PillRow>
  );
  return (
    <Notice title={title} tone="amber" icon={CloudAlert} action={choices}>
      Your message is saved.
    </Notice>
  );
}
