export const createFakePush = () => ({});
