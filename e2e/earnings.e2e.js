import { DAY, toIso } from '#rules/time.js';
import { expect, NINE_AM, test } from './support/fixtures.js';

const openEarnings = async (app, server, amount) => {
  const cleaner = await server.addCleaner({ payoutReady: true });
  await server.control('ledger', { cleanerId: cleaner.cleanerId, amount });
  await app.signIn(cleaner.email);
  await app.tab('Earnings').click();
  return cleaner;
};

test('check 8: under the minimum is blocked; the whole balance can be withdrawn', async ({
  app,
  page,
  server,
}) => {
  const cleaner = await openEarnings(app, server, 500);
  await app.tap('Withdraw');
  await app.tap('Confirm');
  await expect(app.text(/minimum 10\.00/)).toBeVisible();
  await app.inspect('withdraw-minimum');
  expect((await cleaner.get('/withdrawals')).body.items).toEqual([]);
  await app.tap('Close');

  await server.control('ledger', { cleanerId: cleaner.cleanerId, amount: 4500 });
  await app.comeToForeground();
  await expect(page.getByTestId('earnings-available')).toContainText('$50.00');
  await app.tap('Withdraw');
  await expect(app.field('Amount')).toHaveValue('50.00');
  await app.tap('Confirm');
  await expect(app.text('Requested')).toBeVisible();
  await expect(page.getByTestId('earnings-available')).toContainText('$0.00');
});

test('a failed payout says why and returns to the balance', async ({ app, page, server }) => {
  await openEarnings(app, server, 5000);
  await server.control('payments', { payout: 'fail' });
  await app.tap('Withdraw');
  await app.field('Amount').fill('12,50');
  await app.tap('Confirm');
  await expect(page.getByTestId('earnings-available')).toContainText('$37.50');
  await server.control('sweep');
  await app.comeToForeground();
  await expect(app.text(/The money is back in your balance/)).toBeVisible();
  await expect(page.getByTestId('earnings-available')).toContainText('$50.00');
  await app.inspect('withdrawal-failed');
});

test('confirming again after a lost reply withdraws once, even if the first is already paid', async ({
  app,
  page,
  server,
}) => {
  const cleaner = await openEarnings(app, server, 5000);
  await app.tap('Withdraw');
  await app.field('Amount').fill('20');
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/withdrawals', loseReply, { times: 1 });
  await app.tap('Confirm');
  await expect(page.getByTestId('earnings-available')).toContainText('$30.00');
  await server.control('sweep');
  await expect(app.text('Offline')).toBeHidden();
  await app.tap('Confirm');
  await expect(app.text('Paid')).toBeVisible();
  expect((await cleaner.get('/withdrawals')).body.items).toHaveLength(1);
});

test('offline, Earnings shows what it last knew and Withdraw is disabled', async ({
  app,
  page,
  context,
  server,
}) => {
  await openEarnings(app, server, 5000);
  await expect(app.button('Withdraw')).toBeEnabled();
  await app.installed();
  await context.setOffline(true);
  await page.reload();
  await app.tab('Earnings').click();
  await expect(page.getByTestId('earnings-available')).toContainText('$50.00');
  await expect(app.button('Withdraw')).toBeDisabled();
});

test('long lists are paged to their end', async ({ app, page, server, cleaner }) => {
  test.slow();
  await app.signIn(cleaner.email);
  await app.tab('Earnings').click();
  await expect(app.text('No earnings yet')).toBeVisible();
  await app.inspect('earnings-empty');
  const completeDaysAgo = (days, fields) =>
    cleaner.addJob({ status: 'completed', startAt: toIso(NINE_AM - days * DAY), ...fields });
  await completeDaysAgo(61, { suburb: 'Oldest' });
  await server.setClock(NINE_AM + DAY / 24);
  for (let days = 60; days > 0; days -= 1) await completeDaysAgo(days);
  await app.comeToForeground();
  await expect(app.text(/^Yours to withdraw from/).first()).toBeVisible();
  await app.inspect('earnings');

  const scrollUntil = (words) =>
    expect(async () => {
      await page.mouse.move(195, 500);
      await page.mouse.wheel(0, 5000);
      await expect(app.text(words)).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [100], timeout: 30_000 });
  await scrollUntil('Alex, Oldest');
  await app.tab('Jobs').click();
  await app.tab('Completed').click();
  await scrollUntil('Oldest');
});
