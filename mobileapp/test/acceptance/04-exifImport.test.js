import { screen } from "@testing-library/react-native";
import { tap } from "../support/actions";
import { giveTime, startOnPreview } from "../support/mealActions";
import { dinnerPhoto, lunchPhoto, makePhoto } from "../support/photoFiles";

test("EXIF import", async () => {
  const phone = await startOnPreview([await lunchPhoto(), await dinnerPhoto(), await makePhoto()]);

  expect(await screen.findByText("Tue 16 Mar, 12:31")).toBeOnTheScreen();
  expect(screen.getByText("Tue 16 Mar, 20:14")).toBeOnTheScreen();
  expect(screen.getByText("No time found")).toBeOnTheScreen();

  await giveTime(phone, "Pick a time", "2027-03-16", 8 * 60);
  await tap("Save 3 meals");

  for (const name of ["Breakfast, 08:00", "Lunch, 12:31", "Dinner, 20:14"]) {
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  }
});
