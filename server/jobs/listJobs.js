import { LIVE_STATUSES } from '#rules/jobStates.js';
import { readPage } from '../db/readPage.js';
import { jobsWithReviews } from './jobRows.js';
import { presentJob } from './presentJob.js';

/** Narrows a query of jobs to one cleaner's in these statuses. Dismissed cancellations are in none. */
export const jobsInStatus = (jobs, cleanerId, statuses, now) => {
  const [wantsRequested, wantsExpired] = [statuses.includes('requested'), statuses.includes('expired')];
  // A request that has run out is still stored as requested until the sweep reaches it.
  const stored = wantsExpired ? [...new Set([...statuses, 'requested'])] : statuses;
  return jobs
    .where('jobs.cleanerId', '=', cleanerId)
    .where('status', 'in', stored)
    .where('dismissedAt', 'is', null)
    .$if(wantsRequested !== wantsExpired, (some) =>
      some.where((where) =>
        where('status', '!=', 'requested').or('expiresAt', wantsExpired ? '<=' : '>', now),
      ),
    );
};

/**
 * Lists that hold live jobs run soonest first; lists of finished ones, newest first. `listedAt` is a job's
 * start until it is completed, and then its completion.
 */
export const listJobs = (context, cleanerId, { status: statuses, cursor, limit }) =>
  readPage(jobsInStatus(jobsWithReviews(context.db), cleanerId, statuses, context.now()), {
    table: 'jobs',
    by: 'listedAt',
    newestFirst: !statuses.some((status) => LIVE_STATUSES.includes(status)),
    cursor,
    limit,
    present: (row) => presentJob(context, row),
  });
