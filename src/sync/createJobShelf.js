import { JOB_STATUSES } from '#rules/jobStates.js';
import { isLive } from './createJobBook.js';
import { createLane } from './inOrder.js';

const FOLDER = 'job/';
/** Cached lists under this folder give way, with past jobs, when storage is full. */
export const HISTORY_FOLDER = 'history/';
// Android gives the app about 6 MB, and opening must not slow down as the years go by.
const PAST_JOBS_KEPT = 50;

const isWhole = (job) =>
  typeof job?.id === 'string' &&
  JOB_STATUSES.includes(job.status) &&
  Number.isFinite(Date.parse(job.startAt)) &&
  Number.isInteger(job.utcOffsetMin) &&
  Array.isArray(job.extras) &&
  Boolean(job.packageSnapshot && job.currency);

const endedAt = (job) => job.completedAt ?? job.startAt;
export const newestFirst = (a, b) => (endedAt(a) < endedAt(b) ? 1 : -1);

/** Keeps the book in the cache: every job that is live or has a tap in the queue, and the latest past ones. */
export const createJobShelf = ({ cache, book, isQueued, report }) => {
  const stored = new Map();
  const lane = createLane();
  const isNeeded = (job) => isLive(job) || isQueued(job.id);

  const load = async () => {
    const ticket = book.ticket();
    const jobs = (await cache.readFolder(FOLDER)).filter(isWhole);
    for (const job of jobs) stored.set(job.id, job);
    book.hear(jobs, ticket);
  };

  const write = async (jobs) => {
    const changed = jobs.filter((job) => stored.get(job.id) !== job);
    await cache.write(changed.map((job) => [FOLDER + job.id, job]));
    for (const job of changed) stored.set(job.id, job);
  };

  const keepOnly = async (jobs) => {
    const kept = new Set(jobs.map(({ id }) => id));
    const surplus = [...stored.keys()].filter((id) => !kept.has(id));
    await cache.remove(surplus.map((id) => FOLDER + id));
    for (const id of surplus) stored.delete(id);
  };

  const retryWithoutHistory = async (vitalWrite, error) => {
    report(error);
    await keepOnly([...book.jobs.values()].filter(isNeeded));
    await cache.removeFolder(HISTORY_FOLDER);
    await vitalWrite();
  };

  /**
   * Runs a write that matters. If storage is full, history gives way and the write is tried again, in turn
   * with `save`, which would otherwise put the history straight back.
   */
  const makingRoom = (vitalWrite) =>
    vitalWrite().catch((error) => lane(() => retryWithoutHistory(vitalWrite, error)));

  /** Rejects unless every needed job is stored. */
  const save = () =>
    lane(async () => {
      const jobs = [...book.jobs.values()];
      const needed = jobs.filter(isNeeded);
      const past = jobs.filter((job) => job.status === 'completed' && !isNeeded(job));
      const recent = past.sort(newestFirst).slice(0, PAST_JOBS_KEPT);
      await write(needed).catch((error) => retryWithoutHistory(() => write(needed), error));
      await keepOnly([...needed, ...recent])
        .then(() => write(recent))
        .catch(report);
    });

  return { load, save, makingRoom };
};
