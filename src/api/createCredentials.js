import { SIGN_IN } from '#rules/limits.js';
import { ApiError } from './ApiError.js';

/** Hands out one session's access token. However many requests need a new one, they share one refresh. */
export const createCredentials = ({ session, refresh, now, onRenewed, onRefused }) => {
  let { accessToken, accessIssuedAt } = session;
  let renewal = null;

  const renew = async () => {
    try {
      ({ accessToken } = await refresh(session.refreshToken));
      accessIssuedAt = now();
      onRenewed({ ...session, accessToken, accessIssuedAt });
      return accessToken;
    } catch (error) {
      // A time-out or a 503 says nothing about the session; only our server's own refusal ends it.
      if (error.status !== 401 && !error.isRefusal) throw error;
      onRefused();
      // The caller must not take this for a refusal of its own request, which was never sent.
      throw new ApiError({ status: 401, code: 'signed_out', message: 'Sign in again.' });
    } finally {
      renewal = null;
    }
  };

  return {
    // Refreshing a token known to be stale saves a round trip, which matters on one bar of signal.
    accessToken: () =>
      accessToken && now() < accessIssuedAt + SIGN_IN.accessLife ? accessToken : (renewal ??= renew()),
    // A late 401 names a token that has already been replaced, and changes nothing.
    discard: (rejected) => {
      if (rejected === accessToken) accessToken = null;
    },
  };
};
