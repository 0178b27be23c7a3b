import { LAPSED_STATUSES, statusAt, UPCOMING_STATUSES } from '#rules/jobStates.js';
import { DAY, toMs } from '#rules/time.js';
import { newestFirst } from '@sync/createJobShelf';

const LAPSED_SHOWN_FOR = 7 * DAY;

const soonestFirst = (a, b) => (a.startAt + a.id < b.startAt + b.id ? -1 : 1);

/** A request runs out on the phone too, with or without a signal. */
export const shownStatus = (job, now) =>
  job.status === 'requested' ? statusAt(job.status, toMs(job.expiresAt), now) : job.status;

export const pendingRequests = (jobs, now) =>
  [...jobs.values()].filter((job) => shownStatus(job, now) === 'requested').sort(soonestFirst);

export const lapsedRequests = (jobs, now) =>
  [...jobs.values()]
    .filter(
      (job) =>
        LAPSED_STATUSES.includes(shownStatus(job, now)) && toMs(job.expiresAt) > now - LAPSED_SHOWN_FOR,
    )
    .sort(newestFirst);

export const upcomingJobs = (jobs) =>
  [...jobs.values()]
    .filter((job) => UPCOMING_STATUSES.includes(job.status) && !job.dismissedAt)
    .sort(soonestFirst);

export const completedJobs = (jobs) =>
  [...jobs.values()].filter((job) => job.status === 'completed').sort(newestFirst);

export const unsentChanges = (changes) => changes.filter(({ state }) => state !== 'refused');
export const refusedChanges = (changes) => changes.filter(({ state }) => state === 'refused');

/** Completions that the server has yet to hear of. One it has already paid for is left out, not counted twice. */
export const unsyncedCompletions = (changes, jobs) =>
  unsentChanges(changes).filter(
    ({ action }) => action.kind === 'complete' && jobs.get(action.jobId)?.paymentStatus !== 'captured',
  );
