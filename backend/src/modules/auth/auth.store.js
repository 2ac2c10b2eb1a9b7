// Each limit is checked and counted in one statement, so it holds across requests and servers.
export function createAuthStore(query) {
  return {
    /** Gives the address's calls, this one included, and when their count starts again. */
    async countCall({ addressHash, time, resetsAt }) {
      const { rows } = await query(
        `INSERT INTO sign_in_calls AS previous (address_hash, resets_at) VALUES ($1, $2)
         ON CONFLICT (address_hash) DO UPDATE SET
           calls = CASE WHEN previous.resets_at > $3 THEN previous.calls + 1 ELSE 1 END,
           resets_at = CASE WHEN previous.resets_at > $3
             THEN previous.resets_at ELSE excluded.resets_at END
         RETURNING calls, resets_at AS "resetsAt"`,
        [addressHash, resetsAt, time],
      );
      return rows[0];
    },

    /** False when it is too soon for another mail, or `limit` have been sent. */
    async spendMail({ email, time, resendAt, countResetsAt, limit }) {
      const { rowCount } = await query(
        `INSERT INTO sign_in_codes AS previous (email, resend_at, count_resets_at)
         VALUES ($1, $2, $3)
         ON CONFLICT (email) DO UPDATE SET
           resend_at = excluded.resend_at,
           sent_count = CASE WHEN previous.count_resets_at > $4
             THEN previous.sent_count + 1 ELSE 1 END,
           count_resets_at = CASE WHEN previous.count_resets_at > $4
             THEN previous.count_resets_at ELSE excluded.count_resets_at END
         WHERE previous.resend_at <= $4
           AND (previous.sent_count < $5 OR previous.count_resets_at <= $4)`,
        [email, resendAt, countResetsAt, time, limit],
      );
      return rowCount === 1;
    },

    async findCodeLimits(email) {
      const { rows } = await query(
        `SELECT resend_at AS "resendAt", sent_count AS "sentCount",
           count_resets_at AS "countResetsAt"
         FROM sign_in_codes WHERE email = $1`,
        [email],
      );
      return rows[0] ?? null;
    },

    /** Undoes the spendMail that set `resendAt`, unless another has followed it. */
    async refundMail({ email, time, resendAt }) {
      await query(
        `UPDATE sign_in_codes SET resend_at = $2, sent_count = sent_count - 1
         WHERE email = $1 AND resend_at = $3`,
        [email, time, resendAt],
      );
    },

    async saveCode({ email, codeHash, expiresAt }) {
      await query(
        "UPDATE sign_in_codes SET code_hash = $2, expires_at = $3, tries = 0 WHERE email = $1",
        [email, codeHash, expiresAt],
      );
    },

    /** False when the email has no live code with a try left. */
    async spendTry({ email, time, limit }) {
      const { rowCount } = await query(
        `UPDATE sign_in_codes SET tries = tries + 1
         WHERE email = $1 AND expires_at > $2 AND tries < $3`,
        [email, time, limit],
      );
      return rowCount === 1;
    },

    /** Gives the account, made now if it is new, or null when the code is not the email's. */
    async exchangeCodeForSession({ email, codeHash, tokenHash, time, expiresAt }) {
      const { rows } = await query(
        `WITH used_code AS (
           DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING email
         ), account AS (
           INSERT INTO accounts (email, created_at) SELECT email, $4 FROM used_code
           -- DO NOTHING would return no row for an account that exists.
           ON CONFLICT (email) DO UPDATE SET created_at = accounts.created_at
           RETURNING id, email, created_at
         ), new_session AS (
           INSERT INTO sessions (token_hash, account_id, expires_at) SELECT $3, id, $5 FROM account
         )
         SELECT id, email, created_at AS "createdAt" FROM account`,
        [email, codeHash, tokenHash, time, expiresAt],
      );
      return rows[0] ?? null;
    },

    /** Gives the session's account id, or null when the session is unknown or has expired. */
    async extendSession({ tokenHash, time, expiresAt }) {
      const { rows } = await query(
        `UPDATE sessions SET expires_at = $3 WHERE token_hash = $1 AND expires_at > $2
         RETURNING account_id`,
        [tokenHash, time, expiresAt],
      );
      return rows[0]?.account_id ?? null;
    },

    async removeSession(tokenHash) {
      await query("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);
    },

    async removeExpired(time) {
      await query("DELETE FROM sign_in_calls WHERE resets_at <= $1", [time]);
      await query(
        "DELETE FROM sign_in_codes WHERE greatest(expires_at, resend_at, count_resets_at) <= $1",
        [time],
      );
      await query("DELETE FROM sessions WHERE expires_at <= $1", [time]);
    },
  };
}
