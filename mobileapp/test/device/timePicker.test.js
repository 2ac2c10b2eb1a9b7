import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import timePicker from "../../src/device/timePicker";
import { tap } from "../support/actions";
import { startOnClock } from "../support/startOnClock";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: require("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The same user's steps, on Android's dialog and on iOS's wheel.
const picker = Platform.select({
  android: {
    props: () => DateTimePickerAndroid.open.mock.lastCall[0],
    set: (date) => act(async () => picker.props().onValueChange({}, date)),
    cancel: () => act(async () => picker.props().onDismiss()),
  },
  ios: {
    props: () => screen.getByLabelText(/^Choose a/).props,
    async set(date) {
      await fireEventAsync(screen.getByLabelText(/^Choose a/), "valueChange", {}, date);
      await tap(/^Set (date|time)$/);
    },
    cancel: () => tap("Cancel"),
  },
});

async function openPicker(field) {
  const { device } = await startOnClock([], {
    now: "2027-03-18T12:00:00+13:00",
    timeZone: "Pacific/Auckland",
  });
  device.timePicker = timePicker;
  await tap("Add sleep");
  await tap(field);
}

test("the picker opens on the field's time, whatever the phone's zone", async () => {
  await openPicker("Woke up: 07:00");
  const { value, timeZoneName } = picker.props();
  expect(value.toLocaleTimeString("en-GB", { timeZone: timeZoneName })).toBe("07:00:00");
  await picker.cancel();
});

test("a picked time of 00:00 reaches the field", async () => {
  await openPicker("Fell asleep: 23:00");
  await picker.set(new Date("2020-01-15T00:00:00Z"));
  expect(await screen.findByLabelText("Fell asleep: 00:00")).toBeOnTheScreen();
});

test("a picked date reaches the field", async () => {
  await openPicker("Date you woke: Thu 18 Mar");
  await picker.set(new Date("2027-03-14T12:00:00Z"));
  expect(await screen.findByLabelText("Date you woke: Sun 14 Mar")).toBeOnTheScreen();
});

test("backing out of the picker changes nothing", async () => {
  await openPicker("Woke up: 07:00");
  await picker.cancel();
  expect(await screen.findByLabelText("Woke up: 07:00")).toBeOnTheScreen();
});
