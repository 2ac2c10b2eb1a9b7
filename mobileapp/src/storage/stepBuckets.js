import { addDays } from "../rules/dates";

/** The buckets of these dates and of a day either side, since a waking day reaches into those. */
export const readStepsAround = (database, firstDate, lastDate) =>
  database.all(
    "SELECT * FROM stepBuckets WHERE hourStart >= ? AND hourStart < ? ORDER BY hourStart",
    [addDays(firstDate, -1), addDays(lastDate, 2)],
  );
