import assert from 'node:assert/strict';
import { OPENING_BALANCE } from './stockCleaner.js';

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

const assertSameRows = (actual, expected, message) => {
  const sorted = (rows) => rows.map((row) => row.join(' ')).sort();
  assert.deepEqual(sorted(actual), sorted(expected), message);
};

const checkWorker = async (db, { captures, payouts }, worker) => {
  const { cleanerId, jobs, taps, withdrawals } = worker;
  const own = (table) => db.selectFrom(table).selectAll().where('cleanerId', '=', cleanerId).execute();

  assertSameRows(
    (await own('jobActions')).map(({ actionId, outcome }) => [actionId, outcome]),
    taps.map((actionId) => [actionId, 'applied']),
    'Every tap is applied once.',
  );
  assertSameRows(
    (await own('jobs')).map((job) => [job.id, job.status, job.paymentStatus, job.completionNote]),
    jobs.map(({ id }) => [id, 'completed', 'captured', `Finished ${id}`]),
    'Every job is completed, with its note.',
  );
  const jobIds = new Set(jobs.map(({ id }) => id));
  assertSameRows(
    captures.filter(({ jobId }) => jobIds.has(jobId)).map(({ jobId, amount }) => [jobId, amount]),
    jobs.map(({ id, total }) => [id, total]),
    'Every customer is charged once.',
  );

  const stored = await own('withdrawals');
  const identity = ({ id, actionId, amount }) => [id, actionId, amount];
  assertSameRows(stored.map(identity), withdrawals.map(identity), 'The withdrawals are those acknowledged.');
  assertSameRows(
    payouts
      .filter(({ subject }) => subject === cleanerId)
      .map(({ key, status, amount }) => [key, status, amount]),
    stored.map(({ providerRef, status, amount }) => [providerRef, status, amount]),
    'Every withdrawal is one payout, with the bank’s outcome.',
  );

  const ledger = await own('ledger');
  const returned = stored.filter(({ status }) => status === 'failed');
  assertSameRows(
    ledger.map(({ type, jobId, withdrawalId, amount }) => [type, jobId ?? withdrawalId, amount]),
    [
      ['adjustment', null, OPENING_BALANCE],
      ...jobs.map(({ id, payout }) => ['earning', id, payout]),
      ...stored.map(({ id, amount }) => ['withdrawal', id, -amount]),
      ...returned.map(({ id, amount }) => ['adjustment', id, amount]),
    ],
    'The ledger has one entry for each movement of money.',
  );
  const cleaner = await db.selectFrom('cleaners').selectAll().where('id', '=', cleanerId).executeTakeFirst();
  assert.equal(
    cleaner.ledgerTotal,
    sum(ledger.map(({ amount }) => amount)),
    'The balance is the ledger’s sum.',
  );
};

/** Holds the database against what the phones were told and what the bank did. Gives the run's counts. */
export const checkBooks = async (db, bank, workers) => {
  const [captures, payouts] = [await bank.payments.listCaptures(), await bank.records('payout')];
  for (const worker of workers) await checkWorker(db, { captures, payouts }, worker);
  const timesAsked = (wanted) => bank.asked.filter(({ method }) => method === wanted).length;
  return {
    taps: sum(workers.map(({ taps }) => taps.length)),
    captures: captures.length,
    capturesAskedAgain: timesAsked('capture') - captures.length,
    payouts: payouts.length,
    payoutsReturned: payouts.filter(({ status }) => status === 'failed').length,
    payoutsAskedAgain: timesAsked('payout') - payouts.length,
  };
};
