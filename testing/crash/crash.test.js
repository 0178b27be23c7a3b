import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENGINE } from '../testDatabase.js';
import { crashRun } from './crashRun.js';

test('killing the server loses no acknowledged work and pays nothing twice', async (t) => {
  const { kills, taps, captures, payouts } = await crashRun(t, { engine: ENGINE, kills: 4, phones: 3 });
  assert.deepEqual({ kills, taps, captures }, { kills: 4, taps: 48, captures: 24 });
  assert.ok(payouts > 0);
});
