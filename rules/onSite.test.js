import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { judgeTap } from './onSite.js';
import { DAY, HOUR, MINUTE } from './time.js';

const NINE = Date.UTC(2027, 2, 1, 9);
const OPENS = NINE - 30 * MINUTE;
const ACCEPTED = { status: 'accepted', startAt: NINE, utcOffsetMin: 0, startedAt: null, cancelledAt: null };
const STARTED = { ...ACCEPTED, status: 'in_progress', startedAt: NINE };
const CANCELLED = { ...ACCEPTED, status: 'cancelled', cancelledAt: NINE - 8 * MINUTE };

const start = (job, at) => judgeTap(job, { kind: 'start', at });
const complete = (job, at, more) => judgeTap(job, { kind: 'complete', at, startedAt: null, ...more });

test('Start opens exactly 30 minutes ahead and never closes', () => {
  assert.deepEqual(start(ACCEPTED, OPENS - 1).refusal, {
    code: 'too_early',
    message: 'Start opens at 8:30, and you tapped it at 8:29.',
  });
  for (const at of [OPENS, NINE + 400 * DAY]) {
    assert.deepEqual(start(ACCEPTED, at), { changes: { status: 'in_progress', startedAt: at } });
  }
});

test('a refusal gives times on the job’s wall clock, with the day when it differs', () => {
  const { message } = start({ ...ACCEPTED, utcOffsetMin: 660 }, NINE - DAY).refusal;
  assert.equal(message, 'Start opens at 19:30 on Mon 1 Mar, and you tapped it at 20:00.');
});

test('a job that was never accepted can be neither started nor completed', () => {
  for (const status of ['requested', 'declined', 'expired']) {
    const job = { ...ACCEPTED, status };
    for (const verdict of [start(job, NINE), complete(job, NINE), complete(job, NINE, { startedAt: NINE })]) {
      assert.equal(verdict.refusal.code, 'wrong_status');
    }
  }
});

test('of a Start and a cancellation the earlier wins, and a tie goes to the cancellation', () => {
  assert.equal(start(CANCELLED, NINE).refusal.message, 'Cancelled at 8:52, before you started at 9:00.');
  assert.equal(start(CANCELLED, CANCELLED.cancelledAt).refusal.code, 'cancelled');
  assert.equal(start(CANCELLED, CANCELLED.cancelledAt - 1).changes.status, 'in_progress');
  assert.equal(start(CANCELLED, OPENS - 1).refusal.code, 'too_early');
});

test('a Complete with no Start is judged by the start that it carries', () => {
  assert.equal(complete(ACCEPTED, NINE).refusal.code, 'not_started');
  assert.equal(complete(CANCELLED, NINE).refusal.code, 'cancelled');
  assert.equal(complete(ACCEPTED, NINE, { startedAt: OPENS - 1 }).refusal.code, 'too_early');
  assert.deepEqual(complete(CANCELLED, NINE, { startedAt: OPENS }).changes, {
    status: 'completed',
    startedAt: OPENS,
    completedAt: NINE,
  });
});

test('a recorded start stands, and a completion is never before it', () => {
  const { startedAt, completedAt } = complete(STARTED, NINE - HOUR, { startedAt: OPENS }).changes;
  assert.deepEqual([startedAt, completedAt], [NINE, NINE]);
});

test('a step already done changes nothing, except to give a note to a job that has none', () => {
  const done = { ...STARTED, status: 'completed' };
  assert.deepEqual([start(STARTED, 0), start(done, 0), complete(done, 0)], Array(3).fill({ changes: {} }));
  assert.deepEqual(complete(done, NINE, { note: 'B' }).changes, { completionNote: 'B' });
  assert.deepEqual(complete({ ...done, completionNote: 'A' }, NINE, { note: 'B' }).changes, {});
});

test('any run of taps keeps the times in order, and repeating an applied tap changes nothing', () => {
  const time = fc.integer({ min: NINE - HOUR, max: NINE + HOUR });
  const taps = fc.record({
    kind: fc.constantFrom('start', 'complete'),
    at: time,
    startedAt: fc.option(time),
    note: fc.option(fc.string()),
  });
  const holds = (first, run) => {
    let job = first;
    for (const tap of run) {
      const { changes } = judgeTap(job, tap);
      if (!changes) continue;
      job = { ...job, ...changes };
      assert.deepEqual(judgeTap(job, tap), { changes: {} });
      assert.ok(job.startedAt >= OPENS && job.startedAt < (job.cancelledAt ?? Infinity));
      assert.ok(job.status !== 'completed' || job.completedAt >= job.startedAt);
    }
  };
  fc.assert(fc.property(fc.constantFrom(ACCEPTED, CANCELLED), fc.array(taps), holds), { seed: 1 });
});
