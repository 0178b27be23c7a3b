import { LIVE_STATUSES } from '#rules/jobStates.js';
import { narrowToPage, readPage } from '../db/readPage.js';
import { jobsWithReviews } from './jobRows.js';
import { presentJob } from './presentJob.js';

const isLive = (status) => LIVE_STATUSES.includes(status);

// A request that has run out is still stored as requested until the sweep reaches it.
const storedStatuses = (statuses) => [
  ...new Set(statuses.includes('expired') ? [...statuses, 'requested'] : statuses),
];

const jobsStoredAs = (stored, jobs, cleanerId, statuses, now) => {
  const [wantsRequested, wantsExpired] = [statuses.includes('requested'), statuses.includes('expired')];
  return jobs
    .where('jobs.cleanerId', '=', cleanerId)
    .where('status', 'in', stored)
    .where('dismissedAt', 'is', null)
    .$if(stored.includes('requested') && wantsRequested !== wantsExpired, (some) =>
      some.where((where) =>
        where('status', '!=', 'requested').or('expiresAt', wantsExpired ? '<=' : '>', now),
      ),
    );
};

/** Narrows a query of jobs to one cleaner's in these statuses. Dismissed cancellations are in none. */
export const jobsInStatus = (jobs, cleanerId, statuses, now) =>
  jobsStoredAs(storedStatuses(statuses), jobs, cleanerId, statuses, now);

// The index keeps each status in order, but asked for several at once the database sorts the whole history.
// So each finished status gives a page of its own, as do the few live jobs together, and these are merged.
const jobsForPage = ({ db, now }, cleanerId, statuses, page) => {
  const stored = storedStatuses(statuses);
  const finished = stored.filter((status) => !isLive(status)).map((status) => [status]);
  const groups = [stored.filter(isLive), ...finished].filter((group) => group.length > 0);
  if (groups.length === 1) return jobsInStatus(jobsWithReviews(db), cleanerId, statuses, now());

  const pages = groups.map((group) => {
    const jobs = jobsStoredAs(group, db.selectFrom('jobs'), cleanerId, statuses, now());
    return db.selectFrom(narrowToPage(jobs.select(['id', 'listedAt']), page).as('page')).selectAll();
  });
  const merged = pages.reduce((all, next) => all.unionAll(next));
  const ids = narrowToPage(db.selectFrom(merged.as('jobs')).select('id'), page);
  return jobsWithReviews(db).where('jobs.id', 'in', ids);
};

/**
 * Lists that hold live jobs run soonest first; lists of finished ones, newest first. `listedAt` is a job's
 * start until it is completed, and then its completion.
 */
export const listJobs = (context, cleanerId, { status: statuses, cursor, limit }) => {
  const present = (row) => presentJob(context, row);
  const page = { table: 'jobs', by: 'listedAt', newestFirst: !statuses.some(isLive), cursor, limit, present };
  return readPage(jobsForPage(context, cleanerId, statuses, page), page);
};
