import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Keeps the token out of backups, and readable when a notification launches a locked phone's app.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps `{token, userId}` in the keychain or keystore. */
export const sessionStorage = {
  load: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  save: (session) => SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
