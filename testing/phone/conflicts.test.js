import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '#rules/time.js';
import { createTestPhone } from '../testPhone.js';
import { changesOn, openScene } from './openScene.js';

const NO_MONEY = { captures: 0, earnings: 0 };

test('fault 19: a list fetched before Complete that arrives after it leaves the job completed', async (t) => {
  const { job, timeline, addPhone } = await openScene(t);
  const statuses = [];
  const watch = (phone) => statuses.push(phone.workday() && phone.job(job)?.status);
  const phone = await addPhone({ watch });
  await phone.start(job);
  await phone.drain();
  phone.link.fateOf = ({ path }) => (path === '/jobs' ? { down: 10 * SECOND } : {});
  const lateLists = phone.workday().refreshJobs();
  await timeline.advance(SECOND);
  await phone.complete(job);
  statuses.length = 0;
  await phone.drain(SECOND);
  await timeline.finish(lateLists);

  phone.loseSignal();
  await phone.launch();
  assert.deepEqual(new Set(statuses.filter((status) => status !== null)), new Set(['completed']));
});

test('fault 20: a cancellation before the queued taps stands, nobody is charged, and other jobs sync', async (t) => {
  const scene = await openScene(t, { jobCount: 2 });
  const { phone, jobs, job, timeline } = scene;
  await scene.cancel(job);
  timeline.skip(8 * MINUTE);
  await scene.workOffline();
  phone.regainSignal();
  await phone.drain();
  await scene.assertSyncedAndPaidOnce(jobs[1]);

  await phone.launch();
  assert.deepEqual([phone.job(job).status, phone.job(job).syncState], ['cancelled', 'refused']);
  assert.deepEqual(changesOn(phone), ['start refused', 'complete refused']);
  const { refusal, action } = phone.changes()[1];
  assert.equal(refusal.message, 'Cancelled at 9:00, before you started at 9:08.');
  assert.equal(action.note, 'All done');
  assert.deepEqual(await scene.tapsOn(job), ['start refused', 'complete refused']);
  assert.deepEqual(await scene.moneyFor(job), NO_MONEY);
});

for (const when of ['between', 'after']) {
  test(`fault 20: a cancellation ${when} the queued taps is provisional, and the job is paid`, async (t) => {
    const scene = await openScene(t);
    const { phone, job, timeline } = scene;
    phone.loseSignal();
    await phone.start(job);
    timeline.skip(HOUR);
    if (when === 'after') await phone.complete(job);
    const { provisional, cancelledAt } = await scene.cancel(job);
    assert.equal(provisional, true);
    await timeline.advance(MINUTE);
    // The phone learns of the cancellation before its Start gets through.
    phone.link.fateOf = ({ path }) => (/^\/(jobs|auth\/refresh)$/.test(path) ? {} : { lose: 'request' });
    await phone.refresh();
    assert.equal(phone.job(job).cancelledAt, cancelledAt);
    if (when === 'between') await phone.complete(job);

    phone.regainSignal();
    await phone.drain();
    await scene.assertSyncedAndPaidOnce(job);
    assert.equal(phone.job(job).cancelledAt, cancelledAt);
  });
}

test('fault 21: two phones that complete the same job both show it synced, with one earning', async (t) => {
  const scene = await openScene(t);
  const { phone, job, timeline } = scene;
  const second = await scene.addPhone();
  await scene.workOffline([job], second);
  await phone.start(job);
  await phone.complete(job);
  await phone.drain();
  second.regainSignal();
  await second.drain();
  await timeline.advance(SECOND);
  for (const on of [phone, second]) await scene.assertSyncedAndPaidOnce(job, on);
  assert.equal((await scene.onServer(job)).completionNote, 'All done');
});

test('fault 21: two tabs that share storage overwrite nothing, and both show the job synced', async (t) => {
  const scene = await openScene(t);
  const { phone, job, timeline, server } = scene;
  const tab = createTestPhone({ timeline, app: server.app, handset: phone.handset });
  await tab.launch();
  for (const on of [phone, tab]) on.loseSignal();
  for (const step of ['start', 'complete']) {
    await timeline.finish(Promise.all([phone, tab].map((on) => on.workday()[step](job.id))));
  }
  assert.equal(phone.handset.keysUnder('queue/').length, 4);

  for (const on of [phone, tab]) on.regainSignal();
  await timeline.advance(MINUTE);
  for (const on of [phone, tab]) await scene.assertSyncedAndPaidOnce(job, on);
  assert.deepEqual(phone.handset.keysUnder('queue/'), []);
});

const CAPTURE_FAULTS = {
  'capture is declined': ({ payments }, t) =>
    t.mock.method(payments, 'capture', async () => ({ status: 'declined' })),
  // All that a server which died here leaves behind is the committed completion.
  'the server never gets as far as capture': ({ chores }, t) =>
    t.mock.method(chores, 'run', async () => null),
};

for (const [trouble, cause] of Object.entries(CAPTURE_FAULTS)) {
  test(`fault 22: when ${trouble}, the job is synced with payment pending, and later earns once`, async (t) => {
    const scene = await openScene(t);
    const { phone, job, server } = scene;
    const fault = cause(server.context, t);
    await phone.start(job);
    await phone.complete(job);
    await phone.drain();
    assert.deepEqual([phone.job(job).status, phone.job(job).syncState], ['completed', undefined]);
    assert.notEqual(phone.job(job).paymentStatus, 'captured');
    assert.deepEqual(await scene.moneyFor(job), NO_MONEY);

    fault.mock.restore();
    await server.control('sweep');
    await server.control('sweep');
    await phone.refresh();
    assert.equal(phone.job(job).paymentStatus, 'captured');
    await scene.assertSyncedAndPaidOnce(job);
  });
}

test('point 4: a later request wins even with a lower version, as after a restore from backup', async (t) => {
  const { phone, job, server } = await openScene(t);
  const backup = await server.db.selectFrom('jobs').selectAll().executeTakeFirst();
  await phone.start(job);
  await phone.drain();
  await server.db.updateTable('jobs').set(backup).execute();
  await phone.refresh();
  assert.deepEqual(phone.job(job), job);
});
