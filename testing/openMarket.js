import assert from 'node:assert/strict';
import { DAY, toIso } from '#rules/time.js';
import { NINE_AM, openTestServer } from './testServer.js';

export const TUESDAY_NINE = NINE_AM + DAY;

export const HOME = { address: '48 Secret Lane', suburb: 'Surry Hills', lat: -33.88614, lng: 151.21117 };

/** The body of a reply that must have succeeded. */
export const bodyOf = async (asking) => {
  const { status, body } = await asking;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
};

/** The status, code and message of a refusal. */
export const refusalOf = async (asking) => {
  const { status, body } = await asking;
  return [status, body.code, body.message];
};

/** The field messages of a reply that must have been refused as invalid. */
export const problemsOf = async (asking) => {
  const { status, body } = await asking;
  assert.deepEqual([status, body.code], [400, 'invalid_input'], JSON.stringify(body));
  return body.fields;
};

export const itemsOf = async (caller, path) => (await bodyOf(caller.get(path))).items;

/** A cleaner who has only just signed in. */
export const signUp = async (server, email = 'new@example.com') => {
  await bodyOf(server.stranger.post('/auth/request-code', { email }));
  const code = await server.lastCode(email);
  const account = await bodyOf(server.stranger.post('/auth/verify', { email, code }));
  return { ...account, ...server.signedIn(account) };
};

/** A server with one active cleaner. `ask` requests two hours of their Tuesday; `book` also accepts. */
export const openMarket = async (t, profile) => {
  const server = await openTestServer(t);
  const cleaner = await server.addCleaner(profile);
  const ask = ({ startAt = TUESDAY_NINE, ...changes } = {}) =>
    server.customer.post('/customer/requests', {
      ...HOME,
      cleanerId: cleaner.cleanerId,
      packageId: cleaner.packageId,
      customerId: 'customer-1',
      customerFirstName: 'Alex',
      startAt: toIso(startAt),
      bedrooms: 2,
      bathrooms: 1,
      kitchens: 1,
      ...changes,
    });
  const request = (changes) => bodyOf(ask(changes));
  const accept = ({ id }) => cleaner.post(`/jobs/${id}/accept`);
  const book = async (changes) => bodyOf(accept(await request(changes)));
  const reread = ({ id }) => bodyOf(cleaner.get(`/jobs/${id}`));
  const sandbox = (kind) =>
    server.db.selectFrom('sandboxRecords').selectAll().where('kind', '=', kind).execute();
  const liveHolds = async () =>
    (await sandbox('hold')).filter(({ status }) => status === 'authorized').map(({ subject }) => subject);
  return { server, cleaner, ask, request, accept, book, reread, sandbox, liveHolds };
};

/** Makes the provider's next `method` do its work and then run `afterwards`, before it answers. */
export const interrupt = (t, { context: { payments } }, method, afterwards) => {
  const real = payments[method];
  const interrupted = async (request) => {
    const answer = await real(request);
    await afterwards();
    return answer;
  };
  t.mock.method(payments, method, interrupted, { times: 1 });
};
