import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, ScrollView, TextInput } from "react-native";
import { setUpPhone } from "../support/startApp";

test("a field that the keyboard would cover is scrolled into view", async () => {
  await (await setUpPhone()).launch();
  const field = await screen.findByLabelText("Email");
  const nativeField = { measureLayout: (content, onMeasured) => onMeasured(0, 560, 280, 48) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(nativeField);

  fireEvent(field, "layout", { nativeEvent: { layout: { height: 300 } } });
  await act(async () => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: {} }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 348 });
});
