import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, toIso } from '#rules/time.js';
import { openWithJob } from '#testing/openWithJob.js';
import { NINE_AM, openTestServer } from '#testing/testServer.js';

test('an earning is held for 48 hours from the tap on Complete, not from its arrival, with no sweep', async (t) => {
  const { server, cleaner, job, tap } = await openWithJob(t, { status: 'in_progress' });
  await server.setClock(NINE_AM + DAY);
  await tap('complete', { at: toIso(NINE_AM + HOUR) });
  const readAt = async (ms) => {
    await server.setClock(ms);
    const { available, pending } = (await cleaner.get('/earnings')).body;
    return [available, pending, (await cleaner.get('/ledger')).body.items[0].status];
  };
  assert.deepEqual(await readAt(NINE_AM + 49 * HOUR - 1), [0, job.payout, 'pending']);
  assert.deepEqual(await readAt(NINE_AM + 49 * HOUR), [job.payout, 0, 'available']);
});

for (const [timeZone, midnight] of [
  ['Australia/Sydney', '2027-04-01T00:00:00+11:00'],
  ['America/Los_Angeles', '2027-03-01T00:00:00-08:00'],
]) {
  test(`this month begins at midnight in ${timeZone}, though the clocks have changed since`, async (t) => {
    const server = await openTestServer(t);
    const cleaner = await server.addCleaner({ timeZone });
    const monthStart = Date.parse(midnight);
    const earnedAt = async (ms) => {
      await server.setClock(ms);
      return (await cleaner.get('/earnings')).body.earnedThisMonth;
    };
    const completeAt = (ms, payout) =>
      cleaner.addJob({ status: 'completed', startAt: toIso(ms - HOUR), completedAt: toIso(ms), payout });
    await completeAt(monthStart - 1, 100);
    assert.deepEqual([await earnedAt(monthStart - 1), await earnedAt(monthStart)], [100, 0]);
    await completeAt(monthStart, 2000);
    assert.equal(await earnedAt(monthStart + 20 * DAY), 2000);
  });
}

test('this month counts neither uncaptured jobs, adjustments nor another cleaner’s money', async (t) => {
  const { server, cleaner } = await openWithJob(t, { status: 'completed', paymentStatus: 'failed' });
  await (await server.addCleaner()).addJob({ status: 'completed' });
  await server.control('ledger', { cleanerId: cleaner.cleanerId, amount: 500 });
  const { available, pending, earnedThisMonth } = (await cleaner.get('/earnings')).body;
  assert.deepEqual([available, pending, earnedThisMonth], [500, 0, 0]);
  assert.equal((await cleaner.get('/ledger')).body.items.length, 1);
});
