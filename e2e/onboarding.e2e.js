import { DAY, HOUR } from '#rules/time.js';
import { expect, NINE_AM, SAVED_ON_PHONE, SYNCED, test } from './support/fixtures.js';
import { ADDRESS, fillIn, onboard, openRow, PROFILE, sendRequest, signInByApi } from './support/steps.js';

const EMAIL = 'new@example.com';

test('check 1: onboarding makes the profile active, and Jobs shows the empty Requests state', async ({
  app,
  page,
  server,
}) => {
  test.slow();
  await app.signIn(EMAIL);
  await onboard(app, app.inspect);
  await expect(app.text('No requests yet — make sure your profile is active')).toBeVisible();
  await app.inspect('requests-empty');
  const cleaner = await signInByApi(server, EMAIL);
  expect((await cleaner.get('/profile')).body.status).toBe('active');
  expect((await cleaner.get('/availability')).body.items).toMatchObject([
    { weekday: 1, startMin: 540, endMin: 1020 },
  ]);

  await app.tab('Upcoming').click();
  await app.inspect('upcoming-empty');
  await app.tab('Completed').click();
  await app.inspect('completed-empty');
  await app.tab('Requests').click();
  await page.getByRole('link', { name: 'Go to Profile' }).click();
  await expect(page.getByRole('switch', { name: 'Active' })).toBeChecked();
});

test('onboarding resumes after a restart, and an earlier step can be revisited', async ({ app, page }) => {
  await app.signIn(EMAIL);
  await app.tap('Next');
  await expect(app.text('Enter the name that customers will see.')).toBeVisible();
  await fillIn(app, PROFILE);
  await app.tap('Next');
  await expect(app.button('Add package')).toBeVisible();
  await page.reload();
  await expect(app.text('Step 2 of 4')).toBeVisible();
  await expect(app.button('Next')).toBeDisabled();
  await app.tap('Back');
  await expect(app.field('Display name')).toHaveValue(PROFILE['Display name']);
});

test('the whole way, from signing up to reading the review, with no injected rows', async ({
  app,
  page,
  context,
  server,
}) => {
  test.slow();
  await app.signIn(EMAIL);
  await onboard(app);

  const [listed] = (await server.customer.get('/customer/cleaners?lat=-33.8861&lng=151.2111')).body.items;
  const { body: job } = await sendRequest(server, { cleanerId: listed.id, packageId: listed.packages[0].id });
  await app.card(job).click();
  await app.tap('Accept');
  await expect(app.text(ADDRESS)).toBeVisible();

  await server.setClock(NINE_AM + 7 * DAY);
  await app.comeToForeground();
  await app.tap('Start job');
  await expect(app.text(SYNCED)).toBeVisible();
  await context.setOffline(true);
  await app.complete();
  await expect(app.text(SAVED_ON_PHONE)).toBeVisible();
  await context.setOffline(false);
  await expect(app.text(SYNCED)).toBeVisible();

  await server.setClock(NINE_AM + 9 * DAY + HOUR);
  await app.tap('Back');
  await app.tab('Earnings').click();
  await expect(page.getByTestId('earnings-available')).toContainText('$80.75');
  const [bank] = await Promise.all([context.waitForEvent('page'), app.tap('Connect bank account')]);
  await bank.getByRole('button', { name: 'Connect test account' }).click({ noWaitAfter: true });
  await expect(app.button('Connect bank account')).toBeHidden();
  await app.tap('Withdraw');
  await app.tap('Confirm');
  await expect(app.text('Requested')).toBeVisible();
  await server.control('sweep');
  await expect(app.text('Paid')).toBeVisible({ timeout: 25_000 });

  await server.customer.post(`/customer/jobs/${job.id}/review`, { rating: 5, text: 'Spotless.' });
  await app.tab('Profile').click();
  await openRow(app, 'Reviews');
  await expect(app.text('Spotless.')).toBeVisible();
  expect(await server.captures()).toEqual([{ jobId: job.id, amount: 9500 }]);
});
