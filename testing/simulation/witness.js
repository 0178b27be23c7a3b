const PROGRESS = { in_progress: 1, completed: 2 };

/** Whether a job is at or past the step that a tap of this kind makes. */
export const hasReached = ({ status }, kind) => (PROGRESS[status] ?? 0) >= (kind === 'start' ? 1 : 2);

/** Remembers what one phone has told its cleaner, across restarts, and notes anything it takes back. */
export const createWitness = () => {
  /** Every tap that was ever on screen, by actionId, in tap order. */
  const shown = new Map();
  /** `{ jobId, kind }` for each tap that the app confirmed. */
  const confirmed = [];
  /** Refusals that the cleaner read and dismissed. */
  const dismissed = new Set();
  const lies = [];

  const watch = (phone) => {
    if (!phone.workday()) return;
    const { jobs, changes } = phone.shown();
    for (const { action } of changes) shown.set(action.actionId, action);
    const queued = new Set(changes.map(({ action }) => action.actionId));
    for (const { actionId, jobId, kind } of shown.values()) {
      const job = jobs.get(jobId);
      if (job && !queued.has(actionId) && !dismissed.has(actionId) && !hasReached(job, kind)) {
        lies.push(`a ${kind} on ${jobId} left the queue, yet the job shows as ${job.status}`);
      }
    }
  };

  return { shown, confirmed, dismissed, lies, watch };
};
