import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { amountText, moneyText, readAmount } from './money.js';

test('an amount is read as it was meant', () => {
  const typings = [
    [1250, ['12,50', '12.50', '12.5', '12,5', '$12.50', 'A$ 12.50', '12,50 €', '12.50 AUD', 'AUD $12.50']],
    [1999, ['19.99']],
    [1200, [' 12 ', '12.', '012', '12\n']],
    [50, ['.5', '0,50']],
    [0, ['0']],
    [100_000, ['1,000.00', '1.000,00', '1 000', '1\u202f000,00', '1000']],
  ];
  for (const [cents, forms] of typings)
    for (const typed of forms) assert.deepEqual(readAmount(typed), { cents }, typed);
});

test('an amount that could mean two things says which two', () => {
  for (const typed of ['1,234', '1.234'])
    assert.deepEqual(readAmount(typed), {
      problem: `“${typed}” could mean 1234 or 1.23. Type the one you mean.`,
    });
});

test('anything else gets a message and never a number', () => {
  for (const typed of ['-5', '$-5', '−$5.00'])
    assert.deepEqual(readAmount(typed), { problem: 'An amount cannot be negative.' });
  const problem = 'Enter an amount in digits, with at most two decimals.';
  for (const typed of ['', '$', '.', 'ten', '1e3', '0x10', '12 50', '1.2.3', '0.125', '1,23.45', '5k', '50c'])
    assert.deepEqual(readAmount(typed), { problem }, typed);
});

test('money is shown with its symbol, thousands and sign', () => {
  const shown = [moneyText(5, 'AUD'), moneyText(-123_456_789, 'GBP'), moneyText(100_000, 'CHF')];
  assert.deepEqual(shown, ['$0.05', '−£1,234,567.89', 'CHF 1,000.00']);
});

test('every amount that the app shows reads back as itself', () => {
  const readsBack = (cents, currency) => {
    for (const shown of [amountText(cents), moneyText(cents, currency)])
      assert.deepEqual(readAmount(shown), { cents });
  };
  fc.assert(fc.property(fc.nat(), fc.constantFrom('AUD', 'EUR', 'CHF'), readsBack), {
    seed: 2027,
    numRuns: 1000,
  });
});
