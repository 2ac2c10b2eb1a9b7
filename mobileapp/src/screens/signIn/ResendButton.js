import { useEffect, useState } from "react";
import Button from "../../components/ui/Button";
import { useDevice } from "../../context/DeviceContext";

// The server sends an address one code in this time at most.
const RESEND_WAIT_SECONDS = 30;

/** Counts down from when it first shows. It goes by the clock: timers stop in the background. */
export default function ResendButton({ onPress }) {
  const { clock } = useDevice();
  const [secondsLeft, setSecondsLeft] = useState(RESEND_WAIT_SECONDS);

  useEffect(() => {
    const readyAt = clock.now() + RESEND_WAIT_SECONDS * 1000;
    const countDown = () => setSecondsLeft(Math.max(0, Math.ceil((readyAt - clock.now()) / 1000)));
    const timer = setInterval(countDown, 1000);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <Button
      kind="plain"
      label={secondsLeft > 0 ? `Send a new code in ${secondsLeft} s` : "Send a new code"}
      disabled={secondsLeft > 0}
      onPress={onPress}
    />
  );
}
