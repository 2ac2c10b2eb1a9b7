import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Text from "./Text";

/** Shows what is wrong, if anything is, and has a screen reader say it. */
export default function ProblemText({ children: message, ...props }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" color="error" {...props}>
      {message}
    </Text>
  );
}
