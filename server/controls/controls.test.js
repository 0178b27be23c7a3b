import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JOB_STATUSES } from '#rules/jobStates.js';
import { DAY, toIso } from '#rules/time.js';
import { openWithJob } from '#testing/openWithJob.js';
import { NINE_AM, openTestServer } from '#testing/testServer.js';
import { buildServer } from '../buildServer.js';
import { openDatabase } from '../db/openDatabase.js';

test('the clock runs on from where it is set, and stamps errors as well as successes', async (t) => {
  let realNow = NINE_AM;
  const server = await openTestServer(t, { baseNow: () => realNow });
  await server.setClock(NINE_AM + DAY);
  realNow += 5;
  for (const path of ['/health', '/jobs', '/nowhere', '/jobs/%']) {
    assert.equal((await server.stranger.get(path)).headers['x-server-time'], toIso(NINE_AM + DAY + 5), path);
  }
});

test('a job can be inserted in any status, and only a completed one is charged', async (t) => {
  const { server, cleaner, job } = await openWithJob(t, { status: 'completed' });
  for (const status of JOB_STATUSES.filter((other) => other !== job.status)) {
    assert.equal((await cleaner.addJob({ status })).status, status);
  }
  assert.deepEqual([job.total, job.payout], [11250, 9562]);
  assert.deepEqual(await server.captures(), [{ jobId: job.id, amount: 11250 }]);
});

test('each network mode does to the API what it says, while the controls still answer', async (t) => {
  const { server, cleaner, job, reread } = await openWithJob(t);
  const address = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const startIn = async (mode, signal) => {
    await server.control('network', { mode, ms: 1 });
    const headers = { authorization: `Bearer ${cleaner.accessToken}` };
    return fetch(`${address}/jobs/${job.id}/start`, { method: 'POST', headers, signal });
  };
  const statusOfJob = () =>
    server.control('network', { mode: 'ok' }).then(async () => (await reread()).status);

  await assert.rejects(startIn('unreachable'), /fetch failed/);
  await assert.rejects(startIn('hang', AbortSignal.timeout(200)), { name: 'TimeoutError' });
  assert.equal((await startIn('refusing')).status, 503);
  const { status, headers } = await startIn('portal');
  assert.deepEqual(
    [status, headers.get('content-type'), headers.get('x-server-time')],
    [200, 'text/html', null],
  );
  assert.equal(await statusOfJob(), 'accepted');

  await assert.rejects(startIn('lose-reply'), /fetch failed/);
  assert.equal(await statusOfJob(), 'in_progress');
  assert.equal((await startIn('slow')).status, 200);
});

test('the real server has no controls, and no customer routes without a key', async (t) => {
  const app = await buildServer({ db: await openDatabase('sqlite::memory:'), payments: {} });
  t.after(() => app.close());
  assert.doesNotMatch(app.printRoutes({ commonPrefix: false }), /__control/);
  const headers = { authorization: 'Bearer stand-in' };
  assert.equal(
    (await app.inject({ url: '/customer/jobs/any', headers })).json().message,
    'We could not find that route.',
  );
});
