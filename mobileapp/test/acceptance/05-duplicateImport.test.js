import { screen } from "@testing-library/react-native";
import { tap } from "../support/actions";
import { giveTime, importPhotos, startOnPreview } from "../support/mealActions";
import { dinnerPhoto, lunchPhoto, makePhoto } from "../support/photoFiles";

test("Duplicate import", async () => {
  const files = [await lunchPhoto(), await dinnerPhoto(), await makePhoto()];
  const phone = await startOnPreview(files);
  await giveTime(phone, "Pick a time", "2027-03-16", 8 * 60);
  await tap("Save 3 meals");
  await screen.findByText("3 meals added");

  await importPhotos(phone, files);

  expect(await screen.findByText("3 duplicates skipped")).toBeOnTheScreen();
  await tap("Done");
  expect(await phone.rows("SELECT id FROM meals")).toHaveLength(3);
});
