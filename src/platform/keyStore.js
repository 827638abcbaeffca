import * as SecureStore from "expo-secure-store";

// Readable while the phone is locked, and never copied to another phone by a backup.
const ACCESS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const keyStore = {
  get: (key) => SecureStore.getItemAsync(key, ACCESS),
  set: (key, text) => SecureStore.setItemAsync(key, text, ACCESS),
  remove: (key) => SecureStore.deleteItemAsync(key, ACCESS),
};
