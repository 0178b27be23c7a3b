import assert from 'node:assert/strict';
import { HOUR, MINUTE, SECOND } from '#rules/time.js';
import { addSampleJob } from '#server/samples/sampleJob.js';
import { createHandset } from '../fakeHandset.js';
import { createTestPhone } from '../testPhone.js';
import { NINE_AM, openTestServer } from '../testServer.js';
import { createTimeline } from '../timeline.js';
import { checkOutcome } from './checks.js';
import { createDice } from './dice.js';
import { playMove, relaunch } from './moves.js';
import { createWitness } from './witness.js';

const MOVES_PER_RUN = 30;
const PAUSES = [0, 3, 20, 100, 400, SECOND, 3 * SECOND];
// Building a server costs more than a run, so runs share one, each with a cleaner of its own.
const RUNS_PER_SERVER = 200;

const buildWorld = async ({ server, timeline, seed, count }) => {
  const dice = createDice(seed);
  const cleaner = await server.control('cleaners', { email: `seed-${seed}@example.com` });
  const jobs = [];
  for (let left = dice.between(2, 5); left > 0; left -= 1) {
    const startAt = NINE_AM + dice.pick([-60, 0, 20, 29, 45, 120]) * MINUTE;
    const job = { id: `job-${seed}-${left}`, cleanerId: cleaner.cleanerId, status: 'accepted', startAt };
    jobs.push(await addSampleJob(server.context, job));
  }
  const phones = Array.from({ length: dice.between(1, 2) }, () => {
    const witness = createWitness();
    const handset = createHandset({ timeline, random: dice.random, newId: dice.uuid });
    const phone = createTestPhone({ timeline, app: server.app, watch: witness.watch, handset });
    handset.delayOf = () => (dice.chance(0.05) ? dice.between(50, 800) : dice.between(1, 15));
    return Object.assign(phone, { witness });
  });
  return { server, timeline, dice, cleaner, jobs, phones, count };
};

/** Ends every trouble, and leaves the phones to drain with no tap or network event to help them. */
const calmDown = async (world) => {
  const { server, timeline, phones } = world;
  await server.control('payments', { authorize: 'ok', capture: 'ok' });
  for (const phone of phones) {
    phone.regainSignal();
    phone.handset.capacity = Infinity;
  }
  const isDrained = (phone) => phone.isAlive() && phone.workday()?.hasWaiting() === false;
  const isDown = (phone) => !phone.isAlive() || phone.state().phase === 'signedOut';
  const deadline = timeline.now() + 10 * MINUTE;
  // Long enough for the slowest request still on its way to arrive.
  await timeline.advance(30 * SECOND);
  while (!phones.every(isDrained)) {
    assert.ok(timeline.now() < deadline, 'a queue never drained');
    for (const phone of phones.filter(isDown)) await relaunch(world, phone);
    await timeline.advance(10 * SECOND);
  }
  // The first sweep may only hear the provider repeat an old answer.
  for (let sweeps = 0; sweeps < 2; sweeps += 1) await server.control('sweep');
  // What is checked is what a restart finds in storage.
  for (const phone of phones) await relaunch(world, phone);
  await timeline.advance(MINUTE);
};

const play = async (world, trace) => {
  const { timeline, dice, phones } = world;
  for (const phone of phones) await relaunch(world, phone);
  await timeline.advance(SECOND);
  for (let moves = 0; moves < MOVES_PER_RUN; moves += 1) {
    const index = dice.between(0, phones.length - 1);
    const move = await playMove(world, phones[index]);
    trace.push(`${((timeline.now() - NINE_AM) / HOUR).toFixed(6)} h, phone ${index + 1}: ${move}`);
    await timeline.advance(dice.pick(PAUSES));
  }
  await calmDown(world);
  trace.push(`requests: ${phones.map(({ link }) => link.requests.length)}`);
  await checkOutcome(world);
};

/**
 * Runs each seed, stopping at the first that fails. Gives `{ runs, tally, trace, failure? }`: `tally` counts
 * what the runs met, and `trace` lists the moves of the last one.
 */
export const runSeeds = async (seeds) => {
  const result = { runs: 0, tally: {}, trace: [] };
  const count = (name, amount = 1) => (result.tally[name] = (result.tally[name] ?? 0) + amount);
  let timeline;
  let server;
  let close;
  const options = { databaseUrl: 'sqlite::memory:', baseNow: () => timeline.now() };

  for (const seed of seeds) {
    timeline = createTimeline(NINE_AM);
    if (result.runs % RUNS_PER_SERVER === 0) {
      await close?.();
      server = await openTestServer({ after: (closer) => (close = closer) }, options);
    }
    result.runs += 1;
    result.trace = [];
    try {
      await play(await buildWorld({ server, timeline, seed, count }), result.trace);
    } catch (error) {
      result.failure = {
        seed,
        message: error instanceof assert.AssertionError ? error.message : error.stack,
      };
      break;
    }
  }
  await close?.();
  return result;
};

export const seedsUpTo = (last) => Array.from({ length: last }, (unused, index) => index + 1);
