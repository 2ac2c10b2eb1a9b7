export const createTestSharing = () => ({});
