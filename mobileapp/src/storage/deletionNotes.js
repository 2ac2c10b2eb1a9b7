// Each note holds an account's id. It is written before the work that it stands for, so that a kill
// or a fault cannot make the phone forget that work.

const noteAt = (keyValues, key) => ({
  read: () => keyValues.getItem(key),
  write: (accountId) => keyValues.setItem(key, accountId),
  clear: () => keyValues.removeItem(key),
});

/** The account whose data is being removed from this phone. */
export const phoneDeletionNote = ({ settings }) => noteAt(settings, "deletingFromPhone");

/** This email's account, which the server was asked to delete and has not answered for. */
export const serverDeletionNote = ({ settings }, email) =>
  noteAt(settings, `deletingFromServer.${email}`);
