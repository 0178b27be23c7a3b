import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS, REQUESTS_PER_MINUTE } from '#rules/limits.js';
import { MINUTE, toIso } from '#rules/time.js';
import { statusAndCode } from '#testing/openWithJob.js';
import { openSite } from '#testing/production.js';
import { NINE_AM, openTestServer } from '#testing/testServer.js';

const TOO_MANY = [429, 'too_many_requests'];

// The limiter reads Date.now, which stands still here until a test moves it.
const stopClock = (t) => t.mock.timers.enable({ apis: ['Date'], now: NINE_AM });

const openLimited = (t, rateLimitFactor) => {
  stopClock(t);
  return openTestServer(t, { settings: { rateLimitFactor } });
};

const countUntilRefused = async (send) => {
  let sent = 0;
  while ((await send(sent)).status !== 429) sent += 1;
  return sent;
};

test('a cleaner past the limit is told when to come back, and a neighbour is not held up', async (t) => {
  const server = await openLimited(t, 0.01);
  const [busy, neighbour] = [await server.addCleaner(), await server.addCleaner()];
  const allowed = await countUntilRefused((sent) => busy.get(sent % 2 ? '/jobs' : '/profile'));
  assert.equal(allowed, REQUESTS_PER_MINUTE.cleaner / 100);

  const refused = await busy.get('/earnings');
  assert.deepEqual(refused.body, {
    code: 'too_many_requests',
    message: 'Too many requests. Try again in 60 s.',
  });
  assert.equal(Number(refused.headers['retry-after']), 60);
  assert.equal(refused.headers['x-server-time'], toIso(NINE_AM));
  assert.equal((await neighbour.get('/jobs')).status, 200);

  t.mock.timers.tick(MINUTE);
  assert.equal((await busy.get('/jobs')).status, 200);
});

test('a stranger who uses up an address’s limits locks no signed-in phone out', async (t) => {
  const server = await openLimited(t, 0.02);
  const { stranger } = server;
  const cleaner = await server.addCleaner();
  await countUntilRefused((sent) => stranger.post('/auth/request-code', { email: `${sent}@example.com` }));
  await countUntilRefused(() => stranger.get('/photos/none'));
  await countUntilRefused(() => stranger.post('/auth/refresh', { refreshToken: 'guess' }));

  assert.equal((await stranger.get('/health')).status, 200);
  assert.equal((await stranger.post('/auth/refresh', { refreshToken: cleaner.refreshToken })).status, 200);
  assert.equal((await cleaner.get('/jobs')).status, 200);
});

test('at the usual limits, 100 cleaners sign in from one address and a phone sends 1,000 taps', async (t) => {
  const server = await openLimited(t, 1);
  for (let person = 0; person < 100; person += 1) {
    const email = `${person}@example.com`;
    await server.stranger.post('/auth/request-code', { email });
    const code = await server.lastCode(email);
    assert.equal((await server.stranger.post('/auth/verify', { email, code })).status, 200);
  }
  const cleaner = await server.addCleaner();
  const job = await cleaner.addJob();
  const tap = () => ({ actionId: randomUUID(), jobId: job.id, kind: 'start', at: toIso(NINE_AM) });
  for (let sent = 0; sent < 1000; sent += LIMITS.actionsPerBatch) {
    const actions = Array.from({ length: LIMITS.actionsPerBatch }, tap);
    assert.equal((await cleaner.post('/job-actions', { actions })).status, 200);
  }
});

test('photo uploads have a lower limit of their own', async (t) => {
  const cleaner = await (await openLimited(t, 1)).addCleaner();
  assert.equal(
    await countUntilRefused(() => cleaner.put('/profile/photo', {})),
    REQUESTS_PER_MINUTE.photoUploads,
  );
  assert.equal((await cleaner.get('/profile')).status, 200);
});

test('a forwarded address is believed only from a trusted proxy', async (t) => {
  const site = await openSite(t);
  stopClock(t);
  const secondCaller = async (TRUST_PROXY) => {
    const { call } = await site.serve({ TRUST_PROXY, RATE_LIMIT_FACTOR: '0.001' });
    const from = (address) => call('POST', '/auth/verify', {}, { 'x-forwarded-for': address });
    await countUntilRefused(() => from('203.0.113.1'));
    return statusAndCode(await from('203.0.113.2'));
  };
  assert.deepEqual(await secondCaller('127.0.0.1'), [400, 'invalid_input']);
  assert.deepEqual(await secondCaller('10.0.0.0/8'), TOO_MANY);
});

test('a body past the size limit is refused in our own words', async (t) => {
  const cleaner = await (await openTestServer(t)).addCleaner();
  const reply = await cleaner.patch('/profile', { bio: 'x'.repeat(LIMITS.bodyBytes) });
  assert.deepEqual(statusAndCode(reply), [413, 'too_large']);
});
