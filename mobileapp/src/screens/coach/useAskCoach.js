import { useState } from "react";
import useConfirm from "../../hooks/useConfirm";
import {
  useCoachConsentQuery,
  useGiveCoachConsentMutation,
  useQueueQuestionMutation,
} from "../../store/coach";

const CONSENT_QUESTION = {
  title: "Share with the coach?",
  message:
    "The coach is an AI model. Each question goes to it through Daykeel's server, with your last " +
    "10 messages, 14 days of scores, your chronotype and your social jetlag.\n\n" +
    "Your photos and health records stay on this phone. Daykeel's server keeps no messages.",
  action: "Agree and send",
  cancel: "Not now",
};

/** `await ask(text)` is true once the question is stored. The first time, it asks for consent. */
export default function useAskCoach() {
  const confirm = useConfirm();
  const { data: hasConsented } = useCoachConsentQuery();
  const [giveConsent] = useGiveCoachConsentMutation();
  const [queueQuestion] = useQueueQuestionMutation();
  const [isAsking, setIsAsking] = useState(false);

  async function queueWithConsent(text) {
    if (!hasConsented) {
      if (!(await confirm(CONSENT_QUESTION))) return false;
      await giveConsent();
    }
    const { error } = await queueQuestion(text);
    return !error;
  }

  async function ask(text) {
    setIsAsking(true);
    const isStored = await queueWithConsent(text);
    setIsAsking(false);
    return isStored;
  }

  return { ask, isAsking };
}
