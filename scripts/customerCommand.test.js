import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { startDemo } from '#server/demo/startDemo.js';
import { NINE_AM } from '#testing/testServer.js';
import { runCustomerCommand } from './customerCommand.js';

const openDemo = async (t) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'customer-test-'));
  const printed = [];
  const demo = await startDemo({ dataDir, port: 0, now: () => NINE_AM, print: (line) => printed.push(line) });
  t.after(() => demo.close().then(() => rmSync(dataDir, { recursive: true })));

  const callerWith = (token) => async (route, body) => {
    const [method, path] = route.split(' ');
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const reply = await fetch(demo.address + path, { method, headers, body: JSON.stringify(body) });
    assert.equal(reply.status, 200, route);
    return reply.json();
  };
  const signIn = async (email) => {
    await callerWith('')('POST /auth/request-code', { email });
    const { accessToken } = await callerWith('')('POST /auth/verify', {
      email,
      code: printed.at(-1).slice(-6),
    });
    return callerWith(accessToken);
  };
  return { demo, signIn, play: (...args) => runCustomerCommand(args, dataDir) };
};

const jobIn = (said) => said.match(/job ([\w-]+)/)[1];

test('with no options it requests, cancels and reviews for the demo cleaner', async (t) => {
  const { signIn, play } = await openDemo(t);
  const cleaner = await signIn('demo@example.com');
  const ids = [jobIn(await play('request')), jobIn(await play('request'))];
  for (const id of ids) await cleaner(`POST /jobs/${id}/accept`);
  assert.equal(jobIn(await play('cancel', '--job', ids[1])), ids[1]);
  assert.equal(jobIn(await play('cancel')), ids[0]);
  assert.equal((await cleaner('GET /jobs?status=cancelled')).items.length, 2);

  const [latest, earlier] = (await cleaner('GET /jobs?status=completed')).items;
  assert.equal(jobIn(await play('review')), latest.id);
  await play('review', '--rating', '3', '--text', 'Très “bien” 🧽');
  assert.deepEqual((await cleaner(`GET /jobs/${earlier.id}`)).review, { rating: 3, text: 'Très “bien” 🧽' });
  await assert.rejects(play('review', '--job', latest.id), /already has a review/);
  await assert.rejects(play('cancel', '--job', 'unknown'), /could not find that job/);
});

test('a cleaner who has just signed up far away, with odd hours, gets requests that fit', async (t) => {
  const { signIn, play } = await openDemo(t);
  const playFor = (step) => play(step, '--email', ' New@Example.com');
  await assert.rejects(playFor('request'), /No cleaner has signed in as new@example.com/);
  const cleaner = await signIn('new@example.com');
  await assert.rejects(playFor('request'), /has not finished setting up/);

  const { id } = await cleaner('POST /packages', { name: 'Slow', baseFee: 9000, minutesPerRoom: 51 });
  await cleaner('POST /areas', { label: 'Venice CA 90291', lat: 33.99, lng: -118.46, radiusKm: 1 });
  await cleaner('PUT /availability', { items: [{ weekday: 0, startMin: 307, endMin: 357 }] });
  await cleaner('POST /blocked-dates', { date: '2027-03-07' });
  await cleaner('PATCH /profile', { displayName: 'Sam', timeZone: 'America/Los_Angeles', status: 'active' });
  await assert.rejects(playFor('request'), /Not even one room fits/);
  await cleaner(`PATCH /packages/${id}`, { minutesPerRoom: 50 });
  // The clocks change early on the 14th.
  assert.match(await playFor('request'), /pays \$76\.50: \w+ in Venice, Sun 14 Mar at 5:07/);
  assert.match(await playFor('request'), /Sun 21 Mar at 5:07/);
  assert.equal((await cleaner('GET /jobs?status=requested')).items.length, 2);

  await assert.rejects(playFor('cancel'), /no accepted job to cancel/);
  await assert.rejects(playFor('review'), /no completed job without a review/);
  await cleaner('PATCH /profile', { status: 'paused' });
  await assert.rejects(playFor('request'), /not taking requests/);
});

test('a demo that was never started, or has stopped, is named as the cause', async (t) => {
  const { demo, play } = await openDemo(t);
  await demo.close();
  await assert.rejects(play('request'), /not running.*npm start/);
  await assert.rejects(runCustomerCommand(['request'], import.meta.dirname), /not running.*npm start/);
});

test('help needs no demo, and follows each mistake in the arguments', async () => {
  const play = (...args) => runCustomerCommand(args, import.meta.dirname);
  const help = await play('--help');
  assert.match(help, /request[^]*cancel[^]*review[^]*--email/);
  for (const [args, problem] of [
    [[], 'Say request, cancel or review.'],
    [['book'], 'Say request, cancel or review.'],
    [['request', '--mail', 'a@example.com'], "Unknown option '--mail'."],
    [['request', 'a@example.com'], '"a@example.com" needs an option before it. Options go after the "--".'],
    [['request', '--job', 'x'], '--job does not go with request.'],
    [['review', '--rating', '4.5'], '--rating is a whole number from 1 to 5, not "4.5".'],
  ]) {
    await assert.rejects(play(...args), { message: `${problem}\n\n${help}` });
  }
});
