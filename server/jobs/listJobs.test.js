import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JOB_STATUSES } from '#rules/jobStates.js';
import { DAY, HOUR, toIso, toMs } from '#rules/time.js';
import { openWithJob, statusAndCode } from '#testing/openWithJob.js';
import { NINE_AM } from '#testing/testServer.js';

const idsOf = (jobs) => jobs.map(({ id }) => id);
const inHours = (hours) => toIso(NINE_AM + hours * HOUR);
const list = async (cleaner, query) => (await cleaner.get(`/jobs?${query}`)).body.items;

test('live jobs run soonest first, and completed ones by latest completion', async (t) => {
  const { cleaner, job } = await openWithJob(t);
  const later = await cleaner.addJob({ startAt: inHours(5) });
  const running = await cleaner.addJob({ status: 'in_progress', startAt: inHours(-1) });
  const early = await cleaner.addJob({ status: 'completed', startAt: inHours(-30) });
  const overran = await cleaner.addJob({
    status: 'completed',
    startAt: inHours(-50),
    completedAt: inHours(-2),
  });
  assert.deepEqual(idsOf(await list(cleaner, 'status=accepted,in_progress')), idsOf([running, job, later]));
  assert.deepEqual(idsOf(await list(cleaner, 'status=completed')), idsOf([overran, early]));
});

for (const status of ['accepted', 'completed']) {
  test(`pages of ${status} jobs with equal times miss and repeat none, and the last has no cursor`, async (t) => {
    const { cleaner, job } = await openWithJob(t, { status });
    const jobs = [job];
    while (jobs.length < 6) jobs.push(await cleaner.addJob({ status }));
    const pages = [];
    let after = '';
    do {
      const { items, nextCursor } = (await cleaner.get(`/jobs?status=${status}&limit=2${after}`)).body;
      pages.push(items);
      after = nextCursor && `&cursor=${nextCursor}`;
    } while (after);
    assert.equal(pages.length, 3);
    assert.deepEqual(idsOf(pages.flat()).sort(), idsOf(jobs).sort());
  });
}

test('pages that mix statuses run in one order, from either end', async (t) => {
  const { server, cleaner, job } = await openWithJob(t, { status: 'declined' });
  const jobs = [job];
  const statuses = [
    'expired',
    'expired',
    'expired',
    'requested',
    'declined',
    'completed',
    'accepted',
    'declined',
  ];
  for (const status of statuses) {
    jobs.push(
      await cleaner.addJob({ status, startAt: inHours(jobs.length), completedAt: inHours(jobs.length) }),
    );
  }
  const readAll = async (query, after = '') => {
    const { items, nextCursor } = (await cleaner.get(`/jobs?${query}&limit=2${after}`)).body;
    return [...idsOf(items), ...(nextCursor ? await readAll(query, `&cursor=${nextCursor}`) : [])];
  };
  const latestFirst = (...wanted) => idsOf(jobs.filter(({ status }) => wanted.includes(status))).reverse();
  assert.deepEqual(await readAll('status='), idsOf(jobs));
  assert.deepEqual(await readAll('status=expired,declined'), latestFirst('expired', 'declined'));
  await server.setClock(NINE_AM + DAY);
  assert.deepEqual(await readAll('status=expired,declined'), latestFirst('expired', 'declined', 'requested'));
});

test('a bad status, limit or cursor gets a 400 that names it', async (t) => {
  const { cleaner } = await openWithJob(t);
  const queries = [
    'status=done',
    'status=a&status=b',
    'limit=0',
    'limit=201',
    'limit=x',
    'cursor=1',
    'cursor=1_%00',
  ];
  for (const query of queries) {
    const { status, body } = await cleaner.get(`/jobs?${query}`);
    assert.equal(status, 400, query);
    assert.ok(Object.keys(body.fields)[0].startsWith(query.split('=')[0]), query);
  }
});

test('a cleaner sees only their own jobs, and a stranger none', async (t) => {
  const { server, job } = await openWithJob(t);
  const other = await server.addCleaner();
  assert.deepEqual(await list(other, ''), []);
  assert.deepEqual(statusAndCode(await other.get(`/jobs/${job.id}`)), [404, 'not_found']);
  assert.equal((await server.stranger.get(`/jobs/${job.id}`)).status, 401);
});

test('a job that was never accepted has no address or contact, and only a rough point', async (t) => {
  const { cleaner } = await openWithJob(t);
  for (const status of JOB_STATUSES) await cleaner.addJob({ status });
  const jobs = await list(cleaner, '');
  assert.equal(jobs.length, JOB_STATUSES.length + 1);
  for (const { status, address, contact, lat } of jobs) {
    const isHidden = ['requested', 'declined', 'expired'].includes(status);
    assert.deepEqual([!address, !contact, lat], [isHidden, isHidden, isHidden ? -33.89 : -33.8861], status);
  }
});

test('a request moves to expired at its deadline with no sweep', async (t) => {
  const { server, cleaner, job } = await openWithJob(t, {
    status: 'requested',
    startAt: toIso(NINE_AM + 3 * DAY),
  });
  const counts = async () => [
    (await list(cleaner, 'status=requested')).length,
    (await list(cleaner, 'status=expired')).length,
  ];
  await server.setClock(toMs(job.expiresAt) - 1);
  assert.deepEqual(await counts(), [1, 0]);
  await server.setClock(toMs(job.expiresAt));
  assert.deepEqual(await counts(), [0, 1]);
});
