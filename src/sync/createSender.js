import { LIMITS } from '#rules/limits.js';
import { HOUR } from '#rules/time.js';
import { createBackoff } from './createBackoff.js';
import { coalesced } from './inOrder.js';

const LONGEST_HOLD = HOUR;
const STORAGE_PROBLEM = 'This phone’s storage is full or could not be read.';

/** Sends the queue in tap order, one request at a time, until our server has answered for every action. */
export const createSender = ({ device, queue, book, shelf, send, isOnline, onChange, onApplied }) => {
  const sending = new Set();
  const problems = new Map();
  let holdUntil = -Infinity;
  let isAskedFor = false;
  let closed = false;

  // The answer is stored before its action leaves the queue: a crash in between only repeats the action.
  const settle = async (results, ticket) => {
    book.hear(
      results.flatMap(({ job }) => job ?? []),
      ticket,
    );
    await shelf.save();
    const withOutcome = (wanted) => results.filter(({ outcome }) => outcome === wanted);
    const applied = withOutcome('applied').map(({ actionId }) => actionId);
    await queue.remove(applied);
    for (const { actionId, code, message } of withOutcome('refused')) {
      await shelf.makingRoom(() => queue.markRefused(actionId, { code, message }));
    }
    if (applied.length > 0) onApplied();
  };

  /** Gives the actions that the server asked to have again later. */
  const sendBatch = async (actions) => {
    // Quiet retries with no signal would make the label flicker, and a screen reader chatter.
    if (isOnline() || isAskedFor) for (const { actionId } of actions) sending.add(actionId);
    isAskedFor = false;
    onChange();
    const ticket = book.ticket();
    const results = await send(actions);
    if (!closed) await settle(results, ticket);
    sending.clear();
    for (const { actionId, message } of results) problems.set(actionId, message);
    return actions.filter(
      (action, index) => results[index] && !['applied', 'refused'].includes(results[index].outcome),
    );
  };

  const sendAll = async () => {
    await queue.scan();
    const stalledJobs = new Set();
    while (!closed) {
      const ready = queue.waiting().filter(({ action }) => !stalledJobs.has(action.jobId));
      if (ready.length === 0) break;
      const stalled = await sendBatch(ready.slice(0, LIMITS.actionsPerBatch).map(({ action }) => action));
      for (const { jobId } of stalled) stalledJobs.add(jobId);
    }
    return stalledJobs.size === 0;
  };

  const wakeDespiteHold = () => {
    holdUntil = -Infinity;
    return wake();
  };
  const backoff = createBackoff(device, wakeDespiteHold);

  const noteFailure = (error) => {
    const isFromApi = 'status' in error;
    if (!isFromApi) device.report(error);
    for (const { action } of queue.waiting())
      problems.set(action.actionId, isFromApi ? error.message : STORAGE_PROBLEM);
    const holdMs = Math.min(error.retryAfterMs ?? 0, LONGEST_HOLD);
    if (holdMs > 0) holdUntil = device.deviceNow() + holdMs;
    return holdMs;
  };

  const wake = coalesced(async () => {
    if (closed || device.deviceNow() < holdUntil) return;
    let holdMs = 0;
    let isDrained = false;
    try {
      isDrained = await sendAll();
    } catch (error) {
      holdMs = noteFailure(error);
    }
    sending.clear();
    isAskedFor = false;
    if (isDrained) problems.clear();
    if (isDrained || closed) backoff.reset();
    else backoff.schedule(holdMs);
    onChange();
  });

  return {
    wake,
    sendNow: () => {
      isAskedFor = true;
      return wakeDespiteHold();
    },
    isSending: (actionId) => sending.has(actionId),
    lastProblem: (actionId) => problems.get(actionId) ?? null,
    close: () => {
      closed = true;
      backoff.reset();
    },
  };
};
