import { SECOND } from '#rules/time.js';
import { within } from '../chores.js';
import { inSavepoint, inTurn } from '../db/inTurn.js';
import { SERVER_FAULT } from '../http/replyWithError.js';
import { presentJob } from '../jobs/presentJob.js';
import { capturePayment } from '../payments/capture.js';
import { applyAction } from './applyAction.js';

// The phone may have only a moment of signal, so a slow provider finishes after the reply.
const CAPTURE_WAIT = SECOND;

const RETRY = { outcome: 'retry', ...SERVER_FAULT };

// One transaction, so a backlog costs one write to disk; one savepoint an action, so a fault stays its own.
const applyInOrder = async ({ db, now, log, settings }, cleanerId, actions) => {
  const stalledJobs = new Set();
  const stall = (jobId) => (error) => {
    log.error({ err: error, jobId }, 'on-site action failed');
    stalledJobs.add(jobId);
    return RETRY;
  };
  const apply = async (trx, cleaner, position = 0) => {
    const result = await applyAction(trx, { cleaner, position, now: now() }, actions[position]);
    // A job that cannot be put into a reply must fail here, alone, and not take the whole reply with it.
    if (result.job) presentJob({ now, settings }, result.job);
    return result;
  };

  // A lone action, the usual case, has the transaction to itself and needs no savepoint.
  if (actions.length === 1) return [await inTurn(db, cleanerId, apply).catch(stall(actions[0].jobId))];

  return inTurn(db, cleanerId, async (trx, cleaner) => {
    const results = [];
    for (const [position, { jobId }] of actions.entries()) {
      const attempt = () => inSavepoint(trx, () => apply(trx, cleaner, position)).catch(stall(jobId));
      results.push(stalledJobs.has(jobId) ? RETRY : await attempt());
    }
    return results;
  });
};

/** Applies taps in order and captures what they completed. Each result holds its job as it now stands. */
export const applyActions = async (context, cleanerId, actions) => {
  const results = await applyInOrder(context, cleanerId, actions);
  const latest = new Map(results.filter(({ job }) => job).map(({ job }) => [job.id, job]));

  const capture = (job) =>
    context.chores.run('capture', async () => latest.set(job.id, await capturePayment(context, job)));
  const owing = [...latest.values()].filter(
    (job) => job.captureDueAt !== null && job.captureDueAt <= context.now(),
  );
  await within(CAPTURE_WAIT, Promise.all(owing.map(capture)));

  return results.map(({ job, ...verdict }, index) => ({
    actionId: actions[index].actionId,
    ...verdict,
    job: job && presentJob(context, latest.get(job.id)),
  }));
};
