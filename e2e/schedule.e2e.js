import { DAY, toIso } from '#rules/time.js';
import { expect, NINE_AM, test } from './support/fixtures.js';
import { fillIn } from './support/steps.js';

test('the calendar marks booked days and opens their jobs', async ({ app, cleaner }) => {
  const job = await cleaner.addJob({ startAt: toIso(NINE_AM + 3 * DAY) });
  await app.signIn(cleaner.email);
  await app.tab('Schedule').click();
  await app.tap('Thursday 4 March 2027, 1 job');
  await app.inspect('calendar');
  await app.tap('Next month');
  await expect(app.text('April 2027')).toBeVisible();
  await app.card(job).click();
  await expect(app.text(job.address)).toBeVisible();
});

test('hours take two ranges a day, and refuse an overlap', async ({ app, page, cleaner }) => {
  await app.signIn(cleaner.email);
  await app.tab('Schedule').click();
  await app.tab('Hours').click();
  await page.getByRole('switch', { name: 'Tuesday' }).click();
  await fillIn(app, { 'Monday start': '08:00', 'Monday end': '12:00' });
  await app.tap('Add a range on Monday');
  await app.field('Monday second start').fill('11:00');
  await app.tap('Save hours');
  await expect(app.text('Ranges on the same day may not overlap.')).toBeVisible();
  await app.inspect('hours');

  await app.field('Monday second start').fill('13:30');
  await app.tap('Save hours');
  await expect(app.text(/^Hours saved/)).toBeVisible();
  await expect(app.button('Save hours')).toBeHidden();
  const { items } = (await cleaner.get('/availability')).body;
  expect(items.filter(({ weekday }) => weekday === 1 || weekday === 2)).toMatchObject([
    { weekday: 1, startMin: 480, endMin: 720 },
    { weekday: 1, startMin: 810, endMin: 900 },
  ]);
});

for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timeZone, () => {
    test.use({ timezoneId: timeZone });

    test('blocking the 28th blocks the 28th, and says that a job stays', async ({ app, server }) => {
      const cleaner = await server.addCleaner({ timeZone });
      await cleaner.addJob({ startAt: '2027-03-28T08:00:00Z' });
      await app.signIn(cleaner.email);
      await app.tab('Schedule').click();
      await app.tab('Blocked dates').click();
      await app.field('Date to block').fill('2027-03-28');
      await app.tap('Block date');
      await expect(app.text(/^You still have 1 job booked on Sunday 28 March 2027/)).toBeVisible();
      expect((await cleaner.get('/blocked-dates')).body.items).toMatchObject([{ date: '2027-03-28' }]);
      await app.inspect('blocked-dates');
      await app.tap('Remove Sunday 28 March 2027');
      await expect(app.text('No blocked dates')).toBeVisible();
    });
  });
}
