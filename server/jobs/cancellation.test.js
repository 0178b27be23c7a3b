import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, toIso } from '#rules/time.js';
import { openWithJob, statusAndCode } from '#testing/openWithJob.js';
import { NINE_AM } from '#testing/testServer.js';

const holdStatus = async ({ db }) =>
  (await db.selectFrom('sandboxRecords').select('status').executeTakeFirst()).status;

test('a cancellation releases the hold, can be repeated, and is final until the window has opened', async (t) => {
  const { server, cancel } = await openWithJob(t, { startAt: toIso(NINE_AM + 30 * MINUTE) });
  const { body } = await cancel();
  assert.deepEqual([body.status, body.paymentStatus, body.provisional], ['cancelled', 'released', false]);
  assert.equal(await holdStatus(server), 'released');
  await server.setClock(NINE_AM + HOUR);
  assert.deepEqual((await cancel()).body, body);
});

test('a hold that the provider failed to release is released by the sweep', async (t) => {
  const { server, cancel } = await openWithJob(t);
  t.mock.method(server.context.payments, 'release', () => Promise.reject(new Error('Down')), { times: 1 });
  assert.equal((await cancel()).status, 200);
  assert.equal(await holdStatus(server), 'authorized');
  await server.control('sweep');
  assert.equal(await holdStatus(server), 'released');
});

test('a job that has started cannot be cancelled, and only the customer product can cancel', async (t) => {
  const { server, cleaner, job, tap, cancel } = await openWithJob(t);
  assert.equal((await cleaner.post(`/customer/jobs/${job.id}/cancel`)).status, 401);
  assert.equal((await server.customer.post('/customer/jobs/unknown/cancel')).status, 404);
  await tap('start');
  assert.deepEqual(statusAndCode(await cancel()), [409, 'wrong_status']);
});

test('point 13: cancelled first, it stands, and the refused taps and note stay with the job', async (t) => {
  const { server, job, tap, cancel, records, money, unpaid } = await openWithJob(t);
  await cancel();
  await server.setClock(NINE_AM + HOUR);
  const at = toIso(NINE_AM + MINUTE);
  assert.deepEqual(statusAndCode(await tap('start', { at })), [409, 'cancelled']);
  assert.equal((await tap('complete', { startedAt: at, note: 'All done' })).body.job.status, 'cancelled');

  const seen = (await server.customer.get(`/customer/jobs/${job.id}`)).body;
  assert.deepEqual(seen.actions, [
    { kind: 'start', at, outcome: 'refused' },
    { kind: 'complete', at: toIso(NINE_AM + HOUR), outcome: 'refused' },
  ]);
  assert.doesNotMatch(JSON.stringify(seen), /All done/);
  assert.equal((await records())[1].note, 'All done');
  assert.deepEqual(await money(), unpaid);
});

test('point 13: started first, the job comes back even if dismissed, and is paid on a new hold', async (t) => {
  const { cleaner, job, tap, cancel, money, paidOnce } = await openWithJob(t);
  assert.equal((await cancel()).body.provisional, true);
  await cleaner.post(`/jobs/${job.id}/dismiss`);
  await tap('start', { at: toIso(NINE_AM - 1) });
  assert.equal((await cleaner.get('/jobs?status=in_progress')).body.items[0].address, job.address);
  const { body } = await tap('complete');
  assert.deepEqual([body.paymentStatus, body.cancelledAt], ['captured', toIso(NINE_AM)]);
  assert.deepEqual(await money(), paidOnce);
});

test('an earlier Start wins a race with a cancellation whichever lands first', async (t) => {
  const { tap, cancel, money, paidOnce } = await openWithJob(t);
  await Promise.all([cancel(), tap('complete', { startedAt: toIso(NINE_AM - 1) }), cancel()]);
  assert.deepEqual(await money(), paidOnce);
});

test('only a cancelled job can be dismissed, and it then loses its address and its place in the lists', async (t) => {
  const { cleaner, job, cancel, reread } = await openWithJob(t);
  const dismiss = () => cleaner.post(`/jobs/${job.id}/dismiss`);
  assert.deepEqual(statusAndCode(await dismiss()), [409, 'wrong_status']);
  await cancel();
  assert.equal((await reread()).address, job.address);
  const { address, contact } = (await dismiss()).body;
  assert.deepEqual([address, contact, (await cleaner.get('/jobs')).body.items], [undefined, undefined, []]);
});
