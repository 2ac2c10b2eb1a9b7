/** A page cannot schedule notifications, so the console lists what a phone would have set. */
export default {
  areAllowed: async () => true,
  ask: async () => {},
  replaceAll: async (reminders) => console.info("Reminders:", reminders),
  removeAll: async () => console.info("Reminders:", []),
};
