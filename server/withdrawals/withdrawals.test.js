import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { DAY, MINUTE } from '#rules/time.js';
import { bodyOf, interrupt, itemsOf, openMarket, problemsOf, refusalOf } from '#testing/openMarket.js';
import { NINE_AM } from '#testing/testServer.js';
import { sweep } from '../sweep.js';

const openWithMoney = async (t, amount, { payoutReady = true } = {}) => {
  const market = await openMarket(t, { payoutReady });
  const { server, cleaner } = market;
  await server.control('ledger', { cleanerId: cleaner.cleanerId, amount });
  const withdraw = (cents, actionId) => cleaner.post('/withdrawals', { amount: cents, actionId });
  /** What is available, then the status of each withdrawal. */
  const standing = async () => [
    (await bodyOf(cleaner.get('/earnings'))).available,
    ...(await itemsOf(cleaner, '/withdrawals')).map(({ status }) => status),
  ];
  return { ...market, withdraw, standing };
};

const sum = (rows) => rows.reduce((total, { amount }) => total + amount, 0);
const timeOut = () => Promise.reject(new Error('Timed out'));

test('under the minimum is refused with its message, linked account or not', async (t) => {
  const { withdraw, standing } = await openWithMoney(t, 1500, { payoutReady: false });
  const tooLittle = [422, 'below_minimum', 'Too little to withdraw: minimum 10.00.'];
  for (const amount of [999, 0, -1000]) assert.deepEqual(await refusalOf(withdraw(amount)), tooLittle);
  assert.deepEqual(await refusalOf(withdraw(1000)), [
    409,
    'no_payout_account',
    'Connect a bank account first.',
  ]);
  assert.deepEqual(await problemsOf(withdraw(1000.5)), { amount: 'Give the amount in whole cents.' });
  assert.deepEqual(await standing(), [1500]);
});

test('pending money cannot be withdrawn until its two days are up', async (t) => {
  const { server, cleaner, withdraw } = await openWithMoney(t, 5000);
  const { payout } = await cleaner.addJob({ status: 'completed' });
  await server.setClock(NINE_AM + 2 * DAY - 1);
  for (const amount of [5001, 2 ** 40])
    assert.deepEqual(await refusalOf(withdraw(amount)), [422, 'over_balance', 'You have 50.00 available.']);
  await server.setClock(NINE_AM + 2 * DAY);
  await bodyOf(withdraw(5000 + payout));
});

test('a withdrawal debits at once and is then paid to the cleaner’s account', async (t) => {
  const { server, cleaner, withdraw, standing, sandbox } = await openWithMoney(t, 5000);
  await bodyOf(withdraw(5000));
  assert.deepEqual(await standing(), [0, 'requested']);
  await server.control('sweep');
  assert.deepEqual(await standing(), [0, 'paid']);
  const { payoutAccountId } = await bodyOf(cleaner.get('/profile'));
  assert.deepEqual(
    (await sandbox('payout')).map(({ subject, amount }) => [subject, amount]),
    [[payoutAccountId, 5000]],
  );
});

test('a failed payout returns the money once, however many sweeps see it', async (t) => {
  const { server, cleaner, withdraw, standing } = await openWithMoney(t, 5000);
  await server.control('payments', { payout: 'fail' });
  const { id } = await bodyOf(withdraw(2000));
  await Promise.all([1, 2, 3].map(() => server.control('sweep')));
  assert.deepEqual(await standing(), [5000, 'failed']);
  assert.equal((await itemsOf(cleaner, '/withdrawals'))[0].failureReason, 'The bank returned the payment.');
  const entries = (await itemsOf(cleaner, '/ledger')).filter(({ withdrawalId }) => withdrawalId === id);
  assert.deepEqual(entries.map(({ type, amount }) => `${type} ${amount}`).sort(), [
    'adjustment 2000',
    'withdrawal -2000',
  ]);
  await bodyOf(withdraw(5000));
});

test('race: of several withdrawals at once, one is made', async (t) => {
  const { withdraw, standing } = await openWithMoney(t, 5000);
  const replies = await Promise.all([1, 2, 3, 4].map(() => refusalOf(withdraw(2000))));
  const message = 'One withdrawal is already in progress. You can make another once it is paid.';
  assert.deepEqual(
    replies.filter(([status]) => status !== 200),
    Array(3).fill([409, 'withdrawal_in_progress', message]),
  );
  assert.deepEqual(await standing(), [3000, 'requested']);
});

test('race: the same withdrawal delivered twice is made once, even after it is paid', async (t) => {
  const { server, withdraw, standing } = await openWithMoney(t, 5000);
  const actionId = randomUUID();
  const [first, second] = await Promise.all([1, 2].map(() => bodyOf(withdraw(2000, actionId))));
  assert.deepEqual(second, first);
  await server.control('sweep');
  assert.equal((await bodyOf(withdraw(2000, actionId.toUpperCase()))).id, first.id);
  assert.equal((await withdraw(3000, actionId)).body.code, 'action_reused');
  assert.deepEqual(await standing(), [3000, 'paid']);
});

test('race: a payout that succeeds but times out stays processing, and is paid once', async (t) => {
  const { server, withdraw, standing, sandbox } = await openWithMoney(t, 5000);
  interrupt(t, server, 'payout', timeOut);
  await bodyOf(withdraw(2000));
  await sweep(server.context);
  assert.deepEqual(await standing(), [3000, 'processing']);
  assert.equal((await withdraw(1000)).body.code, 'withdrawal_in_progress');
  // A new key would now be refused, and the money wrongly returned.
  await server.control('payments', { payout: 'fail' });
  await server.setClock(NINE_AM + MINUTE);
  await Promise.all([sweep(server.context), sweep(server.context)]);
  assert.deepEqual([await standing(), sum(await sandbox('payout'))], [[3000, 'paid'], 2000]);
});

test('available is never negative, and money in equals money held plus money paid out', async (t) => {
  const { server, sandbox } = await openMarket(t);
  const sweepWith = (payout) => server.control('payments', { payout }).then(() => server.control('sweep'));
  const MOVES = {
    earn: (cleaner, n) => cleaner.addJob({ status: 'completed', bedrooms: n % 5 }),
    wait: (cleaner, n) => server.setClock(server.context.now() + (n % 4) * DAY),
    withdraw: (cleaner, amount) => Promise.all([1, 2].map(() => cleaner.post('/withdrawals', { amount }))),
    pay: () => sweepWith('ok'),
    bounce: () => sweepWith('fail'),
    loseAnswer: async () => {
      interrupt(t, server, 'payout', timeOut);
      await server.control('sweep');
      t.mock.reset();
    },
  };
  const move = fc.tuple(
    fc.constantFrom('withdraw', ...Object.keys(MOVES)),
    fc.integer({ min: 0, max: 15_000 }),
  );
  const outcomes = new Set();

  const booksBalance = async (moves) => {
    const cleaner = await server.addCleaner({ payoutReady: true });
    const { payoutAccountId } = await bodyOf(cleaner.get('/profile'));
    let earned = 0;
    for (const [name, n] of [...moves, ['pay']]) {
      earned += (await MOVES[name](cleaner, n))?.payout ?? 0;
      const { available, pending } = await bodyOf(cleaner.get('/earnings'));
      const withdrawals = await itemsOf(cleaner, '/withdrawals');
      for (const { status } of withdrawals) outcomes.add(status);
      assert.ok(available >= 0 && pending >= 0);
      assert.equal(
        available + pending + sum(withdrawals.filter(({ status }) => status !== 'failed')),
        earned,
      );
    }
    const sent = (await sandbox('payout')).filter(
      ({ subject, status }) => subject === payoutAccountId && status === 'paid',
    );
    assert.equal(sum(await itemsOf(cleaner, '/ledger')) + sum(sent), earned);
  };
  await fc.assert(fc.asyncProperty(fc.array(move, { minLength: 20, maxLength: 20 }), booksBalance), {
    seed: 2027,
    numRuns: 15,
  });
  assert.deepEqual([...outcomes].sort(), ['failed', 'paid', 'processing', 'requested']);
});
