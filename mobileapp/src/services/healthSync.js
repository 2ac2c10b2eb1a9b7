import { HOUR_MS, MINUTE_MS } from "../rules/time";
import { readSyncState, updateSyncState } from "../storage/syncState";
import { importHealth } from "./healthImport";
import { presentTime } from "./present";

const SYNC_INTERVAL_MS = 6 * HOUR_MS;
const FIRST_RETRY_MS = 2 * MINUTE_MS;

// How each open account's syncing is going. None of it need outlive the app: a launch syncs anew.
const progressByAccount = new WeakMap();

function progressOf(account) {
  if (!progressByAccount.has(account)) {
    progressByAccount.set(account, {
      running: null,
      outcome: null,
      failures: 0,
      triedAt: 0,
      wait: 0,
    });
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
  // The records are stored by now. Without this time, the next sync only reads further back.
  await updateSyncState(settings, { lastSyncAt: now }).catch(account.reportFault);
  return hasRecords ? "synced" : "empty";
}

function waitAfter({ outcome, failures }) {
  // While access is off a sync stays due, which notices when it is turned on outside the app.
  if (outcome === "off") return 0;
  if (outcome !== "failed") return SYNC_INTERVAL_MS;
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), SYNC_INTERVAL_MS);
}

async function runSync(account, progress) {
  try {
    progress.outcome = await syncIfAllowed(account);
  } catch (error) {
    account.reportFault(error);
    progress.outcome = "failed";
  }
  progress.failures = progress.outcome === "failed" ? progress.failures + 1 : 0;
  progress.triedAt = account.device.clock.now();
  progress.wait = waitAfter(progress);
  progress.running = null;
  return progress.outcome;
}

/** Gives "synced", "empty", "failed" or "off". A call during a sync joins that sync. */
export function syncHealth(account) {
  const progress = progressOf(account);
  progress.running ??= runSync(account, progress);
  return progress.running;
}

export function isSyncDue(account) {
  const { triedAt, wait } = progressOf(account);
  // Either way round, or a phone whose date was set back would wait for the old date to return.
  return Math.abs(account.device.clock.now() - triedAt) >= wait;
}

export async function askForHealthAccess(account) {
  const permission = await account.device.health.askPermission();
  await updateSyncState(account.settings, { permission });
  // A sync that began before the answer reads nothing, so the next one must not join it.
  await progressOf(account).running;
}

/** The user may allow more types there, so a sync is due when they come back. */
export async function openHealthSwitches(account) {
  await account.device.health.openSettings();
  progressOf(account).wait = 0;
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
