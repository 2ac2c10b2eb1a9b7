import { EVERY_DAY } from "../../src/rules/weekdays";
import { saveHabit } from "../../src/services/habits";
import { recountStreaks } from "../../src/services/streaks";
import { insertCheck } from "../../src/storage/habitChecks";

/** Stores a habit, by default a daily "Stretch", with a check on each date. Gives its id. */
export async function storeHabit(account, { checked = [], ...fields } = {}) {
  const habit = { name: "Stretch", days: EVERY_DAY, reminderTime: null, ...fields };
  const habitId = await saveHabit(account, habit);
  await account.database.transaction(async (transaction) => {
    for (const date of checked) {
      await insertCheck(transaction, { id: account.device.newId(), habitId, date });
    }
    await recountStreaks(transaction, { ...habit, id: habitId });
  });
  return habitId;
}
