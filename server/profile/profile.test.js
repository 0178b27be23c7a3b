import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOf, itemsOf, openMarket, problemsOf, refusalOf, signUp } from '#testing/openMarket.js';
import { openTestServer } from '#testing/testServer.js';

const MONDAYS = { items: [{ weekday: 1, startMin: 540, endMin: 1020 }] };

test('onboarding names what is missing, keeps each step, and ends in a bookable profile', async (t) => {
  const server = await openTestServer(t);
  const cleaner = await signUp(server);
  const finish = () => cleaner.patch('/profile', { status: 'active' });
  const listed = () => itemsOf(server.customer, '/customer/cleaners?lat=-33.87&lng=151.21');
  const area = { label: 'Sydney', lat: -33.87, lng: 151.21, radiusKm: 5 };
  const steps = {
    'Add your display name first.': () =>
      cleaner.patch('/profile', { displayName: 'Sam', phone: '0491 570 156' }),
    'Keep at least one package on offer.': () =>
      cleaner.post('/packages', { name: 'Basic', baseFee: 5000, minutesPerRoom: 30 }),
    'Keep at least one service area.': () => cleaner.post('/areas', area),
    'Keep at least one day with hours.': () => cleaner.put('/availability', MONDAYS),
  };
  for (const [done, [message, step]] of Object.entries(steps).entries()) {
    assert.deepEqual(await refusalOf(finish()), [409, 'profile_incomplete', message]);
    await bodyOf(step());
    await bodyOf(cleaner.patch('/profile', { onboardingStep: done + 1 }));
    const { status, onboardingStep } = await bodyOf(cleaner.get('/profile'));
    assert.deepEqual([status, onboardingStep], ['onboarding', done + 1]);
  }
  assert.deepEqual(await listed(), []);
  assert.equal((await bodyOf(finish())).status, 'active');
  assert.equal((await listed())[0].displayName, 'Sam');
  assert.deepEqual(await itemsOf(cleaner, '/jobs'), []);
});

test('a profile cannot be paused before it is set up, or sent back to onboarding', async (t) => {
  const { server, cleaner } = await openMarket(t);
  const pausing = (await signUp(server)).patch('/profile', { status: 'paused' });
  assert.deepEqual(await refusalOf(pausing), [409, 'wrong_status', 'Finish setting up before you pause.']);
  assert.ok((await problemsOf(cleaner.patch('/profile', { status: 'onboarding' }))).status);
});

test('each bad field gets its own message, and nothing is saved', async (t) => {
  const { cleaner } = await openMarket(t);
  const before = await bodyOf(cleaner.get('/profile'));
  const bad = { displayName: '  ', bio: 'x'.repeat(501), phone: 'call me' };
  assert.deepEqual(await problemsOf(cleaner.patch('/profile', bad)), {
    displayName: 'Enter the name that customers will see.',
    bio: 'Use at most 500 characters (1 too many).',
    phone: 'Enter a phone number of 6 to 15 digits.',
  });
  assert.deepEqual(await bodyOf(cleaner.get('/profile')), before);
});

test('a bio of 500 emoji fits, and a phone number may be pasted from a contact card', async (t) => {
  const { cleaner } = await openMarket(t);
  const save = (changes) => bodyOf(cleaner.patch('/profile', changes));
  assert.equal((await save({ bio: '🧽'.repeat(500) })).bio, '🧽'.repeat(500));
  assert.equal((await save({ phone: '\u202a+61 491\u2011570\u2013156\u202c' })).phone, '+61 491-570-156');
  assert.equal((await save({ phone: ' (02) 5550 0142 ' })).phone, '(02) 5550 0142');
});

test('a cleaner cannot set their own rating, email, balance or bank status', async (t) => {
  const { cleaner } = await openMarket(t);
  const before = await bodyOf(cleaner.get('/profile'));
  const wishes = { id: 'x', email: 'a@b.co', ratingSum: 5, ratingCount: 1, payoutReady: 1, ledgerTotal: 900 };
  await bodyOf(cleaner.patch('/profile', wishes));
  assert.deepEqual(await bodyOf(cleaner.get('/profile')), before);
  assert.equal((await bodyOf(cleaner.get('/earnings'))).available, 0);
});

test('a time zone is read as typed, and an unknown one or an abbreviation is refused', async (t) => {
  const { cleaner } = await openMarket(t);
  const { timeZone, utcOffsetMin } = await bodyOf(
    cleaner.patch('/profile', { timeZone: 'america / new york' }),
  );
  assert.deepEqual([timeZone, utcOffsetMin], ['America/New_York', -300]);
  for (const unknown of ['Mars/Olympus', 'EST', '+10:00']) {
    assert.deepEqual(await problemsOf(cleaner.patch('/profile', { timeZone: unknown })), {
      timeZone: 'Enter a zone as Region/City, like Australia/Sydney.',
    });
  }
});

for (const status of ['active', 'paused']) {
  test(`a profile that is ${status} keeps its last package, area and working day`, async (t) => {
    const { cleaner } = await openMarket(t);
    await bodyOf(cleaner.patch('/profile', { status }));
    const lists = () =>
      Promise.all(['/packages', '/areas', '/availability'].map((at) => itemsOf(cleaner, at)));
    const before = await lists();
    for (const removal of [
      cleaner.delete(`/packages/${cleaner.packageId}`),
      cleaner.patch(`/packages/${cleaner.packageId}`, { active: false }),
      cleaner.delete(`/areas/${before[1][0].id}`),
      cleaner.put('/availability', { items: [] }),
    ]) {
      assert.equal((await removal).body.code, 'profile_incomplete');
    }
    assert.deepEqual(await lists(), before);
  });
}

test('emoji, accents, quotes and HTML come back exactly as typed, everywhere', async (t) => {
  const { server, cleaner, request, reread } = await openMarket(t);
  const text = `Zoë 👩🏽‍🔧 O'Neil "<b>&amp;</b>" \\ %s;--`;
  await bodyOf(cleaner.patch('/profile', { displayName: text, bio: `${text}\n${text}` }));
  await bodyOf(cleaner.patch(`/packages/${cleaner.packageId}`, { name: text }));
  await bodyOf(cleaner.patch(`/extras/${cleaner.extraId}`, { name: text }));
  const asked = await request({
    customerFirstName: text,
    suburb: text,
    notes: text,
    extraIds: [cleaner.extraId],
  });
  await bodyOf(cleaner.post(`/jobs/${asked.id}/decline`, { reason: text }));
  const done = await cleaner.addJob({ status: 'completed' });
  await bodyOf(server.customer.post(`/customer/jobs/${done.id}/review`, { rating: 5, text }));

  const [job, profile] = [await reread(asked), await bodyOf(cleaner.get('/profile'))];
  const [[review], [notice]] = [await itemsOf(cleaner, '/reviews'), await itemsOf(cleaner, '/notices')];
  const copies = [
    ...[profile.displayName, ...profile.bio.split('\n'), job.packageSnapshot.name, job.extras[0].name],
    ...[job.customerFirstName, job.notes, job.declineReason, review.text, notice.body.split(', ')[0]],
  ];
  assert.deepEqual(copies, Array(10).fill(text));
});
