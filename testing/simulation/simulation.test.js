import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSeeds, seedsUpTo } from './runSeeds.js';

test('300 random working days lose no tap, keep each job’s order and pay each job once', async () => {
  const { failure, tally } = await runSeeds(seedsUpTo(300));
  assert.equal(failure, undefined, `${failure?.message}\nnpm run simulate -- --seed ${failure?.seed}`);
  for (const met of ['kills', 'replays', 'refusals', 'completed jobs', 'starts that beat a cancellation']) {
    assert.ok(tally[met] >= 10, `the runs met too few ${met}: ${tally[met]}`);
  }
});

test('a seed plays out the same way alone as after other seeds', async () => {
  const alone = await runSeeds([7]);
  const afterOthers = await runSeeds([5, 6, 7]);
  assert.ok(alone.trace.length > 30);
  assert.deepEqual(afterOthers.trace, alone.trace);
});
