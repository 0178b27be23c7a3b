import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, timeText } from '#rules/time.js';
import { bodyOf, itemsOf, openMarket, problemsOf, refusalOf, TUESDAY_NINE } from '#testing/openMarket.js';

const hours = (...ranges) => ({
  items: ranges.map(([weekday, from, to]) => ({ weekday, startMin: from * 60, endMin: to * 60 })),
});

test('hours are replaced whole and come back in order, and ranges may touch', async (t) => {
  const { cleaner } = await openMarket(t);
  await bodyOf(cleaner.put('/availability', hours([6, 0, 24], [1, 12, 17], [1, 9, 12])));
  const items = (await itemsOf(cleaner, '/availability')).map(({ id, cleanerId, ...range }) => range);
  assert.deepEqual({ items }, hours([1, 9, 12], [1, 12, 17], [6, 0, 24]));
});

test('a backward, overlapping or third range is named, and the hours stay as they were', async (t) => {
  const { cleaner } = await openMarket(t);
  const problems = (...ranges) => problemsOf(cleaner.put('/availability', hours(...ranges)));
  assert.deepEqual(await problems([1, 9, 9]), { 'items.0': 'The start must be before the end.' });
  assert.deepEqual(await problems([1, 9, 13], [2, 9, 13], [1, 12, 17]), {
    'items.2': 'Ranges on the same day may not overlap.',
  });
  assert.deepEqual(await problems([1, 1, 2], [1, 3, 4], [1, 5, 6]), {
    'items.2': 'A day has at most 2 time ranges.',
  });
  assert.deepEqual(Object.keys(await problems([7, 9, 25])), ['items.0.weekday', 'items.0.endMin']);
  assert.equal((await itemsOf(cleaner, '/availability')).length, 7);
});

test('the whole slot must fit one range of its own weekday', async (t) => {
  const { cleaner, ask, request } = await openMarket(t);
  await bodyOf(cleaner.put('/availability', hours([2, 9, 12], [2, 13, 24], [4, 0, 24])));
  for (const after of [0, HOUR, 4 * HOUR, 13 * HOUR]) await request({ startAt: TUESDAY_NINE + after });
  const outside = [422, 'outside_hours', 'That slot is outside this cleaner’s hours.'];
  for (const after of [-MINUTE, HOUR + MINUTE, 2.5 * HOUR, 13 * HOUR + MINUTE, 24 * HOUR])
    assert.deepEqual(await refusalOf(ask({ startAt: TUESDAY_NINE + after })), outside);
});

for (const [timeZone, offset] of [
  ['America/Los_Angeles', '-07:00'],
  ['Pacific/Auckland', '+13:00'],
]) {
  test(`the 28th blocked from ${timeZone} is the 28th there, from midnight to midnight`, async (t) => {
    const { cleaner, ask, request } = await openMarket(t, { timeZone });
    const at = (time) => ({ startAt: Date.parse(`2027-03-${time}${offset}`) });
    await bodyOf(cleaner.post('/blocked-dates', { date: '2027-03-28' }));
    assert.equal((await itemsOf(cleaner, '/blocked-dates'))[0].date, '2027-03-28');
    const blocked = [422, 'date_blocked', 'This cleaner is not working on that date.'];
    for (const time of ['28T00:00', '28T22:00']) assert.deepEqual(await refusalOf(ask(at(time))), blocked);
    for (const time of ['27T22:00', '29T00:00']) await request(at(time));
  });
}

for (const [timeZone, nine] of [
  ['America/Los_Angeles', '2027-03-14T09:00-07:00'],
  ['America/Los_Angeles', '2027-11-07T09:00-08:00'],
  ['Australia/Sydney', '2027-04-04T09:00+10:00'],
  ['Australia/Lord_Howe', '2027-10-03T09:00+11:00'],
]) {
  test(`9:00 is 9:00 in ${timeZone} on ${nine.slice(0, 10)}, when the clocks change`, async (t) => {
    const { cleaner, ask, request } = await openMarket(t, { timeZone });
    const startAt = Date.parse(nine);
    await bodyOf(cleaner.put('/availability', hours([0, 9, 11])));
    assert.equal(timeText(startAt, (await request({ startAt })).utcOffsetMin), '9:00');
    for (const shift of [-HOUR, -MINUTE, MINUTE, HOUR])
      assert.equal((await ask({ startAt: startAt + shift })).body.code, 'outside_hours');
  });
}

test('a date is blocked once, and must be a real date with no time', async (t) => {
  const { cleaner } = await openMarket(t);
  const block = (date) => cleaner.post('/blocked-dates', { date });
  const [first, again] = await Promise.all([bodyOf(block('2027-03-28')), bodyOf(block('2027-03-28'))]);
  assert.deepEqual(again, first);
  const other = await bodyOf(block('2027-03-29'));
  const moving = cleaner.patch(`/blocked-dates/${other.id}`, { date: first.date });
  assert.deepEqual(await refusalOf(moving), [409, 'duplicate', 'You already have that blocked date.']);
  for (const date of ['2027-02-29', '28/03/2027', '2027-03-28T00:00:00Z'])
    assert.deepEqual(await problemsOf(block(date)), { date: 'Give a date as YYYY-MM-DD.' });
});

test('blocking a date counts its jobs, and neither that nor new hours disturbs them', async (t) => {
  const { cleaner, book, reread } = await openMarket(t, { timeZone: 'Pacific/Auckland' });
  const job = await book({ startAt: Date.parse('2027-03-28T08:00+13:00') });
  const jobCount = async (date) => (await bodyOf(cleaner.post('/blocked-dates', { date }))).jobCount;
  assert.deepEqual([await jobCount('2027-03-27'), await jobCount('2027-03-28')], [0, 1]);
  await bodyOf(cleaner.put('/availability', hours([1, 9, 10])));
  assert.deepEqual(await reread(job), job);
});
