import { countOf } from "../../../rules/format";
import { joinNotes } from "../../../rules/notes";

export const ORIGIN_NOTES = {
  photo: "From the photo",
  name: "From the file name",
  edit: "From the last edit",
  user: "Set by you",
};

export const GUESS_OPENINGS = { name: "The file name says", edit: "Last edited" };

export const skippedText = (count) => `${countOf(count, "duplicate")} skipped`;

/** The title and the detail that sum up a save. `skipped` counts the duplicates found before it. */
export function resultWords({ added, withoutPicture, duplicates }, skipped) {
  const allSkipped = skipped + duplicates;
  return [
    `${countOf(added, "meal")} added`,
    joinNotes(
      allSkipped > 0 && skippedText(allSkipped),
      withoutPicture > 0 && `${withoutPicture} saved without a picture: the photo would not open`,
    ),
  ];
}

export const leaveQuestion = (unsaved) => ({
  title: "Leave without saving?",
  message: `${countOf(unsaved, "photo")} will not be imported. Your photo library stays as it is.`,
  action: "Leave",
  cancel: "Stay",
});
