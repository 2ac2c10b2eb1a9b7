export function createTestReminders() {
  const reminders = {
    /** What the user will say when the phone asks, and what was said: null until then. */
    willAllow: true,
    answer: null,
    scheduled: [],
    areAllowed: async () => reminders.answer === true,
    ask: async () => void (reminders.answer ??= reminders.willAllow),
    replaceAll: async (wanted) => void (reminders.scheduled = wanted),
    removeAll: async () => void (reminders.scheduled = []),
  };
  return reminders;
}
