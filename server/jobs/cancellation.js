import { startOpensAt } from '#rules/jobStates.js';
import { inTurn } from '../db/inTurn.js';
import { Refusal } from '../http/Refusal.js';
import { addNotice } from '../notices/notices.js';
import { loosenHold, releaseHold } from '../payments/holds.js';
import { changeJob, jobConflict, requireOwnJob } from './jobRows.js';

/** Once the window has opened, an earlier Start may still be waiting on a phone, and would win. */
export const isProvisional = (job) =>
  job.status === 'cancelled' && job.cancelledAt > startOpensAt(job.startAt);

export const cancelJob = async (context, { cleanerId, id }) => {
  const { db, now } = context;
  const cancelled = await inTurn(db, cleanerId, async (trx, cleaner) => {
    const job = await requireOwnJob(trx, cleanerId, id);
    if (job.status === 'cancelled') return job;
    if (job.status !== 'accepted') {
      throw new Refusal(409, 'wrong_status', 'Only an accepted job that has not started can be cancelled.');
    }
    await loosenHold(trx, job, now());
    await addNotice(trx, cleaner, { kind: 'cancellation', jobId: id, createdAt: now() });
    return changeJob(trx, job, { status: 'cancelled', cancelledAt: now(), paymentStatus: 'released' });
  });
  await releaseHold(context, cancelled.holdKey);
  return cancelled;
};

export const dismissCancellation = (context, cleanerId, id) =>
  inTurn(context.db, cleanerId, async (trx) => {
    const job = await requireOwnJob(trx, cleanerId, id);
    if (job.status !== 'cancelled') {
      throw jobConflict(context, job, 'wrong_status', 'Only a cancelled job can be dismissed.');
    }
    return job.dismissedAt === null ? changeJob(trx, job, { dismissedAt: context.now() }) : job;
  });
