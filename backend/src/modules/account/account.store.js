export function createAccountStore(query) {
  return {
    /** Sessions and coach usage go with the account, through their foreign keys. */
    async remove(accountId) {
      await query(
        `WITH removed AS (DELETE FROM accounts WHERE id = $1 RETURNING email)
         DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM removed)`,
        [accountId],
      );
    },
  };
}
