import userAndSleep from "./migrations/001-user-and-sleep";
import meals from "./migrations/002-meals";
import healthAndScores from "./migrations/003-health-and-scores";
import habits from "./migrations/004-habits";
import coach from "./migrations/005-coach";

// A released migration never changes. Add the next one at the end.
const MIGRATIONS = [userAndSleep, meals, healthAndScores, habits, coach];

/** Brings a database up to date in one transaction, so that a failure leaves it as it was. */
export function migrate(database) {
  return database.transaction(async (transaction) => {
    const { user_version: version } = await transaction.first("PRAGMA user_version");
    if (version > MIGRATIONS.length) {
      throw new Error(`The database has version ${version}, which is newer than this app.`);
    }
    for (let next = version + 1; next <= MIGRATIONS.length; next += 1) {
      await transaction.script(MIGRATIONS[next - 1]);
      await transaction.script(`PRAGMA user_version = ${next}`);
    }
  });
}
