import { judgeTap } from '#rules/onSite.js';
import { toIso, toMs } from '#rules/time.js';

const TIMES = ['startAt', 'startedAt', 'completedAt', 'cancelledAt'];

const convertTimes = (record, convert) => ({
  ...record,
  ...Object.fromEntries(TIMES.filter((name) => name in record).map((name) => [name, convert(record[name])])),
});

/** The server's own verdict on an action, worked out from the phone's copy of the job. */
export const foresee = (job, { kind, at, startedAt, note }) =>
  judgeTap(convertTimes(job, toMs), { kind, note, at: toMs(at), startedAt: toMs(startedAt) });

const withChange = (job, { action, state }) =>
  state === 'refused' ? job : { ...job, ...convertTimes(foresee(job, action).changes ?? {}, toIso) };

/**
 * Jobs as the cleaner sees them: the server's copies with the waiting changes laid over them, so a refusal
 * needs no undoing. A job with changes gains `syncState`, the state of its latest one.
 */
export const layChangesOver = (jobs, changes) => {
  const shown = new Map(jobs);
  for (const change of changes) {
    const job = shown.get(change.action.jobId);
    if (job) shown.set(job.id, { ...withChange(job, change), syncState: change.state });
  }
  return shown;
};
