import { HOUR_MS, utcDateOf } from "../time.js";

export async function clearExpiredRows(store, time) {
  await store.auth.removeExpired(time);
  await store.coach.removeUsageBefore(utcDateOf(time));
}

/** Clears now and every hour after. Gives a function that stops it. */
export async function keepClearingExpiredRows({ store, logger }) {
  async function clear() {
    try {
      await clearExpiredRows(store, new Date());
    } catch (error) {
      logger.error({ reason: error.reason }, "Expired rows could not be cleared");
    }
  }

  await clear();
  const timer = setInterval(clear, HOUR_MS);
  return () => clearInterval(timer);
}
