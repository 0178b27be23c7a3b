import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND, timeText, toIso, toMs } from '#rules/time.js';
import { NINE_AM } from '../testServer.js';
import { changesOn, openScene } from './openScene.js';

const assertNear = (iso, ms) => assert.ok(Math.abs(toMs(iso) - ms) < SECOND, `${iso} is not ${toIso(ms)}`);

test('fault 17: back from the background with no timer ticks, Start opens at −30:00 and not at −30:01', async (t) => {
  const startAt = NINE_AM + 41 * MINUTE;
  const { phone, jobs, timeline, onServer } = await openScene(t, { jobCount: 2, startAt });
  const sleepUntil = (ms) => timeline.skip(ms - timeline.now());
  sleepUntil(startAt - 40 * MINUTE);
  await assert.rejects(phone.start(jobs[0]), /Start opens at 9:11/);
  sleepUntil(startAt - 30 * MINUTE - SECOND);
  await assert.rejects(phone.start(jobs[0]), /Start opens at 9:11/);
  assert.deepEqual(phone.changes(), []);

  sleepUntil(startAt - 30 * MINUTE);
  await phone.start(jobs[0]);
  sleepUntil(startAt - 20 * MINUTE);
  await phone.start(jobs[1]);
  await phone.drain();
  assert.equal((await onServer(jobs[0])).startedAt, toIso(startAt - 30 * MINUTE));
  assert.equal((await onServer(jobs[1])).startedAt, toIso(startAt - 20 * MINUTE));
});

for (const [way, clockError] of Object.entries({ fast: 2 * HOUR, slow: -2 * HOUR })) {
  test(`fault 18: with the phone 2 h ${way}, the window and the times follow the server, also after a restart`, async (t) => {
    const { job, timeline, addPhone, onServer } = await openScene(t, { startAt: NINE_AM + HOUR });
    const phone = await addPhone({ clockError });
    phone.loseSignal();
    await phone.launch();
    await assert.rejects(phone.start(job), /Start opens at 9:30/);

    timeline.skip(30 * MINUTE);
    const began = timeline.now();
    await phone.start(job);
    timeline.skip(HOUR);
    await phone.complete(job);
    timeline.skip(5 * HOUR);
    phone.regainSignal();
    await phone.drain();
    const { startedAt, completedAt } = await onServer(job);
    assertNear(startedAt, began);
    assertNear(completedAt, began + HOUR);
  });

  test(`fault 18: a clock that jumps 2 h ${way} between Start and Complete loses neither`, async (t) => {
    const { phone, job, timeline, onServer, tapsOn, assertSyncedAndPaidOnce } = await openScene(t);
    phone.loseSignal();
    timeline.skip(10 * MINUTE);
    await phone.start(job);
    timeline.skip(HOUR);
    phone.handset.clockError = clockError;
    await phone.complete(job);
    await phone.launch();
    assert.deepEqual(changesOn(phone), ['start waiting', 'complete waiting']);

    phone.regainSignal();
    await phone.drain();
    await assertSyncedAndPaidOnce(job);
    assert.deepEqual(await tapsOn(job), ['start applied', 'complete applied']);
    const { startedAt, completedAt } = await onServer(job);
    assert.ok(startedAt <= completedAt && toMs(completedAt) <= timeline.now());
  });
}

test('fault 18: a change of the phone’s zone, or of daylight saving, moves neither the window nor the times', async (t) => {
  // Sydney's clocks go back from 3:00 to 2:00 at this instant.
  const changeover = Date.UTC(2027, 3, 3, 16);
  const scene = await openScene(t, { timeZone: 'Australia/Sydney', startAt: changeover + 10 * MINUTE });
  const { phone, job, timeline } = scene;
  const ownZone = process.env.TZ;
  t.after(() => (ownZone ? (process.env.TZ = ownZone) : delete process.env.TZ));
  assert.equal(timeText(toMs(job.startAt), phone.job(job).utcOffsetMin), '2:10');

  process.env.TZ = 'America/Los_Angeles';
  timeline.skip(changeover - 21 * MINUTE - timeline.now());
  await assert.rejects(phone.start(job), /Start opens/);
  timeline.skip(MINUTE);
  await phone.start(job);
  process.env.TZ = 'Asia/Kathmandu';
  timeline.skip(HOUR);
  await phone.complete(job);
  await phone.drain();
  const { startedAt, completedAt } = await scene.onServer(job);
  assertNear(startedAt, changeover - 20 * MINUTE);
  assertNear(completedAt, changeover + 40 * MINUTE);
});

test('point 9: a clock that reads earlier than at the last contact looks wrong until the next', async (t) => {
  const { phone } = await openScene(t);
  assert.equal(phone.app.clock.looksWrong(), false);
  phone.loseSignal();
  phone.handset.clockError = -3 * HOUR;
  await phone.launch();
  assert.equal(phone.app.clock.looksWrong(), true);
  assert.ok(phone.app.clock.now() >= NINE_AM);

  phone.regainSignal();
  await phone.refresh();
  assert.equal(phone.app.clock.looksWrong(), false);
});

test('point 9: when the phone has fixed its own clock offline, using its time opens Start', async (t) => {
  const { job, timeline, addPhone, onServer } = await openScene(t, { startAt: NINE_AM + HOUR });
  const phone = await addPhone({ clockError: 2 * HOUR });
  phone.loseSignal();
  phone.handset.clockError = 0;
  timeline.skip(HOUR);
  await assert.rejects(phone.start(job), /Start opens/);

  phone.app.trustPhoneClock();
  const began = timeline.now();
  await phone.start(job);
  phone.regainSignal();
  await phone.drain();
  assert.equal((await onServer(job)).startedAt, toIso(began));
});

test('point 9: a reply held up on its way does not set the clock back', async (t) => {
  const { phone, timeline } = await openScene(t);
  phone.link.fateOf = () => ({ down: 14 * SECOND });
  await phone.refresh();
  assert.equal(phone.app.clock.now(), timeline.now());
});
