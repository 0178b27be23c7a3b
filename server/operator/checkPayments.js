import { MINUTE } from '#rules/time.js';
import { within } from '../chores.js';
import { openDatabase } from '../db/openDatabase.js';
import { paymentContract } from '../providers/paymentContract.js';
import { createSandboxPayments } from '../providers/sandboxPayments.js';
import { loadPayments, SANDBOX } from './loadPayments.js';
import { readSettings } from './settings.js';

const TEST_DATA = ['customerId', 'decliningCustomerId', 'readyAccountId'];

const loadForTesting = async (path, env) => {
  if (path === SANDBOX) return createSandboxPayments({ db: await openDatabase('sqlite::memory:') });
  const provider = await loadPayments(path, env);
  if (provider.testMode !== true)
    throw new Error('These tests charge and pay out, so the provider must have testMode: true.');
  const missing = TEST_DATA.filter((name) => !provider.testData?.[name]);
  if (missing.length > 0) throw new Error(`The provider’s testData lacks ${missing.join(', ')}.`);
  return provider;
};

/** Runs the payment contract against PAYMENTS, printing each result. Throws if any check fails. */
export const checkPayments = async (env, print) => {
  const { values, use, requireSound } = readSettings(env, ['PAYMENTS', 'CURRENCY']);
  const provider = await use('PAYMENTS', (path) => loadForTesting(path, env));
  requireSound();

  const checks = Object.entries(paymentContract(provider, values.CURRENCY));
  let failures = 0;
  for (const [sentence, check] of checks) {
    const checking = check().catch((error) => error?.message || 'The provider threw.');
    const problem = await within(MINUTE, checking, 'The provider did not answer.');
    if (problem) failures += 1;
    print(problem ? `FAILED  ${sentence}\n        ${problem}` : `passed  ${sentence}`);
  }
  if (failures > 0) throw new Error(`${failures} of ${checks.length} checks failed.`);
};
