import * as SecureStore from 'expo-secure-store';
import { readSession } from './readSession';

const KEY = 'session';
// The default cannot be read while an iPhone is locked, which is when the background task runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: async () => readSession(await SecureStore.getItemAsync(KEY, OPTIONS)),
  write: (session) => SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
