import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOf, openMarket, refusalOf } from '#testing/openMarket.js';
import { openTestServer } from '#testing/testServer.js';

const pageFor = async (cleaner, body) => (await bodyOf(cleaner.post('/payout/onboarding', body))).url;

// What a browser sends for the page's form, which has no fields.
const pressConnect = ({ app }, url) =>
  app.inject({ method: 'POST', url, headers: { 'content-type': 'text/plain' }, payload: '' });

test('the account is linked only once the bank’s page is finished, and can then be paid', async (t) => {
  const { server, cleaner } = await openMarket(t);
  await server.control('ledger', { cleanerId: cleaner.cleanerId, amount: 5000 });
  const url = await pageFor(cleaner);
  assert.match((await server.app.inject(url)).body, /<form method="post".*Connect test account/);
  await server.stranger.get('/payout/return');
  assert.equal((await bodyOf(cleaner.get('/profile'))).payoutReady, false);

  const { statusCode, headers } = await pressConnect(server, url);
  assert.equal(statusCode, 303);
  assert.match((await server.app.inject(headers.location)).body, /go back to Cleaner Jobs/);
  await bodyOf(cleaner.post('/withdrawals', { amount: 5000 }));
  assert.equal((await bodyOf(cleaner.get('/profile'))).payoutReady, true);
});

test('a phone’s browser is handed back to the app, by way of the public address', async (t) => {
  const server = await openTestServer(t, { settings: { publicUrl: 'https://jobs.example.com' } });
  const { headers } = await pressConnect(
    server,
    await pageFor(await server.addCleaner(), { client: 'phone' }),
  );
  assert.equal(headers.location, 'https://jobs.example.com/payout/return?client=phone');
  assert.equal((await server.app.inject(headers.location)).headers.location, 'cleanerjobs://bank-connected');
});

test('racing taps lead to one account, and an unknown account cannot be connected', async (t) => {
  const { server, cleaner } = await openMarket(t);
  const urls = await Promise.all([1, 2, 3].map(() => pageFor(cleaner)));
  const { payoutAccountId } = await bodyOf(cleaner.get('/profile'));
  assert.deepEqual(
    urls.map((url) => url.split('/').at(-1)),
    Array(3).fill(payoutAccountId),
  );
  assert.equal((await pressConnect(server, '/sandbox/accounts/unknown')).statusCode, 404);
});

test('with the provider down, connecting says so and the profile still loads', async (t) => {
  const { server, cleaner } = await openMarket(t);
  await pageFor(cleaner);
  for (const method of ['startOnboarding', 'accountStatus'])
    t.mock.method(server.context.payments, method, () => Promise.reject(new Error('Down')));
  const unavailable = [503, 'payments_unavailable', 'The bank page is unavailable. Try again soon.'];
  assert.deepEqual(await refusalOf(cleaner.post('/payout/onboarding')), unavailable);
  assert.equal((await bodyOf(cleaner.get('/profile'))).payoutReady, false);
});
