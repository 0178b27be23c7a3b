import { noteProblem, tidyText } from '#rules/text.js';
import { toIso } from '#rules/time.js';
import { createCache } from './createCache.js';
import { createDrafts } from './createDrafts.js';
import { createJobBook } from './createJobBook.js';
import { createJobFetcher } from './createJobFetcher.js';
import { createJobShelf } from './createJobShelf.js';
import { createQueue } from './createQueue.js';
import { createSender } from './createSender.js';
import { createLane } from './inOrder.js';
import { foresee, layChangesOver } from './overlay.js';

const NOT_SAVED = 'Not saved: this phone’s storage is full. Free some space, then try again.';

/** One signed-in account's jobs and taps, loaded from storage. Nothing is sent until it is woken. */
export const openWorkday = async ({ device, cleanerId, api, clock, isOnline, onChange }) => {
  const { report } = device;
  const cache = createCache(device, cleanerId);
  const queue = createQueue(device, cleanerId);
  const book = createJobBook();
  const isQueued = queue.hasJob;
  const shelf = createJobShelf({ cache, book, isQueued, report });
  const drafts = createDrafts(device, cleanerId, shelf.makingRoom);
  const fetcher = createJobFetcher({ api: api.jobs, book, shelf, cache, clock, isQueued, onChange, report });
  let appliedBatches = 0;
  const onApplied = () => (appliedBatches += 1);
  const sender = createSender({
    device,
    queue,
    book,
    shelf,
    send: api.onSite.send,
    isOnline,
    onChange,
    onApplied,
  });

  const stateOf = ({ action, refusal }) => {
    if (refusal) return 'refused';
    return sender.isSending(action.actionId) ? 'sending' : 'waiting';
  };

  const snapshot = () => {
    const changes = queue.all().map((entry) => ({
      ...entry,
      state: stateOf(entry),
      lastProblem: sender.lastProblem(entry.action.actionId),
    }));
    const { updatedAt, problem, olderCursor } = fetcher.state;
    return {
      jobs: layChangesOver(book.jobs, changes),
      changes,
      damagedIds: queue.damagedIds(),
      appliedBatches,
      updatedAt,
      fetchProblem: problem,
      hasOlder: olderCursor !== null,
    };
  };

  const tapLane = createLane();

  /** Resolves once the tap is in storage; only then does the screen change or anything get sent. */
  const tap = (jobId, kind, detailsFor) => {
    const at = toIso(clock.now());
    return tapLane(async () => {
      const job = snapshot().jobs.get(jobId);
      if (!job) throw new Error('This job is no longer on this phone.');
      const action = { actionId: device.newId(), jobId, kind, at, ...detailsFor?.(job) };
      const { changes, refusal } = foresee(job, action);
      if (refusal) throw new Error(refusal.message);
      // A double tap finds its step already done.
      if (Object.keys(changes).length === 0) return;

      const { customerFirstName, suburb, utcOffsetMin, payout, currency } = job;
      await shelf
        .makingRoom(() => queue.add(action, { customerFirstName, suburb, utcOffsetMin, payout, currency }))
        .catch((cause) => Promise.reject(new Error(NOT_SAVED, { cause })));
      onChange();
      sender.wake();
    });
  };

  const complete = async (jobId, typedNote = '') => {
    const problem = noteProblem(typedNote);
    if (problem) throw new Error(problem);
    const note = tidyText(typedNote) || undefined;
    await tap(jobId, 'complete', (job) => ({ note, startedAt: job.startedAt ?? undefined }));
    drafts.keep(jobId, '');
  };

  // Whatever cannot be read now is fetched again, or found by the sender's next scan.
  await Promise.all([queue.scan(), shelf.load(), fetcher.load()].map((loading) => loading.catch(report)));

  return {
    api,
    cache,
    drafts,
    snapshot,
    start: (jobId) => tap(jobId, 'start'),
    complete,
    wake: sender.wake,
    sendNow: sender.sendNow,
    hasWaiting: () => queue.waiting().length > 0,
    /** Forgets refused or unreadable entries. One that is still waiting cannot be dismissed. */
    dismissChanges: async (actionIds) => {
      const waiting = new Set(queue.waiting().map(({ action }) => action.actionId));
      await queue.remove(actionIds.filter((actionId) => !waiting.has(actionId)));
      onChange();
    },
    refreshJobs: fetcher.refresh,
    loadOlderJobs: fetcher.loadOlder,
    fetchJob: fetcher.fetchJob,
    close: () => {
      sender.close();
      return tapLane(cache.close);
    },
  };
};
