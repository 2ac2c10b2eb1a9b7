import {
  askForHealthAccess,
  isSyncDue,
  loadSyncStatus,
  openHealthSwitches,
  syncHealth,
} from "../services/healthSync";
import { api } from "./api";

const RECORD_TAGS = ["Sleep", "Weight", "Scores"];

export const { useSyncStatusQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    syncStatus: build.query({ query: () => loadSyncStatus, providesTags: ["Sync"] }),
  }),
});

export const startSync = () => async (dispatch, getState, account) => {
  const sync = syncHealth(account);
  dispatch(api.util.invalidateTags(["Sync"]));
  const changed = (await sync) === "synced" ? RECORD_TAGS : [];
  dispatch(api.util.invalidateTags(["Sync", ...changed]));
};

export const startSyncIfDue = () => (dispatch, getState, account) => {
  if (isSyncDue(account)) dispatch(startSync());
};

/** Ends with the user's answer. The first sync goes on by itself. */
export const connectHealth = () => async (dispatch, getState, account) => {
  await askForHealthAccess(account);
  dispatch(startSync());
};

export const showHealthSwitches = () => (dispatch, getState, account) =>
  openHealthSwitches(account);
