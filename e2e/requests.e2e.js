import { DAY, HOUR, toIso } from '#rules/time.js';
import { expect, NINE_AM, test } from './support/fixtures.js';
import { ADDRESS, onServer, sendRequest } from './support/steps.js';

const openRequest = async (app, server, cleaner, fields) => {
  const { body: job } = await sendRequest(server, cleaner, fields);
  await app.signIn(cleaner.email);
  await app.card(job).click();
  return job;
};

test('check 2: the price breakdown', async ({ app, server, cleaner }) => {
  await openRequest(app, server, cleaner);
  const lines = {
    Subtotal: '$125.00',
    'Weekly discount': '−$12.50',
    Total: '$112.50',
    'Platform fee': '−$16.88',
    'Your payout': '$95.62',
  };
  for (const [label, amount] of Object.entries(lines))
    await expect(app.text(label).locator('..')).toHaveText(label + amount);
  await app.text('Your payout').scrollIntoViewIfNeeded();
  await app.inspect('request-prices');
});

test('check 3: the address is hidden until Accept moves the job to Upcoming', async ({
  app,
  page,
  server,
  cleaner,
}) => {
  const job = await openRequest(app, server, cleaner);
  await expect(app.text('Surry Hills')).toBeVisible();
  await expect(app.text('2.2 km from the centre of your area')).toBeVisible();
  await expect(app.text(/^Expires in 23:59:/)).toBeVisible();
  expect(await page.evaluate(() => document.body.textContent + JSON.stringify(localStorage))).not.toContain(
    'Sample Parade',
  );
  await app.inspect('request');

  await app.tap('Accept');
  await expect(app.text(ADDRESS)).toBeVisible();
  await app.tap('Back');
  await app.tab('Upcoming').click();
  await expect(app.card(job)).toBeVisible();
});

test('check 4: the second of two overlapping requests fails with the clash message', async ({
  app,
  page,
  server,
  cleaner,
}) => {
  const { body: second } = await sendRequest(server, cleaner, { startAt: toIso(NINE_AM + 7 * DAY + HOUR) });
  await openRequest(app, server, cleaner);
  await app.tap('Accept');
  await expect(app.text(ADDRESS)).toBeVisible();
  await app.tap('Back');
  await expect(page.getByTestId('requests-badge')).toHaveText('1');
  await app.card(second).click();
  await app.tap('Accept');
  await expect(app.text('This slot now clashes with another job')).toBeVisible();
  expect((await onServer(cleaner, second)).status).toBe('requested');
});

test('check 5: a request past its expiry shows as expired and cannot be accepted', async ({
  app,
  page,
  server,
  cleaner,
}) => {
  const { body: job } = await sendRequest(server, cleaner);
  await app.signIn(cleaner.email);
  await expect(app.card(job)).toContainText('New request');
  await server.setClock(NINE_AM + DAY + HOUR);
  await sendRequest(server, cleaner, { suburb: 'Redfern' });
  await app.tap('Refresh');
  await expect(app.card(job)).toContainText('Expired');
  await expect(page.getByTestId('requests-badge')).toHaveText('1');
  await app.inspect('requests');
  await app.card(job).click();
  await expect(app.text(/^This request ran out/)).toBeVisible();
  await expect(app.button('Accept')).toBeHidden();
  expect((await cleaner.post(`/jobs/${job.id}/accept`)).body.code).toBe('expired');
});

test('check 10: a paused profile gets no request', async ({ app, page, server, cleaner }) => {
  await app.signIn(cleaner.email);
  await app.tab('Profile').click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await expect(app.text('Paused')).toBeVisible();
  expect((await sendRequest(server, cleaner)).body.code).toBe('not_active');
  await app.tab('Jobs').click();
  await app.tap('Refresh');
  await expect(app.text('No requests yet — make sure your profile is active')).toBeVisible();
});

test('one tap declines, and the reason can follow', async ({ app, server, cleaner }) => {
  const job = await openRequest(app, server, cleaner);
  await app.tap('Decline');
  await app.field('Reason (optional)').fill('Away that week');
  expect((await onServer(cleaner, job)).status).toBe('declined');
  await app.inspect('decline-reason');
  await app.tap('Done');
  await expect(app.card(job)).toContainText('Declined');
  expect((await cleaner.get(`/jobs/${job.id}`)).body.declineReason).toBe('Away that week');
});

test('offline, Accept and Decline fail at once and are not sent later', async ({
  app,
  context,
  server,
  cleaner,
}) => {
  const job = await openRequest(app, server, cleaner);
  await context.setOffline(true);
  await expect(app.text('Offline')).toBeVisible();
  for (const answer of ['Accept', 'Decline']) await app.tap(answer);
  await expect(app.text('You are offline. This needs a connection.')).toBeVisible();
  await context.setOffline(false);
  await expect(app.text('Offline')).toBeHidden();
  expect((await onServer(cleaner, job)).status).toBe('requested');
});

test('an Accept whose reply is lost is refetched, not reported as failed', async ({
  app,
  page,
  server,
  cleaner,
}) => {
  await openRequest(app, server, cleaner);
  await page.route('**/accept', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await app.tap('Accept');
  await expect(app.text('Booked. It is now in Upcoming.')).toBeVisible();
  await expect(app.text(ADDRESS)).toBeVisible();
});

test('a request answered on another phone shows its current status', async ({ app, server, cleaner }) => {
  const job = await openRequest(app, server, cleaner);
  await expect(app.button('Accept')).toBeVisible();
  await cleaner.post(`/jobs/${job.id}/decline`);
  await app.tap('Accept');
  await expect(app.text('Declined')).toBeVisible();
});

test('a cancellation arrives as a notice and updates the list', async ({ app, server, cleaner }) => {
  const job = await cleaner.addJob({ startAt: toIso(NINE_AM + DAY) });
  const firstAsk = app.page.waitForResponse('**/notices*');
  await app.signIn(cleaner.email);
  await firstAsk;
  await server.customer.post(`/customer/jobs/${job.id}/cancel`);
  await expect(app.text('Job cancelled: Surry Hills, Tue 2 Mar at 9:00')).toBeVisible({ timeout: 25_000 });
  await expect(app.card(job)).toContainText('Cancelled');
  expect(await server.db.selectFrom('deviceTokens').select('platform').execute()).toEqual([
    { platform: 'web' },
  ]);
});

test('with notifications denied, Jobs says to refresh manually', async ({ app, page, cleaner }) => {
  await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  await app.signIn(cleaner.email);
  await expect(app.text(/Refresh manually/)).toBeVisible();
  await app.inspect('notices-off');
});

test('a name or note with emoji, accents, quotes or HTML is shown as typed', async ({
  app,
  server,
  cleaner,
}) => {
  const [customerFirstName, notes] = ['Zoë "Z" 🧽', `<b onmouseover="x">O'Neil</b> &amp; <script>1</script>`];
  await openRequest(app, server, cleaner, { customerFirstName, notes });
  for (const words of [customerFirstName, notes]) await expect(app.text(words)).toBeVisible();
});
