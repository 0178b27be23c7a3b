import { readSession } from './readSession';

const KEY = 'session';

// A browser has no keychain.
export const tokenVault = {
  read: async () => readSession(localStorage.getItem(KEY)),
  write: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
};
