// What a user does. Each waits for its control to appear.
import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

const find = (role, name) => screen.findByRole(role, { name, disabled: false });

export const findTab = (name) =>
  Platform.OS === "ios" ? find("button", `${name} tab`) : find("tab", name);

// fireEventAsync would wait for the handler, which may itself be waiting for a dialog's answer.
const press = (...controls) =>
  act(async () => controls.forEach((control) => fireEvent.press(control)));

export const tap = async (name) => press(await find("button", name));
export const tick = async (name) => press(await find("checkbox", name));
export const choose = async (name) => press(await find("radio", name));
export const openTab = async (name) => press(await findTab(name));

/** Two presses before the screen has been drawn again. */
export async function doubleTap(name) {
  const button = await find("button", name);
  await press(button, button);
}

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
  await findTab("Home");
}
