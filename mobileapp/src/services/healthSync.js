import { HOUR_MS } from "../rules/time";
import ClosedError from "../storage/ClosedError";
import { readSyncState, updateSyncState } from "../storage/syncState";
import { importHealth } from "./healthImport";
import { presentTime } from "./present";

const SYNC_INTERVAL_MS = 6 * HOUR_MS;

// How each open account's syncing is going. None of it need outlive the app: a launch syncs anew.
const progressByAccount = new WeakMap();

function progressOf(account) {
  if (!progressByAccount.has(account)) {
    progressByAccount.set(account, { running: null, outcome: null, dueAt: 0 });
  }
  return progressByAccount.get(account);
}

async function syncIfAllowed(account) {
  const { device, settings } = account;
  const { permission: lastAnswer, lastSyncAt } = await readSyncState(settings);
  // The phone's permission is shared by all its accounts, so each has to say yes for itself.
  if (lastAnswer === "unknown" || (await device.health.availability()) !== "ready") return "off";

  const permission = await device.health.checkPermission();
  if (permission !== lastAnswer) await updateSyncState(settings, { permission });
  if (permission !== "granted") return "off";

  const now = presentTime(device);
  const hasRecords = await importHealth(account, { now, lastSyncAt });
  await updateSyncState(settings, { lastSyncAt: now });
  return hasRecords ? "synced" : "empty";
}

async function runSync(account, progress) {
  try {
    progress.outcome = await syncIfAllowed(account);
  } catch (error) {
    if (!(error instanceof ClosedError)) account.device.reportError(error);
    progress.outcome = "failed";
  }
  // While access is off a sync stays due, which notices when it is turned on outside the app.
  progress.dueAt = progress.outcome === "off" ? 0 : account.device.clock.now() + SYNC_INTERVAL_MS;
  progress.running = null;
  return progress.outcome;
}

/** Gives "synced", "empty", "failed" or "off". A call during a sync joins that sync. */
export function syncHealth(account) {
  const progress = progressOf(account);
  progress.running ??= runSync(account, progress);
  return progress.running;
}

export const isSyncDue = (account) => account.device.clock.now() >= progressOf(account).dueAt;

export async function askForHealthAccess(account) {
  const permission = await account.device.health.askPermission();
  await updateSyncState(account.settings, { permission });
  // A sync that began before the answer reads nothing, so the next one must not join it.
  await progressOf(account).running;
}

/** The user may allow more types there, so a sync is due when they come back. */
export async function openHealthSwitches(account) {
  await account.device.health.openSettings();
  progressOf(account).dueAt = 0;
}

function statusOf({ availability, permission, outcome }) {
  if (availability !== "ready") return availability;
  if (permission === "unknown") return "unasked";
  if (permission === "denied") return "denied";
  return ["failed", "empty"].includes(outcome) ? outcome : "on";
}

/** `status` is "on", "unasked", "denied", "needsInstall", "absent", "failed" or "empty". */
export async function loadSyncStatus(account) {
  const availability = await account.device.health.availability();
  const { permission, lastSyncAt } = await readSyncState(account.settings);
  const { running, outcome } = progressOf(account);
  return {
    status: statusOf({ availability, permission, outcome }),
    isSyncing: running !== null && availability === "ready" && permission === "granted",
    lastSyncAt,
  };
}
