import { LIVE_STATUSES } from '#rules/jobStates.js';

export const isLive = (job) => LIVE_STATUSES.includes(job.status) && !job.dismissedAt;

/** The server's last word on each job, in memory. Every request takes a ticket before it is sent. */
export const createJobBook = () => {
  const jobs = new Map();
  const heardAt = new Map();
  let tick = 0;

  // Of two overlapping requests the older copy never wins. A request begun after the last reply always
  // does, even with a lower version: the server may have been restored from a backup.
  const isNews = (job, ticket) =>
    !jobs.has(job.id) || ticket > heardAt.get(job.id) || job.version >= jobs.get(job.id).version;

  const hear = (copies, ticket) => {
    tick += 1;
    for (const job of copies.filter((copy) => isNews(copy, ticket))) {
      // Keeping the same object spares a render and a write.
      if (JSON.stringify(jobs.get(job.id)) !== JSON.stringify(job)) jobs.set(job.id, job);
      heardAt.set(job.id, tick);
    }
  };

  /** Forgets the jobs that match `shouldForget` and that no reply has named since `ticket` was taken. */
  const forgetUnheard = (ticket, shouldForget) => {
    for (const job of jobs.values()) {
      if (heardAt.get(job.id) < ticket && shouldForget(job)) {
        jobs.delete(job.id);
        heardAt.delete(job.id);
      }
    }
  };

  return { jobs, ticket: () => (tick += 1), hear, forgetUnheard };
};
