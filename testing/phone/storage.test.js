import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '#rules/time.js';
import { changesOn, openScene } from './openScene.js';

test('fault 1: killed straight after the confirmed tap, the app reopens offline as it was and earns once', async (t) => {
  const { phone, job, assertSyncedAndPaidOnce } = await openScene(t);
  await phone.start(job);
  await phone.drain();
  phone.loseSignal();
  await phone.complete(job, 'Oven too');
  const before = phone.job(job);
  phone.kill();

  await phone.launch();
  assert.deepEqual(phone.job(job), { ...before, status: 'completed', syncState: 'waiting' });
  assert.equal(phone.job(job).completionNote, 'Oven too');
  phone.regainSignal();
  await phone.drain();
  await assertSyncedAndPaidOnce(job);
});

test('fault 1: killed mid-request, or between any two storage operations after it, the app earns once', async (t) => {
  const { phone, jobs, timeline, tapsOn, assertSyncedAndPaidOnce } = await openScene(t, { jobCount: 8 });
  for (const [operations, job] of jobs.entries()) {
    await phone.start(job);
    await phone.drain();
    const sent = phone.link.tapRequests().length;
    await phone.complete(job);
    await timeline.until(() => phone.link.tapRequests().length > sent);
    phone.kill(operations);
    await timeline.advance(SECOND);

    phone.loseSignal();
    await phone.launch();
    assert.equal(phone.job(job).status, 'completed', `killed after ${operations} operations`);
    phone.regainSignal();
    await phone.drain();
    await assertSyncedAndPaidOnce(job);
    assert.deepEqual(await tapsOn(job), ['start applied', 'complete applied']);
  }
});

test('fault 2: Start and Complete both survive a restart, in order, when the first write is slow', async (t) => {
  const { phone, job, timeline, tapsOn } = await openScene(t);
  phone.loseSignal();
  const delays = [5 * SECOND];
  phone.handset.delayOf = (method, key) => (key.startsWith('queue/') && delays.pop()) || 1;
  await timeline.finish(Promise.all([phone.workday().start(job.id), phone.workday().complete(job.id)]));

  await phone.launch();
  assert.deepEqual(changesOn(phone), ['start waiting', 'complete waiting']);
  phone.regainSignal();
  await phone.drain();
  assert.deepEqual(await tapsOn(job), ['start applied', 'complete applied']);
});

for (const [trouble, spoil] of Object.entries({
  corrupt: ({ disk, keysUnder }) => keysUnder('cache/').forEach((key) => disk.set(key, '{"id":')),
  'of the wrong shape': ({ disk, keysUnder }) => keysUnder('cache/').forEach((key) => disk.set(key, '[7]')),
  unreadable: (handset) => (handset.fails = (method, key) => method === 'getItem' && /^cache/.test(key)),
})) {
  test(`fault 13: with the cache ${trouble}, the app opens and sends its queue`, async (t) => {
    const { phone, job, workOffline, assertSyncedAndPaidOnce } = await openScene(t);
    await workOffline();
    spoil(phone.handset);
    phone.handset.disk.set('clock', 'not JSON');

    await phone.launch();
    assert.deepEqual(changesOn(phone), ['start waiting', 'complete waiting']);
    assert.equal(phone.changes()[0].about.customerFirstName, job.customerFirstName);
    phone.regainSignal();
    await phone.drain();
    await assertSyncedAndPaidOnce(job);
  });
}

test('fault 13: a corrupt queue entry is reported and kept until dismissed, and the others are sent', async (t) => {
  const { phone, jobs, timeline, workOffline, assertSyncedAndPaidOnce } = await openScene(t, { jobCount: 2 });
  await workOffline();
  const { actionId } = phone.changes()[0].action;
  const [key] = phone.handset.keysUnder('queue/');
  phone.handset.disk.set(key, '{"format":1,"se');
  phone.regainSignal();

  await phone.launch();
  for (const job of jobs) await assertSyncedAndPaidOnce(job);
  assert.deepEqual(phone.shown().damagedIds, [actionId]);
  assert.deepEqual(phone.handset.keysUnder('queue/'), [key]);
  await timeline.finish(phone.workday().dismissChanges([actionId]));
  assert.deepEqual([phone.shown().damagedIds, phone.handset.keysUnder('queue/')], [[], []]);
});

test('fault 14: when storage is full, cached history gives way and open jobs stay', async (t) => {
  const { phone, jobs, job } = await openScene(t, { jobCount: 2, history: 3 });
  phone.loseSignal();
  phone.handset.capacity = phone.handset.used();
  await phone.start(job);

  await phone.launch();
  assert.deepEqual(changesOn(phone), ['start waiting']);
  assert.deepEqual(new Set(phone.shown().jobs.keys()), new Set(jobs.map(({ id }) => id)));
});

test('fault 14: a refresh does not put the history back before the tap that it gave way to is stored', async (t) => {
  const { phone, job, timeline } = await openScene(t, { history: 3 });
  phone.handset.capacity = phone.handset.used();
  phone.handset.delayOf = (method, key) => (key.startsWith('queue/') ? SECOND : 1);
  timeline.after(1.2 * SECOND, () => void phone.workday().refreshJobs());
  await phone.start(job);
  assert.equal(phone.job(job).status, 'in_progress');
});

test('fault 14: history gives way to a note that is being typed', async (t) => {
  const { phone, job, timeline } = await openScene(t, { history: 3 });
  phone.loseSignal();
  phone.handset.capacity = phone.handset.used();
  await timeline.finish(phone.workday().drafts.keep(job.id, 'Tap drips'));
  await phone.launch();
  assert.equal(await timeline.finish(phone.workday().drafts.read(job.id)), 'Tap drips');
});

test('fault 14: with nothing left to give way, the tap fails, the note is kept and nothing says saved', async (t) => {
  const { phone, job, timeline, assertSyncedAndPaidOnce } = await openScene(t);
  await phone.start(job);
  await phone.drain();
  phone.handset.capacity = phone.handset.used();
  await timeline.finish(phone.workday().drafts.keep(job.id, 'Tap drips'));

  await assert.rejects(phone.complete(job, 'Tap drips'), /Not saved.*storage is full/);
  await timeline.advance(MINUTE);
  assert.deepEqual([phone.job(job).status, phone.changes()], ['in_progress', []]);
  assert.equal(phone.link.tapRequests().length, 1);
  assert.equal(await phone.workday().drafts.read(job.id), 'Tap drips');

  phone.handset.capacity = Infinity;
  await phone.complete(job, 'Tap drips');
  await phone.drain();
  await assertSyncedAndPaidOnce(job);
});

test('fault 14: a tap that said "not saved" is never sent, though an iPhone keeps a failed write in memory', async (t) => {
  const { phone, job, timeline } = await openScene(t);
  phone.handset.keepsFailedWrites = true;
  phone.handset.capacity = 0;
  await assert.rejects(phone.start(job), /Not saved/);
  await timeline.finish(phone.workday().sendNow());
  assert.deepEqual([phone.changes(), phone.link.tapRequests()], [[], []]);
});

test('fault 15: network events while storage is still loading leave the queue intact', async (t) => {
  const { phone, job, timeline, workOffline, assertSyncedAndPaidOnce } = await openScene(t);
  await workOffline();
  const stored = () => phone.handset.keysUnder('queue/').map((key) => phone.handset.disk.get(key));
  const before = stored();
  phone.handset.delayOf = () => SECOND;
  const app = phone.boot();
  app.checkLine();
  app.resume();
  while (!phone.workday()) {
    app.checkLine();
    app.resume();
    await timeline.advance(SECOND / 2);
  }
  assert.deepEqual(stored(), before);
  assert.equal(phone.changes().length, 2);
  phone.regainSignal();
  await phone.drain();
  await assertSyncedAndPaidOnce(job);
});

test('fault 16: a locked keychain deletes nothing, and is tried again on foreground', async (t) => {
  const { phone, job, timeline, workOffline, assertSyncedAndPaidOnce } = await openScene(t);
  await workOffline();
  phone.kill();
  const before = structuredClone([phone.handset.disk, phone.handset.keychain]);
  phone.handset.isLocked = true;
  phone.regainSignal();

  await phone.launch();
  await timeline.advance(MINUTE);
  assert.equal(phone.state().phase, 'locked');
  assert.deepEqual([phone.handset.disk, phone.handset.keychain], before);

  phone.handset.isLocked = false;
  await timeline.finish(phone.app.resume());
  await assertSyncedAndPaidOnce(job);
});
