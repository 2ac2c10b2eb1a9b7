export const createTestReminders = () => ({});
