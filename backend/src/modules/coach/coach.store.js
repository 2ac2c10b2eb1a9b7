export function createCoachStore(query) {
  return {
    /** Counts one message, or gives false when the account has had `limit` on that date. */
    async spendMessage({ accountId, date, limit }) {
      const { rowCount } = await query(
        `INSERT INTO coach_usage (account_id, utc_date) VALUES ($1, $2)
         ON CONFLICT (account_id, utc_date) DO UPDATE SET messages = coach_usage.messages + 1
         WHERE coach_usage.messages < $3`,
        [accountId, date, limit],
      );
      return rowCount === 1;
    },

    async refundMessage({ accountId, date }) {
      await query(
        "UPDATE coach_usage SET messages = messages - 1 WHERE account_id = $1 AND utc_date = $2",
        [accountId, date],
      );
    },

    async removeUsageBefore(date) {
      await query("DELETE FROM coach_usage WHERE utc_date < $1", [date]);
    },
  };
}
