import assert from 'node:assert/strict';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { stockCleaner } from '#testing/crash/stockCleaner.js';
import { openSite, runCommand } from '#testing/production.js';
import { createSandboxPayments } from '../providers/sandboxPayments.js';
import { readSettings } from './settings.js';

const namedIn = (text) => [...text.matchAll(/^ {2}- ([A-Z_]+)/gm)].map(([, name]) => name).sort();

const writeRealProvider = ({ folder }) => {
  const file = join(folder, 'real.mjs');
  writeFileSync(
    file,
    'const f = async () => ({});\n' +
      'export default () => ({ authorize: f, capture: f, release: f, payout: f, startOnboarding: f, accountStatus: f });',
  );
  return file;
};

test('serve with no settings names each that is missing, and falls back to nothing', async () => {
  const { exitCode, stdout, stderr } = await runCommand(['serve']);
  assert.deepEqual([exitCode, stdout], [1, '']);
  assert.deepEqual(namedIn(stderr), [
    'DATABASE_URL',
    'MAIL_FROM',
    'PAYMENTS',
    'PLACES_FILE',
    'PUBLIC_URL',
    'SMTP_URL',
  ]);
});

test('wrong settings and unusable files are named together, with no secret and no database made', async (t) => {
  const site = await openSite(t, 'sqlite');
  const wrong = {
    CURRENCY: 'JPY',
    CUSTOMER_KEY: 'hunter2',
    PAYMENTS: join(site.folder, 'absent.js'),
    PLACES_FILE: join(site.folder, 'absent.csv'),
    PORT: 'eighty',
    PUBLIC_URL: 'jobs.example.com',
    SMTP_URL: 'smtp://mailer:25/hunter2@mail.example.com',
    TRUST_PROXY: 'true',
  };
  const { exitCode, stderr } = await runCommand(['serve'], { ...site.env, ...wrong });
  assert.equal(exitCode, 1);
  assert.deepEqual(namedIn(stderr), Object.keys(wrong));
  assert.doesNotMatch(stderr, /hunter2/);
  assert.equal(existsSync(site.file), false);
});

test('settings are read as people type them', () => {
  const typed = {
    CURRENCY: ' nzd ',
    RELAY_NUMBER: '+61 2 5550-0142',
    PUBLIC_URL: 'https://jobs.example.com/',
    TRUST_PROXY: '10.0.0.0/8, ::1',
    PORT: '',
  };
  assert.deepEqual(readSettings(typed, Object.keys(typed)).values, {
    CURRENCY: 'NZD',
    RELAY_NUMBER: '+61255500142',
    PUBLIC_URL: 'https://jobs.example.com',
    TRUST_PROXY: ['10.0.0.0/8', '::1'],
    PORT: 4000,
  });
});

test('a currency without two decimals, or a database that would vanish, is refused', () => {
  for (const env of [{ CURRENCY: 'KWD' }, { CURRENCY: 'ABC' }, { DATABASE_URL: 'sqlite::memory:' }])
    assert.throws(readSettings(env, Object.keys(env)).requireSound, /is not valid/);
});

test('an unknown command, or a backup with no file, gets the usage', async () => {
  for (const args of [[], ['run'], ['backup'], ['serve', 'now']]) {
    const { exitCode, stderr } = await runCommand(args);
    assert.equal(exitCode, 1);
    assert.match(stderr, /^Usage: cleaner-jobs/);
  }
});

test('the production server has no test controls, and searches the operator’s places', async (t) => {
  const site = await openSite(t);
  const PLACES_FILE = join(site.folder, 'places.csv');
  writeFileSync(PLACES_FILE, 'suburb,state,postcode,lat,lng\nPonsonby,AUK,1011,-36.85,174.74\n');
  const server = await site.serve({ PLACES_FILE });
  assert.equal((await server.call('POST', '/__control/sweep')).status, 404);
  const { call } = await site.signIn(server, 'kim@example.com');
  const { items } = (await call('GET', '/geo/search?q=pon')).body;
  assert.deepEqual(
    items.map(({ label }) => label),
    ['Ponsonby AUK 1011'],
  );
});

test('the currency may change only until the database holds money', async (t) => {
  const site = await openSite(t);
  await site.serve({ CURRENCY: 'AUD' });
  const { call } = await site.signIn(await site.serve({ CURRENCY: 'NZD' }), 'kim@example.com');
  assert.equal((await call('POST', '/extras', { name: 'Oven', price: 2500 })).status, 200);
  await assert.rejects(site.serve({ CURRENCY: 'AUD' }), /holds money in NZD, so CURRENCY cannot become AUD/);
  await site.serve({ CURRENCY: 'NZD' });
});

test('money made in the sandbox is never served with a real provider, or in another currency', async (t) => {
  const site = await openSite(t);
  const db = await site.openDb();
  await stockCleaner({ db, payments: createSandboxPayments({ db }) }, 1);
  await assert.rejects(site.serve({ CURRENCY: 'EUR' }), /holds money in AUD/);
  await assert.rejects(site.serve({ PAYMENTS: writeRealProvider(site) }), /holds test money/);
});

test('real money is never served with the sandbox', async (t) => {
  const site = await openSite(t);
  await site.serve({ PAYMENTS: writeRealProvider(site) });
  await stockCleaner({ db: await site.openDb() }, 0);
  await assert.rejects(site.serve(), /holds real money/);
});
