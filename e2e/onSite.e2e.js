import { DAY, HOUR, MINUTE, SECOND, toIso } from '#rules/time.js';
import { cleanerApp } from './support/cleanerApp.js';
import { expect, NINE_AM, SAVED_ON_PHONE, SYNCED, test } from './support/fixtures.js';
import { IN_PROGRESS, onServer, openJob } from './support/steps.js';

test('check 6: Start is disabled two hours ahead and enabled twenty minutes ahead', async ({
  app,
  server,
  cleaner,
}) => {
  const startAt = NINE_AM + 2 * HOUR;
  const job = await openJob(app, cleaner, { startAt: toIso(startAt) });
  await expect(app.button('Start job')).toBeDisabled();
  await expect(app.text('Start opens at 10:30 (in 1 h 30 min)')).toBeVisible();
  await app.inspect('job-before-window');

  await server.setClock(startAt - 20 * MINUTE);
  await app.comeToForeground();
  await expect(app.button('Start job')).toBeEnabled();
  await app.inspect('job-window-open');
  await app.tap('Start job');
  await expect(app.text(SYNCED)).toBeVisible();
  expect((await onServer(cleaner, job)).status).toBe('in_progress');
});

test('check 7: a completed job is pending, and available two days later', async ({
  app,
  page,
  server,
  cleaner,
}) => {
  const job = await openJob(app, cleaner, IN_PROGRESS);
  await app.inspect('job-in-progress');
  await app.tap('Complete job');
  await app.field('Note (optional)').fill('Oven door is loose.');
  await app.inspect('complete-sheet');
  await app.tap('Mark complete');
  await expect(app.text(/^\$95\.62 available from Wed 3 Mar/)).toBeVisible();
  await app.inspect('job-synced');

  await app.tap('Back');
  await expect(app.text('No upcoming jobs')).toBeVisible();
  await app.tab('Completed').click();
  await expect(app.card(job)).toContainText('Synced');
  await app.tab('Earnings').click();
  await expect(page.getByTestId('earnings-pending')).toContainText('$95.62');
  await expect(page.getByTestId('earnings-available')).toContainText('$0.00');

  await server.setClock(NINE_AM + 2 * DAY + HOUR);
  await app.comeToForeground();
  await expect(page.getByTestId('earnings-available')).toContainText('$95.62');
  await expect(page.getByTestId('earnings-pending')).toContainText('$0.00');
});

test('check 9: a job completed offline says so, and syncs on reconnecting', async ({
  app,
  page,
  context,
  server,
  cleaner,
}) => {
  const job = await openJob(app, cleaner, IN_PROGRESS);
  await context.setOffline(true);
  await app.complete('Left the key with the neighbour.');
  await expect(app.text(SAVED_ON_PHONE)).toBeVisible();
  await expect(app.text('Job done')).toBeVisible();
  expect((await onServer(cleaner, job)).status).toBe('in_progress');
  await app.inspect('job-saved-offline');

  await app.text('Offline').click();
  await expect(app.text('Complete · Alex, Surry Hills')).toBeVisible();
  await app.tap('Send now');
  await app.inspect('waiting-changes');
  await app.tap('Close');
  await app.tap('Back');
  await app.tab('Completed').click();
  await expect(app.card(job)).toContainText(SAVED_ON_PHONE);
  await app.inspect('completed-offline');
  await app.tab('Earnings').click();
  await expect(app.text('Not yet synced: $95.62 from 1 job')).toBeVisible();
  await expect(page.getByTestId('earnings-pending')).toContainText('$0.00');
  await app.inspect('earnings-unsynced');

  await context.setOffline(false);
  await expect(page.getByTestId('earnings-pending')).toContainText('$95.62');
  await expect(page.getByTestId('earnings-unsynced')).toBeHidden();
  await expect(app.text('Offline')).toBeHidden();
  expect(await onServer(cleaner, job)).toMatchObject({
    status: 'completed',
    completionNote: 'Left the key with the neighbour.',
  });
  expect(await server.captures()).toEqual([{ jobId: job.id, amount: 11250 }]);
});

test('check 9: with the browser closed and reopened while offline', async ({
  playwright,
  server,
  cleaner,
}, testInfo) => {
  const { launchOptions, viewport, timezoneId } = testInfo.project.use;
  const launch = async (offline) => {
    const profile = testInfo.outputPath('profile');
    const browser = await playwright.chromium.launchPersistentContext(profile, {
      ...launchOptions,
      viewport,
      timezoneId,
      offline,
    });
    return { browser, app: cleanerApp(await browser.newPage(), server) };
  };

  const first = await launch(false);
  const job = await openJob(first.app, cleaner);
  await first.app.installed();
  await first.browser.setOffline(true);
  await first.app.tap('Start job');
  await first.app.complete('All done.');
  await expect(first.app.text('Job done')).toBeVisible();
  await first.browser.close();

  const { browser, app } = await launch(true);
  await app.page.goto(server.address);
  await expect(app.text(/2 changes waiting/)).toBeVisible();
  await app.tab('Completed').click();
  await expect(app.card(job)).toContainText(SAVED_ON_PHONE);
  expect((await onServer(cleaner, job)).status).toBe('accepted');

  await browser.setOffline(false);
  await expect(app.card(job)).toContainText('Synced');
  expect(await onServer(cleaner, job)).toMatchObject({ status: 'completed', completionNote: 'All done.' });
  expect(await server.captures()).toHaveLength(1);
  await browser.close();
});

test('Upcoming is grouped by day under the job in progress, and opens in full offline', async ({
  app,
  page,
  context,
  cleaner,
}) => {
  const tomorrow = await cleaner.addJob({
    startAt: toIso(NINE_AM + DAY),
    suburb: 'Glebe',
    address: '7 Sample Lane, Glebe',
  });
  const today = await cleaner.addJob({ startAt: toIso(NINE_AM - 2 * HOUR), suburb: 'Newtown' });
  const running = await cleaner.addJob(IN_PROGRESS);
  await app.signIn(cleaner.email);
  await expect(app.card(running)).toContainText('Running 1 h of 2 h');
  await expect(app.card(today)).toContainText('Ready to start');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['On site now', 'Today', 'Tomorrow']);
  await app.inspect('upcoming');

  await app.installed();
  await context.setOffline(true);
  await page.reload();
  await expect(app.text('Offline')).toBeVisible();
  await app.card(tomorrow).click();
  await expect(app.text('7 Sample Lane, Glebe')).toBeVisible();
  await expect(app.button('Call')).toBeEnabled();
});

test('a double tap on Complete job does not reach Mark complete', async ({ app, page, cleaner }) => {
  const job = await openJob(app, cleaner, IN_PROGRESS);
  await expect(app.button('Complete job')).toBeEnabled();
  const { x, y, width, height } = await app.button('Complete job').boundingBox();
  for (const pause of [60, 120, 120, 0]) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.waitForTimeout(pause);
  }
  await page.waitForTimeout(SECOND);
  await expect(app.text('Job done')).toBeHidden();
  expect((await onServer(cleaner, job)).status).toBe('in_progress');
});

test('a note being typed survives a restart, and one that is too long says so', async ({
  app,
  page,
  cleaner,
}) => {
  const job = await openJob(app, cleaner, IN_PROGRESS);
  await app.tap('Complete job');
  await app.field('Note (optional)').fill('x'.repeat(1002));
  await expect(app.text('Use at most 1000 characters (2 too many).')).toBeVisible();
  await expect(app.button('Mark complete')).toBeDisabled();
  await app.field('Note (optional)').fill('Half a thought');
  await page.reload();
  await app.card(job).click();
  await app.tap('Complete job');
  await expect(app.field('Note (optional)')).toHaveValue('Half a thought');
});

test('the address can be copied, and the distance shown once location is allowed', async ({
  app,
  page,
  context,
  cleaner,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write', 'geolocation']);
  await context.setGeolocation({ latitude: -33.8961, longitude: 151.2111 });
  const job = await openJob(app, cleaner);
  await expect(app.text('1.1 km from you, in a straight line')).toBeVisible();
  await app.tap('Copy');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(job.address);
});
