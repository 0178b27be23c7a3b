import { LIVE_STATUSES } from '#rules/jobStates.js';
import { readPage } from '../db/readPage.js';
import { jobsWithReviews } from './jobRows.js';
import { presentJob } from './presentJob.js';

/**
 * Lists that hold live jobs run soonest first; lists of finished ones, newest first. `listedAt` is a job's
 * start until it is completed, and then its completion. Dismissed cancellations are in no list.
 */
export const listJobs = (context, cleanerId, { status: statuses, cursor, limit }) => {
  const [wantsRequested, wantsExpired] = [statuses.includes('requested'), statuses.includes('expired')];
  // A request that has run out is still stored as requested until the sweep reaches it.
  const stored = wantsExpired ? [...new Set([...statuses, 'requested'])] : statuses;
  const query = jobsWithReviews(context.db)
    .where('jobs.cleanerId', '=', cleanerId)
    .where('status', 'in', stored)
    .where('dismissedAt', 'is', null)
    .$if(wantsRequested !== wantsExpired, (jobs) =>
      jobs.where((where) =>
        where('status', '!=', 'requested').or('expiresAt', wantsExpired ? '<=' : '>', context.now()),
      ),
    );
  return readPage(query, {
    table: 'jobs',
    by: 'listedAt',
    newestFirst: !statuses.some((status) => LIVE_STATUSES.includes(status)),
    cursor,
    limit,
    present: (row) => presentJob(context, row),
  });
};
