import { reportProblem } from './reportProblem';

/** A locked keychain opens later, but a damaged value never will, so that counts as signed out. */
export const readSession = (text) => {
  try {
    const session = JSON.parse(text);
    return session?.refreshToken ? session : null;
  } catch {
    // The parser's own message would quote the tokens.
    reportProblem(new Error('The stored session is damaged.'));
    return null;
  }
};
