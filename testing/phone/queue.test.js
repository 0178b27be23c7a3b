import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND, toIso } from '#rules/time.js';
import { carriesTaps, tapsIn } from '../fakeLink.js';
import { NINE_AM } from '../testServer.js';
import { changesOn, openScene } from './openScene.js';

test('point 1: a Complete whose Start never arrived starts the job at the time the phone showed', async (t) => {
  const { phone, job, workOffline, onServer, tapsOn } = await openScene(t);
  await workOffline();
  const { startedAt } = phone.job(job);
  phone.handset.disk.delete(phone.handset.keysUnder('queue/')[0]);
  phone.regainSignal();
  await phone.launch();
  assert.deepEqual(await tapsOn(job), ['complete applied']);
  assert.equal((await onServer(job)).startedAt, startedAt);
});

test('point 2: nothing is shown or sent until the tap is in storage, and it keeps the time of the tap', async (t) => {
  const { phone, job, timeline } = await openScene(t);
  phone.handset.delayOf = (method, key) => (key.startsWith('queue/') ? 5 * SECOND : 1);
  const tappedAt = timeline.now();
  const tapping = phone.workday().start(job.id);
  await timeline.advance(4 * SECOND);
  assert.deepEqual([phone.job(job), phone.link.requests], [job, []]);
  await timeline.finish(tapping);
  assert.equal(phone.job(job).startedAt, toIso(tappedAt));
});

test('point 3: each action has a versioned key under its account, and an unknown version is left alone', async (t) => {
  const { phone, cleaner, workOffline } = await openScene(t);
  await workOffline();
  const { disk, keysUnder } = phone.handset;
  const keys = phone.changes().map(({ action }) => `queue/${cleaner.cleanerId}/${action.actionId}`);
  assert.deepEqual(keysUnder('queue/'), keys);

  const newer = JSON.stringify({ ...JSON.parse(disk.get(keys[1])), format: 2 });
  disk.set(keys[1], newer);
  phone.regainSignal();
  await phone.launch();
  assert.deepEqual([disk.get(keys[1]), phone.shown().damagedIds.length], [newer, 1]);
});

test('point 4: the label follows the queue from waiting through sending to synced', async (t) => {
  const { phone, job, timeline } = await openScene(t);
  phone.loseSignal();
  await phone.start(job);
  await timeline.advance(SECOND / 2);
  assert.deepEqual([phone.job(job).syncState, phone.job(job).syncedAt], ['waiting', null]);
  phone.regainSignal();
  const sending = phone.workday().sendNow();
  await timeline.advance(10);
  assert.equal(phone.job(job).syncState, 'sending');
  await timeline.finish(sending);
  assert.equal(phone.job(job).syncState, undefined);
  assert.ok(phone.job(job).syncedAt);
});

test('point 5: one action takes its own route, and a backlog goes in tap order, 100 to a request', async (t) => {
  const { phone, jobs, job, workOffline } = await openScene(t, { jobCount: 53 });
  await phone.start(job);
  await phone.drain();
  assert.equal(phone.link.tapRequests()[0].path, `/jobs/${job.id}/start`);

  await workOffline(jobs.slice(1));
  const waiting = phone.changes().map(({ action }) => action);
  phone.link.requests.length = 0;
  phone.regainSignal();
  await phone.drain();
  const batches = phone.link.tapRequests().map(tapsIn);
  assert.deepEqual([batches[0].length, batches.length], [100, 2]);
  assert.deepEqual(batches.flat(), JSON.parse(JSON.stringify(waiting)));
});

test('point 6: any successful request wakes the queue without waiting out the back-off', async (t) => {
  const { phone, job, timeline } = await openScene(t);
  phone.link.fateOf = () => ({ status: 503 });
  await phone.start(job);
  await timeline.advance(35 * SECOND);
  phone.regainSignal();
  await timeline.finish(phone.workday().api.earnings.totals());
  await phone.drain(SECOND);
  assert.deepEqual(phone.changes(), []);
});

for (const [trouble, fate] of Object.entries({
  408: { status: 408 },
  500: { status: 500 },
  'a route that is missing': { status: 404, code: 'no_route' },
  'a request damaged on the way': { status: 400, code: 'bad_request' },
})) {
  test(`point 7: ${trouble} is retried without limit`, async (t) => {
    const { phone, job, timeline, onServer } = await openScene(t);
    phone.link.fateOf = (request) => carriesTaps(request) && fate;
    await phone.start(job);
    await timeline.advance(HOUR);
    assert.ok(phone.link.tapRequests().length > 100);
    phone.regainSignal();
    await phone.drain(MINUTE);
    assert.deepEqual([phone.changes(), (await onServer(job)).status], [[], 'in_progress']);
  });
}

test('point 7: an action stays queued until the server’s answer is stored', async (t) => {
  const { phone, job, timeline, onServer } = await openScene(t);
  phone.handset.fails = (method, key) => method === 'setItem' && key.startsWith('cache/');
  await phone.start(job);
  await timeline.advance(MINUTE);
  assert.equal((await onServer(job)).status, 'in_progress');
  assert.equal(phone.handset.keysUnder('queue/').length, 1);
  assert.match(phone.changes()[0].lastProblem, /storage/);
  phone.handset.fails = () => false;
  await phone.drain(MINUTE);
  assert.deepEqual(phone.handset.keysUnder('queue/'), []);
});

test('point 7: a refused action is not sent again and stays until dismissed; a waiting one cannot be', async (t) => {
  const { phone, jobs, job, timeline, cancel } = await openScene(t, { jobCount: 2 });
  await cancel(job);
  await phone.start(job);
  await timeline.advance(MINUTE);
  await phone.launch();
  assert.equal(phone.link.tapRequests().length, 1);

  phone.loseSignal();
  await phone.start(jobs[1]);
  await timeline.advance(SECOND / 2);
  assert.deepEqual(changesOn(phone), ['start refused', 'start waiting']);
  await timeline.finish(phone.workday().dismissChanges(phone.changes().map(({ action }) => action.actionId)));
  await phone.launch();
  assert.deepEqual(changesOn(phone), ['start waiting']);
});

test('a batch refused as a whole goes one action at a time and never jams', async (t) => {
  const { phone, jobs, workOffline, assertSyncedAndPaidOnce } = await openScene(t, { jobCount: 2 });
  await workOffline();
  phone.link.fateOf = ({ path }) => path === '/job-actions' && { status: 413, code: 'too_large' };
  await phone.drain(MINUTE);
  for (const job of jobs) await assertSyncedAndPaidOnce(job);
});

test('a double tap queues one action', async (t) => {
  const { phone, job, timeline } = await openScene(t);
  phone.loseSignal();
  const { start, complete } = phone.workday();
  await timeline.finish(Promise.all([start(job.id), start(job.id)]));
  await timeline.finish(Promise.all([complete(job.id, 'Done'), complete(job.id, 'Done')]));
  assert.equal(phone.changes().length, 2);
});

test('a draft survives a restart and an overlong note, and goes once the job is completed', async (t) => {
  const { phone, job, timeline } = await openScene(t);
  const draft = () => timeline.finish(phone.workday().drafts.read(job.id));
  await phone.start(job);
  await timeline.finish(phone.workday().drafts.keep(job.id, 'Key under mat'));
  await assert.rejects(phone.complete(job, 'x'.repeat(1001)), /at most 1000 characters/);
  await phone.launch();
  assert.equal(await draft(), 'Key under mat');
  await phone.complete(job, 'Key under mat');
  await phone.drain();
  await phone.launch();
  assert.equal(await draft(), '');
});

test('every accepted job is on the phone in full, beyond the first page, without being opened', async (t) => {
  const { phone, jobs } = await openScene(t, { jobCount: 201, startAt: NINE_AM + HOUR });
  phone.loseSignal();
  await phone.launch();
  assert.deepEqual(jobs.map(phone.job), jobs);
});
