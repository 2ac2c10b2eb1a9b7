// What the phone remembers about accounts outside their own storage. A note of a deletion is written
// before the work that it stands for, so that a kill or a fault cannot make the phone forget it.

const noteAt = ({ keyValues }, key) => ({
  read: async () => JSON.parse(await keyValues.getItem(key)),
  write: (value) => keyValues.setItem(key, JSON.stringify(value)),
  clear: () => keyValues.removeItem(key),
});

/** The id that this email's database, photos and settings are kept under. */
export const localIdNote = (device, email) => noteAt(device, `localId.${email}`);

/** The `{ id, email }` of the account whose data is being removed from this phone. */
export const phoneDeletionNote = (device) => noteAt(device, "deletingFromPhone");
