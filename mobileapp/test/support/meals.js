/** Stores a manual meal at each of these times. */
export const storeMeals = (account, times) =>
  account.database.transaction(async (transaction) => {
    for (const takenAt of times) {
      await transaction.run(
        "INSERT INTO meals (id, takenAt, timeSource, createdAt) VALUES (?1, ?2, 'manual', ?2)",
        [account.device.newId(), takenAt],
      );
    }
  });

/** Each of these clock times, such as "08:00", on each of these dates. */
export const timesOn = (dates, clocks) =>
  dates.flatMap((date) => clocks.map((clock) => `${date}T${clock}:00+00:00`));
