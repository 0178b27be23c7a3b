import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#rules/limits.js';
import { DAY, HOUR, MINUTE, toIso } from '#rules/time.js';
import {
  bodyOf,
  HOME,
  itemsOf,
  openMarket,
  problemsOf,
  refusalOf,
  TUESDAY_NINE,
} from '#testing/openMarket.js';
import { NINE_AM, openTestServer } from '#testing/testServer.js';

const moneyOf = (job) => [job.subtotal, job.discount, job.total, job.platformFee, job.payout];
const found = (server, { lat, lng }) => itemsOf(server.customer, `/customer/cleaners?lat=${lat}&lng=${lng}`);

test('a request is priced from the cleaner’s rates, with a discount only for its own recurrence', async (t) => {
  const { cleaner, request } = await openMarket(t);
  const weekly = await request({
    recurrence: 'weekly',
    extraIds: [cleaner.extraId],
    total: 1,
    status: 'accepted',
  });
  assert.deepEqual(moneyOf(weekly), [12_500, 1250, 11_250, 1688, 9562]);
  assert.deepEqual([weekly.status, weekly.paymentStatus, weekly.durationMin], ['requested', null, 120]);
  assert.deepEqual(moneyOf(await request({ recurrence: 'monthly' })), [9500, 0, 9500, 1425, 8075]);
});

test('later changes to prices never reach a job', async (t) => {
  const { cleaner, request, accept, reread } = await openMarket(t);
  const job = await reread(await request({ recurrence: 'weekly', extraIds: [cleaner.extraId] }));
  await bodyOf(
    cleaner.patch(`/packages/${cleaner.packageId}`, { name: 'New', baseFee: 1, minutesPerRoom: 5 }),
  );
  await bodyOf(cleaner.delete(`/extras/${cleaner.extraId}`));
  await bodyOf(cleaner.put('/discounts', { items: [] }));
  assert.deepEqual(await reread(job), job);
  assert.deepEqual(moneyOf(await bodyOf(accept(job))), moneyOf(job));
});

test('a paused cleaner is hidden and gets no request, but keeps their jobs', async (t) => {
  const { server, cleaner, ask, request, book } = await openMarket(t);
  const job = await book({ startAt: TUESDAY_NINE + DAY });
  await bodyOf(cleaner.patch('/profile', { status: 'paused' }));
  assert.deepEqual(await refusalOf(ask()), [422, 'not_active', 'This cleaner is not taking requests.']);
  assert.deepEqual([await found(server, HOME), await itemsOf(cleaner, '/jobs')], [[], [job]]);
  await bodyOf(cleaner.patch('/profile', { status: 'active' }));
  assert.equal((await request()).status, 'requested');
});

test('search and request agree on the edge of an area, across the date line and far north too', async (t) => {
  const { server, cleaner, ask } = await openMarket(t);
  const [{ id }] = await itemsOf(cleaner, '/areas');
  const outside = [422, 'outside_area', 'That address is outside this cleaner’s areas.'];
  const point = ([lat, lng]) => ({ lat, lng });
  // A degree of latitude is 111.19 km, so 20 km is 0.1799 of one.
  for (const [centre, near, far] of [
    [
      [-33.87, 151.21],
      [-34.049, 151.21],
      [-34.051, 151.21],
    ],
    [
      [0, 0],
      [0.12, 0.12],
      [0.13, 0.13],
    ],
    [
      [0, 179.9],
      [0, -179.93],
      [0, -179.91],
    ],
    [
      [78, 15],
      [78, 15.86],
      [78, 15.87],
    ],
  ]) {
    await bodyOf(cleaner.patch(`/areas/${id}`, point(centre)));
    await bodyOf(ask(point(near)));
    assert.deepEqual(await refusalOf(ask(point(far))), outside);
    assert.deepEqual([(await found(server, point(near))).length, await found(server, point(far))], [1, []]);
  }
});

test('the distance is from the nearest area that covers the home, to its rough point', async (t) => {
  const { cleaner, request } = await openMarket(t);
  const addArea = (lat, radiusKm) =>
    bodyOf(cleaner.post('/areas', { label: 'A', lat, lng: 151.21, radiusKm }));
  await addArea(-33.9, 1);
  assert.equal((await request()).distanceKm, 2.2);
  await addArea(-33.9, 2);
  assert.equal((await request()).distanceKm, 1.1);
});

test('a slot may touch a booked job but not overlap it', async (t) => {
  const { cleaner, ask, request, book } = await openMarket(t);
  await book();
  await cleaner.addJob({ status: 'in_progress', startAt: toIso(TUESDAY_NINE + DAY) });
  const clash = [409, 'slot_clash', 'This cleaner is already booked at that time.'];
  for (const after of [MINUTE - 2 * HOUR, 0, 2 * HOUR - MINUTE, DAY])
    assert.deepEqual(await refusalOf(ask({ startAt: TUESDAY_NINE + after })), clash);
  for (const after of [-2 * HOUR, 2 * HOUR]) await request({ startAt: TUESDAY_NINE + after });
});

test('a request expires after 24 hours or 2 hours before its start, and cannot be born expired', async (t) => {
  const { ask, request } = await openMarket(t);
  assert.equal((await request({ startAt: NINE_AM + 3 * DAY })).expiresAt, toIso(NINE_AM + DAY));
  assert.equal((await request({ startAt: NINE_AM + 2 * HOUR + MINUTE })).expiresAt, toIso(NINE_AM + MINUTE));
  const tooSoon = [422, 'too_soon', 'A request must be more than 2 hours ahead.'];
  assert.deepEqual(await refusalOf(ask({ startAt: NINE_AM + 2 * HOUR })), tooSoon);
});

test('only what this cleaner has on offer is listed or can be asked for', async (t) => {
  const { server, cleaner, ask } = await openMarket(t);
  const hidden = { name: 'Hidden', baseFee: 1, price: 1, minutesPerRoom: 5, active: false };
  const [offer, extra] = [
    await bodyOf(cleaner.post('/packages', hidden)),
    await bodyOf(cleaner.post('/extras', hidden)),
  ];
  const [listed] = await found(server, HOME);
  assert.deepEqual([listed.packages[0].baseFee, listed.extras[0].price, listed.ratingCount], [2000, 3000, 0]);
  assert.doesNotMatch(JSON.stringify(listed), /Hidden|phone|email|payout|0491 570/);

  const other = await server.addCleaner();
  for (const packageId of [offer.id, other.packageId])
    assert.equal((await ask({ packageId })).body.code, 'unknown_package');
  for (const id of [extra.id, other.extraId])
    assert.equal((await ask({ extraIds: [id] })).body.code, 'unknown_extra');
  assert.equal((await ask({ cleanerId: 'nobody' })).status, 404);
});

test('a malformed request or search names its fields', async (t) => {
  const { server, ask } = await openMarket(t);
  assert.deepEqual(await problemsOf(ask({ bedrooms: 0, bathrooms: 0, kitchens: 0 })), {
    bedrooms: 'A job needs at least one room.',
  });
  const problems = await problemsOf(ask({ address: '', lat: 91, kitchens: 1.5, recurrence: 'daily' }));
  assert.deepEqual(Object.keys(problems), ['address', 'lat', 'kitchens', 'recurrence']);
  assert.deepEqual(Object.keys(await problemsOf(server.customer.get('/customer/cleaners?lat=&lng=x'))), [
    'lat',
    'lng',
  ]);
});

test('requests stop at the limit, and start again as they expire', async (t) => {
  const { server, ask, request } = await openMarket(t);
  const { pendingRequests } = LIMITS;
  t.after(() => Object.assign(LIMITS, { pendingRequests }));
  LIMITS.pendingRequests = 1;
  await request();
  assert.deepEqual(await refusalOf(ask()), [
    409,
    'limit_reached',
    'This cleaner has too many requests waiting.',
  ]);
  await server.setClock(TUESDAY_NINE);
  await request({ startAt: TUESDAY_NINE + DAY });
});

test('without a key configured the customer routes are off', async (t) => {
  const { stranger, customer } = await openTestServer(t, { settings: { customerKey: null } });
  for (const caller of [stranger, customer])
    assert.equal((await caller.get('/customer/cleaners?lat=0&lng=0')).status, 404);
});
