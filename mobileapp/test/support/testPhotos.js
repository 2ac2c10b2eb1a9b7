export const createTestPhotos = () => ({});
