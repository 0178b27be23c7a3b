import { reportProblem } from './reportProblem';

const KEY = 'session';

// A browser has no keychain. Nor does it lock, so a value that cannot be read now never will be.
export const tokenVault = {
  read: async () => {
    try {
      const session = JSON.parse(localStorage.getItem(KEY));
      return session?.refreshToken ? session : null;
    } catch (error) {
      reportProblem(error);
      return null;
    }
  },
  write: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
};
