export const createTestNetwork = () => ({});
