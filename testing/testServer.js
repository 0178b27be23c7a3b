import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { toIso } from '#rules/time.js';
import { buildStandIn, STAND_IN_CUSTOMER_KEY } from '#server/controls/buildStandIn.js';
import { createTestDatabase } from './testDatabase.js';

/** Monday 1 March 2027, 9:00 UTC. */
export const NINE_AM = Date.UTC(2027, 2, 1, 9);

/**
 * The stand-in on a database of its own, with a clock that stands still at NINE_AM until moved.
 * It closes when the test `t` ends. Callers give `{ status, body, headers }`.
 */
export const openTestServer = async (t, options = {}) => {
  const database = await createTestDatabase();
  const app = await buildStandIn({ databaseUrl: database.url, baseNow: () => NINE_AM, ...options });
  t.after(async () => {
    await app.close();
    await database.drop();
  });

  const callerWith = (tokenOf) => {
    const call = (method) => async (url, payload) => {
      const token = await tokenOf();
      const reply = await app.inject({
        method,
        url,
        payload,
        headers: token ? { authorization: `Bearer ${token}` } : {},
      });
      const isJson = reply.headers['content-type']?.includes('json') && reply.body;
      return { status: reply.statusCode, body: isJson ? reply.json() : reply.body, headers: reply.headers };
    };
    return {
      get: call('GET'),
      post: call('POST'),
      put: call('PUT'),
      patch: call('PATCH'),
      delete: call('DELETE'),
    };
  };
  const stranger = callerWith(() => null);

  const control = async (name, body = {}) => {
    const reply = await stranger.post(`/__control/${name}`, body);
    assert.equal(reply.status, 200, JSON.stringify(reply.body));
    return reply.body;
  };

  /** A caller that stays signed in however the clock moves. */
  const signedIn = (account) => {
    let issued = { at: app.context.now(), token: account.accessToken };
    const refresh = async () => (await stranger.post('/auth/refresh', account)).body.accessToken;
    return callerWith(() => {
      if (issued.at !== app.context.now()) issued = { at: app.context.now(), token: refresh() };
      return issued.token;
    });
  };

  const addCleaner = async (profile = {}) => {
    const email = profile.email ?? `${randomUUID()}@example.com`;
    const account = await control('cleaners', { ...profile, email });
    const addJob = (job = {}) =>
      control('jobs', { cleanerId: account.cleanerId, status: 'accepted', startAt: toIso(NINE_AM), ...job });
    return { ...account, email, ...signedIn(account), addJob };
  };

  return {
    app,
    context: app.context,
    db: app.context.db,
    stranger,
    customer: callerWith(() => STAND_IN_CUSTOMER_KEY),
    withToken: (token) => callerWith(() => token),
    signedIn,
    control,
    addCleaner,
    setClock: (ms) => control('clock', { now: toIso(ms) }),
    lastCode: async (email) =>
      (await stranger.get(`/__control/code?email=${encodeURIComponent(email)}`)).body.code,
    captures: async () => (await stranger.get('/__control/payments')).body.captures,
  };
};
