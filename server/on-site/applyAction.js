import { judgeTap } from '#rules/onSite.js';
import { hashSecret } from '../auth/sessions.js';
import { changeJob, findOwnJob } from '../jobs/jobRows.js';

const fingerprintOf = ({ jobId, kind, at, note, startedAt }) =>
  hashSecret(JSON.stringify([jobId, kind, at ?? null, note || null, startedAt ?? null]));

// A phone whose clock runs fast cannot record the future.
const tapOf = ({ kind, at, note, startedAt }, now) => ({
  kind,
  at: Math.min(at ?? now, now),
  startedAt: typeof startedAt === 'number' ? Math.min(startedAt, now) : null,
  note: note || null,
});

const withBookkeeping = (changes, now) => ({
  ...changes,
  syncedAt: now,
  // A Start that beat a cancellation brings the job back, even if another phone dismissed it.
  dismissedAt: null,
  ...(changes.status === 'completed' && { listedAt: changes.completedAt, captureDueAt: now }),
});

/**
 * Applies one tap exactly once, within the cleaner's turn, and gives `{ outcome, code?, message?, job? }`.
 * The tap and its outcome are stored together with the change, so a repeat gets the same answer.
 */
export const applyAction = async (trx, { cleaner, position, now }, action) => {
  const job = await findOwnJob(trx, cleaner.id, action.jobId);
  if (!job) return { outcome: 'refused', code: 'not_found', message: 'We could not find that job.' };

  const fingerprint = fingerprintOf(action);
  const earlier = await trx
    .selectFrom('jobActions')
    .select(['fingerprint', 'outcome', 'code', 'message'])
    .where('cleanerId', '=', cleaner.id)
    .where('actionId', '=', action.actionId)
    .executeTakeFirst();
  if (earlier?.fingerprint === fingerprint) {
    return {
      outcome: earlier.outcome,
      code: earlier.code ?? undefined,
      message: earlier.message ?? undefined,
      job,
    };
  }
  if (earlier) {
    return {
      outcome: 'refused',
      code: 'action_reused',
      message: 'That actionId belongs to another action.',
      job,
    };
  }

  const tap = tapOf(action, now);
  const { changes = {}, refusal } = judgeTap(job, tap);
  const verdict = { outcome: refusal ? 'refused' : 'applied', ...refusal };
  await trx
    .insertInto('jobActions')
    .values({
      cleanerId: cleaner.id,
      actionId: action.actionId,
      jobId: job.id,
      fingerprint,
      kind: tap.kind,
      at: tap.at,
      note: tap.note,
      turn: cleaner.turns,
      position,
      ...verdict,
    })
    .execute();
  const changed = Object.keys(changes).length > 0;
  return { ...verdict, job: changed ? await changeJob(trx, job, withBookkeeping(changes, now)) : job };
};
