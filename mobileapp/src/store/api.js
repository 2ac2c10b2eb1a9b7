import { createApi } from "@reduxjs/toolkit/query/react";
import Refusal from "../services/Refusal";

/**
 * An endpoint's `query` returns a function of the open account, which runs here. Its error is
 * `{ refusal }`, a message for the form to show, or `{ isFault }`.
 */
async function runOnAccount(job, { extra: account }) {
  try {
    return { data: (await job(account)) ?? null };
  } catch (error) {
    if (error instanceof Refusal) return { error: { refusal: error.message } };
    account.reportFault(error);
    return { error: { isFault: account.isOpen() } };
  }
}

// RTK Query holds back every invalidation while any endpoint is running. So endpoints do quick
// local work only, and a long job (a sync, an import, the coach) is a thunk that invalidates tags.
export const api = createApi({
  baseQuery: runOnAccount,
  tagTypes: ["User", "Sleep", "DayMarks", "Meals", "Weight", "Scores", "Sync", "Habits", "Coach"],
  // Storage is quick to read again, so nothing is kept for a screen that has closed.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
