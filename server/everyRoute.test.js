import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { DAY, toIso } from '#rules/time.js';
import { bodyOf, itemsOf, openMarket, signUp, TUESDAY_NINE } from '#testing/openMarket.js';
import { NINE_AM } from '#testing/testServer.js';

// Every route not named here must refuse a stranger.
const MEANT_TO_BE_PUBLIC = [
  ...['POST /auth/request-code', 'POST /auth/verify', 'POST /auth/refresh', 'POST /auth/sign-out'],
  ...['GET /health', 'GET /openapi.json', 'GET /photos/:id', 'GET /payout/return'],
  ...['GET /sandbox/accounts/:id', 'POST /sandbox/accounts/:id'],
  // The web app's files, and the reply to a browser's preflight.
  ...['GET /*', 'OPTIONS *'],
];

const routesOf = new Map();
subscribe('fastify.initialization', ({ fastify }) => {
  routesOf.set(fastify, []);
  fastify.addHook('onRoute', ({ method, url }) =>
    routesOf.get(fastify).push(...[method].flat().map((each) => ({ method: each, url }))),
  );
});

const nameOf = ({ method, url }) => `${method === 'HEAD' ? 'GET' : method} ${url}`;
const isForCustomers = ({ url }) => url.startsWith('/customer/');

const guardedRoutes = ({ app }) =>
  routesOf
    .get(app)
    .filter((route) => !route.url.startsWith('/__control/') && !MEANT_TO_BE_PUBLIC.includes(nameOf(route)));

test('every route refuses a caller without its own kind of credential', async (t) => {
  const { server, cleaner } = await openMarket(t);
  const signedOut = await signUp(server);
  await bodyOf(server.stranger.post('/auth/sign-out', signedOut));
  const routes = guardedRoutes(server);
  assert.ok(['GET /jobs', 'POST /customer/requests'].every((name) => routes.map(nameOf).includes(name)));

  for (const route of routes) {
    const otherKind = isForCustomers(route) ? cleaner.accessToken : server.context.settings.customerKey;
    for (const token of [null, 'made-up', signedOut.accessToken, cleaner.refreshToken, otherKind]) {
      const { statusCode } = await server.app.inject({
        method: route.method,
        url: route.url.replace(/:\w+/g, randomUUID()),
        headers: token ? { authorization: `Bearer ${token}` } : {},
      });
      assert.equal(statusCode, 401, `${nameOf(route)} with ${token}`);
    }
  }
});

/** Gives the market's cleaner a record of every kind. */
const fillAccount = async ({ server, cleaner, request }) => {
  await request({ startAt: TUESDAY_NINE + DAY });
  for (const status of ['accepted', 'in_progress', 'cancelled']) await cleaner.addJob({ status });
  const done = await cleaner.addJob({ status: 'completed' });
  await bodyOf(server.customer.post(`/customer/jobs/${done.id}/review`, { rating: 5 }));
  await server.control('ledger', { cleanerId: cleaner.cleanerId, amount: 5000 });
  await bodyOf(cleaner.post('/withdrawals', { amount: 1000 }));
  await bodyOf(cleaner.post('/blocked-dates', { date: '2027-03-28' }));
  await bodyOf(cleaner.post('/device-tokens', { platform: 'ios', token: 'first-phone' }));
};

const rowsOwnedBy = async (db, { cleanerId }) => {
  const rows = await db.selectFrom('cleaners').selectAll().where('id', '=', cleanerId).execute();
  for (const { name, columns } of await db.introspection.getTables()) {
    if (columns.some((column) => column.name === 'cleanerId'))
      rows.push(...(await db.selectFrom(name).selectAll().where('cleanerId', '=', cleanerId).execute()));
  }
  return rows;
};

const ONE_PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** One body that every route finds valid, and that names the other cleaner wherever it can. */
const bodyAimedAt = (cleanerId, jobs) => ({
  ...{ cleanerId, id: cleanerId, name: 'Mine', displayName: 'Mine', label: 'Mine', image: ONE_PIXEL },
  ...{ baseFee: 1, price: 1, minutesPerRoom: 1, lat: 1, lng: 1, radiusKm: 1, date: '2027-03-28' },
  ...{ amount: 1000, platform: 'ios', token: 'second-phone' },
  items: [{ cleanerId, frequency: 'weekly', percent: 1, weekday: 1, startMin: 0, endMin: 1 }],
  actions: jobs.flatMap(({ id }) =>
    ['start', 'complete'].map((kind) => ({ actionId: randomUUID(), jobId: id, kind, at: toIso(NINE_AM) })),
  ),
});

test('no route lets a second cleaner read or change the first one’s records', async (t) => {
  const market = await openMarket(t, { payoutReady: true });
  const { server, cleaner: owner } = market;
  await fillAccount(market);
  const other = await server.addCleaner({ payoutReady: true });
  await server.control('ledger', { cleanerId: other.cleanerId, amount: 1000 });

  const before = await rowsOwnedBy(server.db, owner);
  const jobs = await itemsOf(owner, '/jobs');
  const body = bodyAimedAt(owner.cleanerId, jobs);
  const ownersMarks = new RegExp([owner.cleanerId, owner.email, 'Surry Hills'].join('|'));

  for (const route of guardedRoutes(server).filter(
    (each) => each.method !== 'HEAD' && !isForCustomers(each),
  )) {
    const [collection, namesRecord] = [route.url.split('/:')[0], route.url.includes('/:')];
    const targets = namesRecord ? await itemsOf(owner, collection) : [{}];
    assert.ok(targets.length > 0, `fillAccount must add a record for ${nameOf(route)}`);
    for (const { id } of targets) {
      const url = `${route.url.replace(/:\w+/, id)}?cleanerId=${owner.cleanerId}`;
      const reply = await other[route.method.toLowerCase()](url, route.method === 'GET' ? undefined : body);
      const seen = `${nameOf(route)} gave ${JSON.stringify(reply.body)}`;
      assert.equal(reply.status, namesRecord ? 404 : 200, seen);
      assert.doesNotMatch(seen, ownersMarks);
    }
  }
  assert.deepEqual(await rowsOwnedBy(server.db, owner), before);
  const { available, pending, earnedThisMonth } = await bodyOf(other.get('/earnings'));
  assert.deepEqual([available, pending, earnedThisMonth], [0, 0, 0]);
});
