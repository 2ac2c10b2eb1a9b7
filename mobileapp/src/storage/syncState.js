const NEVER_ASKED = { lastSyncAt: null, permission: "unknown" };

/** `permission` stays "unknown" until the user asks to connect in this account. */
export const readSyncState = async (settings) => (await settings.read()).sync ?? NEVER_ASKED;

export const updateSyncState = async (settings, changes) =>
  settings.update({ sync: { ...(await readSyncState(settings)), ...changes } });
