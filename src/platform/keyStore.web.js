const PREFIX = "secret:";

export const keyStore = {
  get: async (key) => localStorage.getItem(PREFIX + key),
  set: async (key, text) => localStorage.setItem(PREFIX + key, text),
  remove: async (key) => localStorage.removeItem(PREFIX + key),
};
