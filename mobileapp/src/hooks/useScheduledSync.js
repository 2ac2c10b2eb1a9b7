export default function useScheduledSync() {}
