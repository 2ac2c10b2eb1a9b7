import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { useDevice } from "../context/DeviceContext";
import { networkReported, retryAsked, selectOutbox, sendNext } from "../store/outbox";

function announceReply({ payload: status }) {
  if (status === "sent") AccessibilityInfo.announceForAccessibility("The coach has replied");
}

/** The only sender of coach messages, which is why each goes once and in order. */
export default function useCoachOutbox() {
  const { clock, network } = useDevice();
  const dispatch = useDispatch();
  const outbox = useSelector(selectOutbox);
  const liftsAt = outbox.problem?.liftsAt;

  useEffect(
    () => network.subscribe((isNowOnline) => dispatch(networkReported(isNowOnline))),
    [dispatch, network],
  );

  useEffect(() => {
    const { isOnline, isDue, isSending } = outbox;
    if (isOnline && isDue && !isSending) dispatch(sendNext()).then(announceReply);
  }, [dispatch, outbox]);

  useEffect(() => {
    if (!liftsAt) return undefined;
    return clock.subscribe(() => {
      if (clock.now() >= liftsAt) dispatch(retryAsked());
    });
  }, [clock, dispatch, liftsAt]);
}
