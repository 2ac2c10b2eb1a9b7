export default function useReminderSchedule() {}
