import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { openSite, runCommand } from '#testing/production.js';
import { paymentContract } from '../providers/paymentContract.js';
import { createSandboxPayments } from '../providers/sandboxPayments.js';

/** Checks a module that is the sandbox, called `real`, with `changes` written over it. */
const checkModule = async (t, changes) => {
  const PAYMENTS = join((await openSite(t, 'sqlite')).folder, 'payments.mjs');
  writeFileSync(
    PAYMENTS,
    `import { openDatabase } from '${import.meta.resolve('../db/openDatabase.js')}';
    import { createSandboxPayments } from '${import.meta.resolve('../providers/sandboxPayments.js')}';
    const real = createSandboxPayments({ db: await openDatabase('sqlite::memory:') });
    setInterval(() => 'an open connection', 1000);
    export default () => ({ ...real, ${changes} });`,
  );
  return runCommand(['check-payments'], { PAYMENTS });
};

test('the sandbox keeps the payment contract', async (t) => {
  const sandbox = createSandboxPayments({ db: await (await openSite(t)).openDb() });
  for (const [sentence, check] of Object.entries(paymentContract(sandbox, 'AUD')))
    await t.test(sentence, check);
});

test('a sound module passes, and the command ends though the module holds the process open', async (t) => {
  const { exitCode, stdout } = await checkModule(t, '');
  assert.equal(exitCode, 0);
  assert.match(stdout, /^(passed {2}.+\n)+$/);
});

test('a module that ignores its keys fails, by name', async (t) => {
  const forgetful = (method) =>
    `${method}: (request) => real.${method}({ ...request, key: String(Math.random()) })`;
  const { exitCode, stdout } = await checkModule(t, ['capture', 'payout'].map(forgetful).join());
  assert.equal(exitCode, 1);
  assert.match(stdout, /FAILED {2}a capture repeated with its key/);
  assert.match(stdout, /FAILED {2}a payout is one payout for each key\n +The same key made a second payout/);
});

test('a module that is live or incomplete is not called', async (t) => {
  for (const [changes, problem] of [
    ['testMode: false', /must have testMode: true/],
    ['payout: null, release: null', /lacks release, payout/],
    ['testData: {}', /testData lacks customerId/],
  ]) {
    const { exitCode, stdout, stderr } = await checkModule(t, changes);
    assert.deepEqual([exitCode, stdout], [1, '']);
    assert.match(stderr, problem);
  }
});
