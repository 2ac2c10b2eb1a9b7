export const createTestHealth = () => ({});
