import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '#rules/time.js';
import { openWithJob, statusAndCode } from '#testing/openWithJob.js';
import { NINE_AM } from '#testing/testServer.js';

const NOW = toIso(NINE_AM);
const RUNNING = { status: 'in_progress' };
const queued = ({ id }, kind, more) => ({ actionId: randomUUID(), jobId: id, kind, at: NOW, ...more });
const verdicts = ({ body }) => body.results.map(({ outcome, code }) => code ?? outcome);

test('a job is started and completed with no body at all, and is then paid', async (t) => {
  const { tap, money, paidOnce } = await openWithJob(t);
  assert.deepEqual(statusAndCode(await tap('complete')), [409, 'not_started']);
  assert.equal((await tap('start')).body.startedAt, NOW);
  const { body } = await tap('complete');
  assert.deepEqual([body.status, body.completedAt, body.paymentStatus], ['completed', NOW, 'captured']);
  assert.deepEqual(await money(), paidOnce);
});

test('point 10: the window is judged by the time of the tap, not of its arrival', async (t) => {
  const { job, tap } = await openWithJob(t);
  const early = await tap('start', { at: toIso(NINE_AM - 30 * MINUTE - 1) });
  assert.deepEqual([...statusAndCode(early), early.body.job], [409, 'too_early', job]);
  assert.equal(
    (await tap('start', { at: '2027-03-01T19:30:00+11:00' })).body.startedAt,
    '2027-03-01T08:30:00.000Z',
  );
});

test('point 10: a time in the future counts as now, so it cannot open the window', async (t) => {
  const { server, tap } = await openWithJob(t, { startAt: toIso(NINE_AM + HOUR) });
  const future = '9999-12-31T23:59:59.999-23:59';
  assert.deepEqual(statusAndCode(await tap('start', { at: future })), [409, 'too_early']);
  assert.deepEqual(statusAndCode(await tap('complete', { startedAt: future })), [409, 'too_early']);
  await server.setClock(NINE_AM + HOUR);
  const { body } = await tap('complete', { at: future, startedAt: future });
  assert.deepEqual([body.startedAt, body.completedAt], Array(2).fill(toIso(NINE_AM + HOUR)));
});

test('point 10: a time in the distant past starts nothing, and completes no earlier than the start', async (t) => {
  const { server, job, tap } = await openWithJob(t);
  for (const at of ['0000-01-01T00:00:00+23:59', '1970-01-01T00:00:00Z']) {
    assert.deepEqual(statusAndCode(await tap('start', { at })), [409, 'too_early']);
    assert.deepEqual(statusAndCode(await tap('complete', { startedAt: at })), [409, 'too_early']);
  }
  await tap('start');
  assert.equal((await tap('complete', { at: '0000-01-01T00:00:00Z' })).body.completedAt, NOW);
  assert.equal((await server.customer.get(`/customer/jobs/${job.id}`)).body.actions.length, 6);
});

test('point 11: the same actionId gets the same outcome for good, by either route, with the current job', async (t) => {
  const { server, cleaner, job, tap, records } = await openWithJob(t, { startAt: toIso(NINE_AM + HOUR) });
  const early = queued(job, 'start', { at: toIso(NINE_AM + HOUR) });
  const first = await tap('start', early);
  await server.setClock(NINE_AM + 60 * DAY);
  await server.control('sweep');
  await tap('start');

  const again = await tap('start', { ...early, actionId: early.actionId.toUpperCase() });
  assert.deepEqual([again.status, again.body.message], [409, first.body.message]);
  assert.equal(again.body.job.status, 'in_progress');
  assert.deepEqual(verdicts(await cleaner.post('/job-actions', { actions: [early] })), ['too_early']);
  assert.equal((await records()).length, 2);
});

test('point 11: racing copies of one Complete and rival Completes all succeed, and pay once', async (t) => {
  const { tap, records, money, paidOnce } = await openWithJob(t, RUNNING);
  const copies = Array(8).fill({ actionId: randomUUID() });
  const replies = await Promise.all([...copies, {}, {}, {}].map((body) => tap('complete', body)));
  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([200]));
  assert.equal((await records()).length, 4);
  assert.deepEqual(await money(), paidOnce);
});

test('an actionId reused with other content is refused and changes nothing', async (t) => {
  const { server, cleaner, job, tap, reread } = await openWithJob(t);
  const other = await cleaner.addJob();
  const action = queued(job, 'start');
  const started = (await tap('start', action)).body;
  const changes = [{ kind: 'complete' }, { jobId: other.id }, { at: toIso(NINE_AM - 1) }];
  const reply = await cleaner.post('/job-actions', {
    actions: changes.map((change) => ({ ...action, ...change })),
  });
  assert.deepEqual(verdicts(reply), Array(3).fill('action_reused'));
  assert.deepEqual(statusAndCode(await tap('complete', action)), [409, 'action_reused']);
  assert.deepEqual(await reread(), started);

  const colleague = await server.addCleaner();
  assert.equal((await colleague.post(`/jobs/${(await colleague.addJob()).id}/start`, action)).status, 200);
});

test('a malformed time, id or note gets a 400 that names the field, and changes nothing', async (t) => {
  const { job, tap, reread, records } = await openWithJob(t, RUNNING);
  const times = [
    'soon',
    '',
    '2027-03-01',
    '2027-03-01T09:00:00',
    '2027-02-30T09:00:00Z',
    '+275760-09-13T00:00:00Z',
    5,
  ];
  const bodies = [
    ...times.flatMap((time) => [{ at: time }, { startedAt: time }]),
    ...[{ actionId: '1' }, { note: 5 }, { note: 'x'.repeat(1001) }],
  ];
  for (const body of bodies) {
    const reply = await tap('complete', body);
    assert.deepEqual([reply.status, Object.keys(reply.body.fields)], [400, Object.keys(body)]);
  }
  assert.deepEqual([await reread(), await records()], [job, []]);
});

test('a note is kept as typed, up to 1,000 characters of any kind, less its NULs and outer spaces', async (t) => {
  const { cleaner } = await openWithJob(t);
  const notes = [
    ['🧽'.repeat(1000), '🧽'.repeat(1000)],
    [' a\0b\n<b>"c\' --; $1 ? ', 'ab\n<b>"c\' --; $1 ?'],
    [' \0 ', null],
  ];
  for (const [note, kept] of notes) {
    const { id } = await cleaner.addJob(RUNNING);
    await cleaner.post(`/jobs/${id}/complete`, { note });
    assert.equal((await cleaner.get(`/jobs/${id}`)).body.completionNote, kept);
  }
});

test('a note that ends in half an emoji is accepted, and so is its replay', async (t) => {
  const { tap } = await openWithJob(t, RUNNING);
  const body = { actionId: randomUUID(), note: 'Done \ud83e' };
  await tap('complete', body);
  assert.match((await tap('complete', body)).body.completionNote, /^Done /);
});

test('an unknown job and another cleaner’s job get the same 404', async (t) => {
  const { server, job, reread } = await openWithJob(t);
  const other = await server.addCleaner();
  const [foreign, unknown] = await Promise.all(
    [job.id, randomUUID()].map((id) => other.post(`/jobs/${id}/start`)),
  );
  assert.deepEqual([foreign.status, foreign.body], [404, unknown.body]);
  assert.deepEqual(await reread(), job);
});

test('in a backlog each bad action is refused by itself, and the rest are applied in order', async (t) => {
  const { server, cleaner, job, money, paidOnce } = await openWithJob(t);
  const foreign = await (await server.addCleaner()).addJob();
  const malformed = [
    ...[null, 'start', {}, queued(job, 'pause'), queued(job, 'start', { at: 'soon' })],
    ...[queued({ id: '\0' }, 'start'), queued(job, 'complete', { note: 'x'.repeat(1001) })],
  ];
  const start = queued(job, 'start');
  const actions = [...malformed, queued(foreign, 'start'), start, start, queued(job, 'complete')];
  const reply = await cleaner.post('/job-actions', { actions });

  assert.deepEqual(verdicts(reply), [
    ...malformed.map(() => 'invalid_input'),
    'not_found',
    ...Array(3).fill('applied'),
  ]);
  assert.deepEqual(
    reply.body.results.map(({ actionId }) => actionId),
    actions.map((action) => action?.actionId ?? null),
  );
  assert.equal(reply.body.results[malformed.length].job, undefined);
  assert.deepEqual(await money(), paidOnce);
});

test('a backlog may hold 100 actions with full notes, and no more', async (t) => {
  const { cleaner, job } = await openWithJob(t, RUNNING);
  const actions = Array.from({ length: 101 }, () => queued(job, 'complete', { note: '🧽'.repeat(1000) }));
  assert.match((await cleaner.post('/job-actions', { actions })).body.message, /at most 100/);
  assert.deepEqual(
    verdicts(await cleaner.post('/job-actions', { actions: actions.slice(1) })),
    Array(100).fill('applied'),
  );
});
