import { addDays } from "../rules/dates";

/** The samples of one measure that can fall in a night that ends on these dates, in any zone. */
export const readHeartSamplesAround = (database, measure, firstDate, lastDate) =>
  database.all("SELECT at, value FROM heartSamples WHERE measure = ? AND at >= ? AND at < ?", [
    measure,
    addDays(firstDate, -2),
    addDays(lastDate, 2),
  ]);
