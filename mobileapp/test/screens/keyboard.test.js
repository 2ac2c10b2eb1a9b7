import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from "react-native";
import { setUpPhone } from "../support/startApp";

const showKeyboard = () =>
  act(async () => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: {} }));

const resizeForm = (height) =>
  fireEventAsync(screen.getByLabelText("Email"), "layout", { nativeEvent: { layout: { height } } });

const openKeyboard = Platform.select({
  ios: () => resizeForm(300).then(showKeyboard),
  android: async () => {
    await showKeyboard();
    await resizeForm(300);
  },
});

test("a field that the keyboard would cover is scrolled into view", async () => {
  await (await setUpPhone()).launch();
  await screen.findByLabelText("Email");
  await resizeForm(700);
  const nativeField = { measureLayout: (content, onMeasured) => onMeasured(0, 560, 280, 48) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(nativeField);

  await openKeyboard();

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 348 }]]);
});
