export const webSessions = {};
