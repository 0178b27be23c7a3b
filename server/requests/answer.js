import { randomUUID } from 'node:crypto';
import { statusAt, TAKEN_STATUSES } from '#rules/jobStates.js';
import { MINUTE } from '#rules/time.js';
import { inTurn } from '../db/inTurn.js';
import { Refusal } from '../http/Refusal.js';
import { changeJob, jobConflict, requireOwnJob } from '../jobs/jobRows.js';
import { authorizeHold, loosenHold, releaseHold } from '../payments/holds.js';
import { clashes } from './clash.js';

// Far longer than an Accept can take, so the sweep releases only the holds of those that died.
const UNCLAIMED_HOLD_LIFE = 5 * MINUTE;

const requirePending = (context, job) => {
  const status = statusAt(job.status, job.expiresAt, context.now());
  if (status === 'expired') throw jobConflict(context, job, 'expired', 'This request has expired.');
  if (status !== 'requested')
    throw jobConflict(context, job, 'wrong_status', 'This request is no longer open.');
};

/** Runs `work` on a request that can be accepted. A job that already was is given back as it is. */
const ifAcceptable = (context, cleanerId, id, work) =>
  inTurn(context.db, cleanerId, async (trx) => {
    const job = await requireOwnJob(trx, cleanerId, id);
    if (TAKEN_STATUSES.includes(job.status)) return job;
    requirePending(context, job);
    if (await clashes(trx, job))
      throw jobConflict(context, job, 'slot_clash', 'This slot now clashes with another job');
    return work(trx, job);
  });

/** The hold is recorded as loose before the provider is asked, and claimed only with the acceptance. */
export const acceptRequest = async (context, cleanerId, id) => {
  const holdKey = `hold:${randomUUID()}`;
  let job = await ifAcceptable(context, cleanerId, id, async (trx, request) => {
    await loosenHold(trx, { holdKey, cleanerId }, context.now() + UNCLAIMED_HOLD_LIFE);
    return request;
  });
  if (job.status !== 'requested') return job;

  const { status } = await authorizeHold(context, job, holdKey);
  if (status === 'declined') {
    throw jobConflict(
      context,
      job,
      'payment_refused',
      'The customer’s payment was refused, so the job is not booked.',
    );
  }
  if (status !== 'authorized') {
    throw new Refusal(
      503,
      'payments_unavailable',
      'The customer’s payment could not be checked. Try again soon.',
    );
  }

  try {
    job = await ifAcceptable(context, cleanerId, id, async (trx, request) => {
      await trx.deleteFrom('looseHolds').where('holdKey', '=', holdKey).execute();
      return changeJob(trx, request, { status: 'accepted', paymentStatus: 'authorized', holdKey });
    });
  } catch (error) {
    // After any other error the commit may have gone through, so the sweep decides.
    if (error instanceof Refusal) await releaseHold(context, holdKey);
    throw error;
  }
  if (job.holdKey !== holdKey) await releaseHold(context, holdKey);
  return job;
};

/** Declining again succeeds, which is how a reason given after the tap arrives. */
export const declineRequest = (context, cleanerId, id, reason) =>
  inTurn(context.db, cleanerId, async (trx) => {
    const job = await requireOwnJob(trx, cleanerId, id);
    if (job.status === 'declined' && !reason) return job;
    if (job.status !== 'declined') requirePending(context, job);
    return changeJob(trx, job, { status: 'declined', declineReason: reason || null });
  });
