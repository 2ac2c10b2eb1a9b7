import { createHash } from "node:crypto";

function uuidFrom(text) {
  const hex = createHash("sha256").update(text).digest("hex");
  // The two 8s are the version and variant of a custom UUID (RFC 9562, section 5.8).
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(12, 15)}`,
    `8${hex.slice(15, 18)}`,
    hex.slice(18, 30),
  ].join("-");
}

// An email keeps its id over restarts. After a deletion it gets a new one, until the next restart.
function accountIdOf(email, deletedIds) {
  let id = uuidFrom(email);
  while (deletedIds.has(id)) id = uuidFrom(id);
  return id;
}

function removeWhere(rows, matches) {
  for (const [key, row] of rows) {
    if (matches(row)) rows.delete(key);
  }
}

function createAuthStore({ accounts, addresses, codes, sessions, deletedIds }) {
  return {
    async countCall({ addressHash, time, resetsAt }) {
      const last = addresses.get(addressHash);
      const count =
        last?.resetsAt > time ? { ...last, calls: last.calls + 1 } : { calls: 1, resetsAt };
      addresses.set(addressHash, count);
      return count;
    },

    async spendMail({ email, time, resendAt, countResetsAt, limit }) {
      const last = codes.get(email);
      const count =
        last?.countResetsAt > time
          ? { sentCount: last.sentCount + 1, countResetsAt: last.countResetsAt }
          : { sentCount: 1, countResetsAt };
      if (last?.resendAt > time || count.sentCount > limit) return false;
      codes.set(email, { ...last, ...count, resendAt });
      return true;
    },

    async findCodeLimits(email) {
      return codes.get(email) ?? null;
    },

    async refundMail({ email, time, resendAt }) {
      const code = codes.get(email);
      if (code?.resendAt.getTime() !== resendAt.getTime()) return;
      Object.assign(code, { resendAt: time, sentCount: code.sentCount - 1 });
    },

    async saveCode({ email, codeHash, expiresAt }) {
      if (codes.has(email)) Object.assign(codes.get(email), { codeHash, expiresAt, tries: 0 });
    },

    async spendTry({ email, time, limit }) {
      const code = codes.get(email);
      if (!code?.codeHash || code.expiresAt <= time || code.tries >= limit) return false;
      code.tries += 1;
      return true;
    },

    async exchangeCodeForSession({ email, codeHash, tokenHash, time, expiresAt }) {
      if (codes.get(email)?.codeHash !== codeHash) return null;
      codes.delete(email);
      const id = accountIdOf(email, deletedIds);
      if (!accounts.has(id)) accounts.set(id, { id, email, createdAt: time });
      sessions.set(tokenHash, { accountId: id, expiresAt });
      return accounts.get(id);
    },

    async extendSession({ tokenHash, time, expiresAt }) {
      const session = sessions.get(tokenHash);
      if (!session || session.expiresAt <= time) return null;
      session.expiresAt = expiresAt;
      return session.accountId;
    },

    async removeSession(tokenHash) {
      sessions.delete(tokenHash);
    },
  };
}

function createAccountStore({ accounts, codes, sessions, usage, deletedIds }) {
  return {
    async remove(accountId) {
      codes.delete(accounts.get(accountId)?.email);
      accounts.delete(accountId);
      deletedIds.add(accountId);
      removeWhere(sessions, (row) => row.accountId === accountId);
      removeWhere(usage, (row) => row.accountId === accountId);
    },
  };
}

function createCoachStore({ usage }) {
  return {
    async spendMessage({ accountId, date, limit }) {
      const key = `${accountId} ${date}`;
      const messages = usage.get(key)?.messages ?? 0;
      if (messages >= limit) return false;
      usage.set(key, { accountId, messages: messages + 1 });
      return true;
    },

    async refundMessage({ accountId, date }) {
      const row = usage.get(`${accountId} ${date}`);
      if (row) row.messages -= 1;
    },
  };
}

/** Stands in for the PostgreSQL store. */
export function createMemoryStore() {
  const tables = {
    accounts: new Map(),
    addresses: new Map(),
    codes: new Map(),
    sessions: new Map(),
    usage: new Map(),
    deletedIds: new Set(),
  };
  return {
    auth: createAuthStore(tables),
    account: createAccountStore(tables),
    coach: createCoachStore(tables),
    async ping() {},
  };
}
