import { toMs } from '#rules/time.js';
import { completedJobs, lapsedRequests, pendingRequests, upcomingJobs } from '@stores/jobs';
import { nearDayText } from '@utils/timeWords';

// A row is a job, or a `{ id, heading }`.
const under = (heading, jobs) => (jobs.length > 0 ? [{ id: heading, heading }, ...jobs] : []);

const upcomingRows = (jobs, now) => {
  const groups = new Map([['On site now', []]]);
  for (const job of upcomingJobs(jobs)) {
    const heading =
      job.status === 'in_progress' ? 'On site now' : nearDayText(toMs(job.startAt), now, job.utcOffsetMin);
    if (!groups.has(heading)) groups.set(heading, []);
    groups.get(heading).push(job);
  }
  return [...groups].flatMap(([heading, group]) => under(heading, group));
};

const requestRows = (jobs, now) => {
  const [pending, lapsed] = [pendingRequests(jobs, now), lapsedRequests(jobs, now)];
  return [...pending, ...under('No longer open', lapsed)];
};

export const ROWS_OF = { requests: requestRows, upcoming: upcomingRows, completed: completedJobs };
