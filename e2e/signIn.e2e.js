import { DAY } from '#rules/time.js';
import { expect, NINE_AM, test } from './support/fixtures.js';

test('a bad email or a wrong code shows inline, and the email stays', async ({
  app,
  page,
  server,
  cleaner,
}) => {
  await page.goto(server.address);
  await app.inspect('sign-in');
  await app.field('Email').fill('sam');
  await app.tap('Send code');
  await expect(app.text('Enter an email address, like name@example.com.')).toBeVisible();

  await app.field('Email').fill(cleaner.email);
  await app.tap('Send code');
  await expect(app.field('Code')).toBeVisible();
  const code = await server.lastCode(cleaner.email);
  await app.field('Code').fill(code === '000000' ? '000001' : '000000');
  await app.tap('Sign in');
  await expect(app.text('That code is wrong. Check it and try again.')).toBeVisible();
  await expect(app.field('Email')).toHaveValue(cleaner.email);
  await app.inspect('sign-in-wrong-code');

  await app.field('Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await app.tap('Sign in');
  await expect(app.text('No requests yet — make sure your profile is active')).toBeVisible();
});

test('an email in capitals with a trailing space is the same account', async ({ app, cleaner }) => {
  const job = await cleaner.addJob();
  await app.signIn('SAM@Example.com ');
  await expect(app.card(job)).toBeVisible();
});

test('a refused refresh returns to Sign-in and wipes the addresses', async ({
  app,
  page,
  server,
  cleaner,
}) => {
  const job = await cleaner.addJob();
  await app.signIn(cleaner.email);
  await expect(app.card(job)).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(job.address);

  await server.setClock(NINE_AM + 91 * DAY);
  await app.comeToForeground();
  await expect(app.text(/^You were signed out/)).toBeVisible();
  await expect.poll(stored).not.toContain(job.address);
});
