import { openTab } from "./actions";
import { storeSleep } from "./nights";
import { startApp } from "./startApp";

/** Starts the app with these sleep sessions stored, and opens the Clock tab. */
export async function startOnClock(sleep, { seed, ...clockSettings } = {}) {
  const phone = await startApp({
    ...clockSettings,
    async seed(account) {
      await storeSleep(account, sleep);
      await seed?.(account);
    },
  });
  await openTab("Clock");
  return phone;
}
