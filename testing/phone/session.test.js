import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '#rules/time.js';
import { changesOn, openScene, requestsTo } from './openScene.js';

const holdsAnAddress = ({ handset }) =>
  [...handset.disk.values()].some((text) => /Example Street/.test(text));
const revoke = ({ server, phone }) => server.stranger.post('/auth/sign-out', phone.handset.keychain);

test('fault 9: five requests that get 401, one of them late, share one refresh and all succeed', async (t) => {
  const { phone, job, timeline, expireTokens } = await openScene(t);
  await expireTokens();
  const delays = [5 * SECOND];
  phone.link.fateOf = () => ({ down: delays.pop() });
  const reads = Array.from({ length: 5 }, () => phone.workday().api.jobs.read(job.id));

  assert.deepEqual(await timeline.finish(Promise.all(reads)), Array(5).fill(job));
  assert.equal(phone.link.requests.filter(({ reply }) => reply.status === 401).length, 5);
  assert.equal(requestsTo(phone, '/auth/refresh').length, 1);
});

for (const [trouble, fate] of Object.entries({
  'times out': { hang: 'request' },
  'loses its reply': { lose: 'reply' },
  'gets 503': { status: 503 },
})) {
  test(`fault 10: a refresh that ${trouble} leaves the cleaner signed in`, async (t) => {
    const { phone, job, timeline, expireTokens, onServer } = await openScene(t);
    await expireTokens();
    phone.link.fateOf = ({ path }) => (path === '/auth/refresh' ? fate : {});
    await phone.start(job);
    await timeline.advance(2 * MINUTE);
    assert.ok(requestsTo(phone, '/auth/refresh').length > 1);

    await phone.launch();
    assert.deepEqual([phone.state().phase, phone.changes().length], ['signedIn', 1]);
    phone.regainSignal();
    await phone.drain(MINUTE);
    assert.equal((await onServer(job)).status, 'in_progress');
  });
}

test('fault 11: after a refused refresh the queue is hidden from the next person and waits for its owner', async (t) => {
  const scene = await openScene(t);
  const { phone, job, server, timeline } = scene;
  await scene.workOffline();
  await revoke(scene);
  phone.regainSignal();
  await timeline.until(() => phone.state().phase === 'signedOut');
  await timeline.advance(SECOND);
  assert.equal(phone.state().wasSignedOutByServer, true);
  assert.deepEqual([phone.handset.keychain, holdsAnAddress(phone)], [null, false]);

  phone.link.requests.length = 0;
  await scene.signIn(phone, await server.addCleaner());
  await phone.launch();
  await timeline.advance(5 * MINUTE);
  assert.deepEqual([phone.shown().jobs.size, phone.changes(), phone.link.tapRequests()], [0, [], []]);
  assert.deepEqual(await scene.tapsOn(job), []);

  await timeline.finish(phone.app.signOut());
  await scene.signIn(phone);
  await scene.assertSyncedAndPaidOnce(job);
});

test('a refresh refused as malformed leads to Sign-in, and is not taken for a refusal of the tap', async (t) => {
  const { phone, job, timeline, signIn, onServer } = await openScene(t);
  phone.loseSignal();
  await phone.start(job);
  delete phone.handset.keychain.refreshToken;
  timeline.skip(20 * MINUTE);
  phone.regainSignal();
  await phone.launch();
  await timeline.advance(SECOND);
  assert.equal(phone.state().phase, 'signedOut');

  await signIn(phone);
  assert.deepEqual([phone.changes(), (await onServer(job)).status], [[], 'in_progress']);
});

test('a refused refresh wipes the addresses even if the keychain cannot be cleared', async (t) => {
  const scene = await openScene(t);
  const { phone, timeline } = scene;
  await revoke(scene);
  phone.handset.fails = (method) => method === 'clear';
  await phone.refresh();
  await timeline.advance(SECOND);
  assert.deepEqual([phone.state().phase, holdsAnAddress(phone)], ['signedOut', false]);
});

test('point 8: signing out keeps unsent work for its owner, and a late list does not bring addresses back', async (t) => {
  const scene = await openScene(t);
  const { phone, job, timeline } = scene;
  await scene.workOffline();
  assert.equal(holdsAnAddress(phone), true);
  await scene.cleaner.addJob();
  phone.link.fateOf = ({ path }) => (path === '/jobs' ? { down: 5 * SECOND } : { lose: 'request' });
  phone.workday().refreshJobs();
  await timeline.advance(SECOND);
  await timeline.finish(phone.app.signOut());
  await timeline.advance(MINUTE);
  assert.equal(holdsAnAddress(phone), false);

  phone.regainSignal();
  await scene.signIn(phone);
  await scene.assertSyncedAndPaidOnce(job);
});

test('point 8: signing out revokes the session, and one cut short is finished at the next launch', async (t) => {
  const { phone, server, timeline, signIn } = await openScene(t);
  const session = phone.handset.keychain;
  await timeline.finish(phone.app.signOut());
  await timeline.advance(SECOND);
  assert.equal((await server.stranger.post('/auth/refresh', session)).status, 401);

  await signIn(phone);
  phone.app.signOut();
  await timeline.until(() => phone.handset.keychain === null);
  phone.kill();
  assert.equal(holdsAnAddress(phone), true);
  await phone.launch();
  assert.deepEqual([phone.state().phase, holdsAnAddress(phone)], ['signedOut', false]);
});

test('a renewed token is kept, so the next launch needs no refresh', async (t) => {
  const { phone, timeline, job } = await openScene(t);
  timeline.skip(20 * MINUTE);
  await phone.refresh();
  await timeline.advance(SECOND);
  await phone.launch();
  await phone.start(job);
  await phone.drain();
  assert.equal(requestsTo(phone, '/auth/refresh').length, 1);
  assert.deepEqual(changesOn(phone), []);
});
