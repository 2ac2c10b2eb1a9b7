import { act, screen, within } from "@testing-library/react-native";
import { giveConsent } from "../../src/services/coach";
import { openTab, tap, typeInto } from "./actions";
import { startApp } from "./startApp";

export const replyTo = ({ text, papers }) => ({
  text: `About ${text}`,
  citationIds: [papers[0].id],
  suggestsDiagnosis: false,
});

/** Opens the Coach tab with consent given. `model` is a spy that answers with `replyTo`. */
export async function startOnCoach({ seed, ...clockSettings } = {}) {
  const phone = await startApp({
    ...clockSettings,
    async seed(account) {
      await giveConsent(account);
      await seed?.(account);
    },
  });
  const model = jest.spyOn(phone.server.model, "answer").mockImplementation(replyTo);
  await openTab("Coach");
  return { ...phone, model };
}

export async function askCoach(question) {
  await typeInto("Your question", question);
  await tap("Send");
}

export const setOnline = ({ device }, isOnline) => act(async () => device.network.report(isOnline));

/** The messages on screen from top to bottom, as a screen reader says them. */
export const shownMessages = () =>
  within(screen.getByLabelText("Conversation"))
    .getAllByLabelText(/^(You|Coach): /)
    .map((message) => message.props["aria-label"])
    .reverse();
