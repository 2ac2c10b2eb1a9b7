// What a user does. Each waits for its control to appear.
import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";

async function press(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  // fireEventAsync would wait for the handler, which may itself be waiting for a dialog's answer.
  await act(async () => void fireEvent.press(control));
}

export const tap = (name) => press("button", name);
export const tick = (name) => press("checkbox", name);
export const choose = (name) => press("radio", name);
export const openTab = (name) => press("tab", name);

export async function flip(name) {
  const control = await screen.findByLabelText(name);
  const isOn = control.props.value ?? control.props.on;
  await fireEventAsync(control, "valueChange", !isOn);
}

export async function typeInto(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Opens the picker field with this label and answers with a date, or minutes after midnight. */
export async function pick({ device }, label, value) {
  device.timePicker.answers.push(value);
  await tap(new RegExp(`^${label}:`));
}

/** Lets time pass or moves the phone: `{ now, timeZone }`. */
export const setClock = ({ device }, changes) => act(async () => device.clock.set(changes));

export async function signIn({ server }, email) {
  await typeInto("Email", email);
  await tap("Sign in");
  await screen.findByLabelText("Code");
  await typeInto("Code", server.lastCodeFor(email));
}

export async function finishOnboarding() {
  await tap("I understand");
  await tap("Next");
  await tap("Skip for now");
  await screen.findByRole("tab", { name: "Home" });
}
