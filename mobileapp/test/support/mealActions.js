import { screen } from "@testing-library/react-native";
import { openTab, tap } from "./actions";
import { startApp } from "./startApp";

/** Answers the picker with these files, and waits until the preview has read them all. */
export async function importPhotos({ device }, files) {
  device.photos.answers.push(files);
  await tap("Import photos");
  await screen.findByText(/photos? picked$/);
}

export async function startOnMeals(options) {
  const phone = await startApp(options);
  await openTab("Meals");
  return phone;
}

export async function startOnPreview(files, options) {
  const phone = await startOnMeals(options);
  await importPhotos(phone, files);
  return phone;
}

/** Taps a row's button, and answers the date picker and then the time picker. */
export async function giveTime({ device }, button, date, clock) {
  device.timePicker.answers.push(date, clock);
  await tap(button);
}
