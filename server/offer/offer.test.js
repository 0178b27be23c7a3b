import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#rules/limits.js';
import { DAY, toIso } from '#rules/time.js';
import { bodyOf, itemsOf, openMarket, problemsOf, refusalOf, TUESDAY_NINE } from '#testing/openMarket.js';

const DEEP_CLEAN = { name: 'Deep clean', perBedroom: 4000, minutesPerRoom: 45 };
const BONDI = { label: 'Bondi NSW 2026', lat: -33.89, lng: 151.26, radiusKm: 2.5 };

for (const [path, fields, change] of [
  ['/packages', DEEP_CLEAN, { active: false }],
  ['/extras', { name: 'Linen', price: 0 }, { price: 100_000 }],
  ['/areas', BONDI, { radiusKm: 50 }],
  ['/blocked-dates', { date: '2027-03-28' }, { date: '2028-02-29' }],
]) {
  test(`a record in ${path} is added, changed in part and removed`, async (t) => {
    const { cleaner } = await openMarket(t);
    const before = await itemsOf(cleaner, path);
    const { jobCount, ...added } = await bodyOf(cleaner.post(path, fields));
    assert.deepEqual(await itemsOf(cleaner, path), [...before, { ...added, ...fields }]);
    await bodyOf(cleaner.patch(`${path}/${added.id}`, change));
    assert.deepEqual(await itemsOf(cleaner, path), [...before, { ...added, ...change }]);
    await bodyOf(cleaner.delete(`${path}/${added.id}`));
    assert.deepEqual(await itemsOf(cleaner, path), before);
    assert.equal((await cleaner.delete(`${path}/${added.id}`)).status, 404);
  });
}

test('a price is whole cents from 0 to 100,000, and a name has 1 to 40 characters', async (t) => {
  const { cleaner } = await openMarket(t);
  for (const price of [-1, 100_001, 12.5, '12', null]) {
    assert.deepEqual(await problemsOf(cleaner.post('/extras', { name: 'Oven', price })), {
      price: 'A price runs from 0 to 1000.00.',
    });
  }
  const bad = { name: 'x'.repeat(41), perKitchen: 100_001, minutesPerRoom: 0 };
  assert.deepEqual(await problemsOf(cleaner.post('/packages', bad)), {
    name: 'Use at most 40 characters (1 too many).',
    perKitchen: 'A price runs from 0 to 1000.00.',
    minutesPerRoom: 'Enter whole minutes, from 1 to 480.',
  });
  assert.deepEqual(await problemsOf(cleaner.post('/extras', { name: ' ', price: 1 })), {
    name: 'Enter a name.',
  });
});

test('a package needs one price above 0, also after a change to part of it', async (t) => {
  const { cleaner } = await openMarket(t);
  const problems = { baseFee: 'Set a base fee or at least one per-room price above 0.' };
  assert.deepEqual(await problemsOf(cleaner.post('/packages', { ...DEEP_CLEAN, perBedroom: 0 })), problems);
  const { id } = await bodyOf(cleaner.post('/packages', DEEP_CLEAN));
  assert.deepEqual(await problemsOf(cleaner.patch(`/packages/${id}`, { perBedroom: 0 })), problems);
});

test('only a requested, accepted or started job stops its package being deleted', async (t) => {
  const { cleaner } = await openMarket(t);
  const deleteWithJob = async (job) => {
    const { id } = await bodyOf(cleaner.post('/packages', DEEP_CLEAN));
    await cleaner.addJob({ startAt: toIso(TUESDAY_NINE), packageId: id, ...job });
    return cleaner.delete(`/packages/${id}`);
  };
  const inUse = [409, 'package_in_use', 'An open job uses this package, so it cannot be deleted yet.'];
  for (const status of ['requested', 'accepted', 'in_progress'])
    assert.deepEqual(await refusalOf(deleteWithJob({ status })), inUse);
  for (const status of ['declined', 'expired', 'cancelled', 'completed'])
    await bodyOf(deleteWithJob({ status }));
  await bodyOf(deleteWithJob({ status: 'requested', expiresAt: toIso(TUESDAY_NINE - DAY) }));
});

test('of two packages deleted at once, one stays', async (t) => {
  const { cleaner } = await openMarket(t);
  const { id } = await bodyOf(cleaner.post('/packages', DEEP_CLEAN));
  await Promise.all([id, cleaner.packageId].map((each) => cleaner.delete(`/packages/${each}`)));
  assert.equal((await itemsOf(cleaner, '/packages')).length, 1);
});

test('a radius runs from 1 to 50 km', async (t) => {
  const { cleaner } = await openMarket(t);
  for (const radiusKm of [0.9, 50.1, null]) {
    assert.deepEqual(await problemsOf(cleaner.post('/areas', { ...BONDI, radiusKm })), {
      radiusKm: 'Enter a radius from 1 to 50 km.',
    });
  }
});

test('discounts are replaced whole, each frequency once and at most 50 percent', async (t) => {
  const { cleaner } = await openMarket(t);
  const put = (...percents) =>
    cleaner.put('/discounts', { items: percents.map((percent) => ({ frequency: 'monthly', percent })) });
  const percents = async () => (await itemsOf(cleaner, '/discounts')).map(({ percent }) => percent);
  await bodyOf(put(50));
  assert.deepEqual(await problemsOf(put(51)), { 'items.0.percent': 'Enter a whole percent, from 0 to 50.' });
  assert.deepEqual(await problemsOf(put(5, 6)), { items: 'Give each frequency once.' });
  assert.deepEqual(await percents(), [50]);
  await bodyOf(put());
  assert.deepEqual(await percents(), []);
});

test('a list is paged in order and stops at its limit', async (t) => {
  const { cleaner } = await openMarket(t);
  const add = (price) => cleaner.post('/extras', { name: 'Oven', price });
  for (let price = 1; price < LIMITS.extras; price += 1) await bodyOf(add(price));
  const full = [409, 'limit_reached', 'You can have at most 50 extras. Remove one first.'];
  assert.deepEqual(await refusalOf(add(1)), full);
  const { nextCursor } = await bodyOf(cleaner.get('/extras?limit=48'));
  const rest = await bodyOf(cleaner.get(`/extras?cursor=${nextCursor}`));
  assert.deepEqual([rest.items.map(({ price }) => price), rest.nextCursor], [[48, 49], null]);
});

test('a cursor from another list is past the end, not a server fault', async (t) => {
  const { cleaner } = await openMarket(t);
  assert.deepEqual(await itemsOf(cleaner, `/extras?cursor=${TUESDAY_NINE}_x`), []);
});

test('a place is found by suburb or postcode, as a label and a point', async (t) => {
  const { cleaner } = await openMarket(t);
  const { radiusKm, ...place } = BONDI;
  for (const typed of ['BOND', '%202026%20'])
    assert.deepEqual(await itemsOf(cleaner, `/geo/search?q=${typed}`), [place]);
  assert.deepEqual(await itemsOf(cleaner, '/geo/search?q=.*'), []);
});
