export default function useCoachOutbox() {}
