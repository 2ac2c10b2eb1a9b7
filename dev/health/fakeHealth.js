export const createFakeHealth = () => ({});
