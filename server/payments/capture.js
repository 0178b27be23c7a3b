import { earningAvailableAt } from '#rules/jobStates.js';
import { DAY, MINUTE } from '#rules/time.js';
import { inTurn } from '../db/inTurn.js';
import { postLedgerEntry } from '../earnings/ledger.js';
import { changeJob, requireOwnJob } from '../jobs/jobRows.js';
import { askProvider } from './askProvider.js';
import { authorizeHold } from './holds.js';

const SWEEP_BATCH = 100;

const pauseAfterDecline = (attempt) => Math.min(5 * MINUTE * 2 ** attempt, DAY);

// Workers on the same attempt hear the same answer from the provider; only the first records it.
const recordAnswer = ({ db }, asked, record) =>
  inTurn(db, asked.cleanerId, async (trx) => {
    const job = await requireOwnJob(trx, asked.cleanerId, asked.id);
    const stillOpen = job.captureDueAt !== null && job.captureAttempt === asked.captureAttempt;
    return stillOpen ? record(trx, job) : job;
  });

const recordEarning = async (trx, job, now) => {
  await postLedgerEntry(trx, {
    cleanerId: job.cleanerId,
    jobId: job.id,
    type: 'earning',
    amount: job.payout,
    availableAt: earningAvailableAt(job.completedAt),
    createdAt: now,
  });
  return changeJob(trx, job, { paymentStatus: 'captured', captureDueAt: null });
};

/**
 * Charges the customer for a completed job, and gives the job as it then stands. Safe to repeat or race:
 * the key holds an attempt number that advances only once the provider has definitely not charged.
 */
export const capturePayment = async (context, job, { mayRenewHold = true } = {}) => {
  const { now } = context;
  const attempt = job.captureAttempt;
  const update = (changes) => recordAnswer(context, job, (trx, current) => changeJob(trx, current, changes));

  let { status } = await askProvider(context, 'capture', {
    key: `capture:${job.id}:${attempt}`,
    holdKey: job.holdKey,
    jobId: job.id,
    amount: job.total,
    currency: job.currency,
  });
  if (status === 'captured')
    return recordAnswer(context, job, (trx, current) => recordEarning(trx, current, now()));

  if (status === 'no_hold' && mayRenewHold) {
    const holdKey = `hold:${job.id}:${attempt}`;
    ({ status } = await authorizeHold(context, job, holdKey));
    if (status === 'authorized') {
      const renewed = await update({ holdKey, paymentStatus: 'authorized', captureAttempt: attempt + 1 });
      return renewed.captureDueAt === null
        ? renewed
        : capturePayment(context, renewed, { mayRenewHold: false });
    }
  }

  if (status !== 'declined') return update({ captureDueAt: now() + MINUTE });
  const captureDueAt = now() + pauseAfterDecline(attempt);
  return update({ paymentStatus: 'failed', captureAttempt: attempt + 1, captureDueAt });
};

export const captureDuePayments = async (context, dueBy) => {
  const due = await context.db
    .selectFrom('jobs')
    .selectAll()
    .where('captureDueAt', '<=', dueBy)
    .orderBy('captureDueAt')
    .limit(SWEEP_BATCH)
    .execute();
  await Promise.all(due.map((job) => context.chores.run('capture', () => capturePayment(context, job))));
};
