import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { calendarDate, DAY, dayText, minutesText, momentText, timeText, toIso, toMs } from './time.js';

const LATE_ON_NEW_YEARS_EVE = Date.UTC(2027, 11, 31, 23, 5);

test('times travel to ISO and back, and a missing time stays missing', () => {
  assert.equal(toIso(0), '1970-01-01T00:00:00.000Z');
  assert.equal(toMs('2027-01-06T20:00:00+11:00'), Date.UTC(2027, 0, 6, 9));
  assert.deepEqual([toIso(null), toMs(null), toMs(undefined)], [null, null, null]);
});

test('minutes of the day read as a 24-hour time', () => {
  assert.deepEqual([0, 5, 510, 1440].map(minutesText), ['0:00', '0:05', '8:30', '24:00']);
});

test('an offset can carry a moment into another day and year', () => {
  const read = (offset) => [timeText, dayText, calendarDate].map((as) => as(LATE_ON_NEW_YEARS_EVE, offset));
  assert.deepEqual(read(345), ['4:50', 'Sat 1 Jan', '2028-01-01']);
  assert.deepEqual(read(-210), ['19:35', 'Fri 31 Dec', '2027-12-31']);
});

test('a moment names its day only when that differs on the wall clock', () => {
  const nextMorning = Date.UTC(2028, 0, 1, 1);
  assert.equal(momentText(LATE_ON_NEW_YEARS_EVE, nextMorning, 0), '23:05 on Fri 31 Dec');
  assert.equal(momentText(LATE_ON_NEW_YEARS_EVE, nextMorning, 660), '10:05');
});

test('wall-clock dates and times agree with Intl', () => {
  const zones = { 'Asia/Kolkata': 330, 'Pacific/Honolulu': -600, 'Pacific/Kiritimati': 840 };
  const moments = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2020, 0) + 20_000 * DAY });
  const agrees = (ms, [timeZone, offset]) => {
    const [date, time] = new Date(ms).toLocaleString('sv-SE', { timeZone }).split(' ');
    assert.deepEqual(
      [calendarDate(ms, offset), timeText(ms, offset).padStart(5, '0')],
      [date, time.slice(0, 5)],
    );
  };
  fc.assert(fc.property(moments, fc.constantFrom(...Object.entries(zones)), agrees), { seed: 1 });
});
