import { addDays, datesEnding, weekdayOf } from "../../src/rules/dates";

/** A manual session that ends on `date`: night("2027-03-14", "23:00", "07:00"). */
export const night = (date, bedtime, wake, offset = "+00:00") => ({
  start: `${bedtime > wake ? addDays(date, -1) : date}T${bedtime}:00${offset}`,
  end: `${date}T${wake}:00${offset}`,
  source: "manual",
});

export const isWeekend = (date) => [0, 6].includes(weekdayOf(date));

/** A night for each of `count` dates up to `last`. Both kinds of time are [bedtime, wake]. */
export const nightsEnding = (last, count, { weekday, weekend = weekday }) =>
  datesEnding(last, count).map((date) => night(date, ...(isWeekend(date) ? weekend : weekday)));

export const storeSleep = (account, sessions) =>
  account.database.transaction(async (transaction) => {
    for (const { start, end, source } of sessions) {
      await transaction.run(
        `INSERT INTO sleepSessions (id, start, "end", source) VALUES (?, ?, ?, ?)`,
        [account.device.newId(), start, end, source ?? "manual"],
      );
    }
  });
