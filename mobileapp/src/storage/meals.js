import { addDays } from "../rules/dates";

/** The meals of these dates and of a day either side, since a waking day reaches into those. */
export const readMealsAround = (database, firstDate, lastDate) =>
  database.all("SELECT id, takenAt, label FROM meals WHERE takenAt >= ? AND takenAt < ?", [
    addDays(firstDate, -1),
    addDays(lastDate, 2),
  ]);
