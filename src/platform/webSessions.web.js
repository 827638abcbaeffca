// A page cannot reach an HttpOnly cookie. The server gives each location its own and voids it with the session.
export const webSessions = { clear: async () => {} };
