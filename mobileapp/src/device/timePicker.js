import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { dateOf, minuteOf, wallTimeOf } from "../rules/time";

// The pickers run in UTC, which has no clock changes, so what the user sets is what comes back.
const ZONE = "UTC";
const ANY_DATE = "2020-01-15";
const NOON = 12 * 60;

const toDate = (mode, value) =>
  new Date(`${mode === "date" ? wallTimeOf(value, NOON) : wallTimeOf(ANY_DATE, value)}Z`);

const fromDate = (mode, date) =>
  mode === "date" ? dateOf(date.toISOString()) : minuteOf(date.toISOString());

function showDialog({ mode, value, uses24Hours }) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value: toDate(mode, value),
      timeZoneName: ZONE,
      is24Hour: uses24Hours,
      onValueChange: (event, date) => resolve(fromDate(mode, date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

let isOpen = false;

// The library never answers a second request that is made while its dialog is open.
async function open(request) {
  if (isOpen) return null;
  isOpen = true;
  return showDialog(request).finally(() => {
    isOpen = false;
  });
}

function Wheel({ label, mode, value, onChange }) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="spinner"
      mode={mode}
      value={toDate(mode, value)}
      timeZoneName={ZONE}
      onValueChange={(event, date) => onChange(fromDate(mode, date))}
    />
  );
}

// Android brings its own dialog. iOS brings only the wheel, which the app puts in a dialog.
export default Platform.OS === "android" ? { open } : { Wheel };
