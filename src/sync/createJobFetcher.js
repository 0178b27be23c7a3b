import { LAPSED_STATUSES, LIVE_STATUSES } from '#rules/jobStates.js';
import { LIMITS } from '#rules/limits.js';
import { coalesced } from './inOrder.js';

const UPDATED_AT = 'jobsUpdatedAt';
const LAPSED_SHOWN = 10;

/** Fills the book from the server: every live job, to the last page, and past jobs a page at a time. */
export const createJobFetcher = ({ api, book, shelf, cache, clock, isQueued, onChange, report }) => {
  const state = { updatedAt: null, problem: null, olderCursor: null };
  let hasPagedBack = false;
  let olderPage = null;

  const publish = () => {
    onChange();
    return shelf.save().catch(report);
  };

  /** Sends a request that answers with one job, or is refused with one, and keeps that copy. */
  const fetchJob = async (request) => {
    const ticket = book.ticket();
    const keep = (job) => {
      book.hear([job], ticket);
      return publish();
    };
    try {
      const job = await request(api);
      await keep(job);
      return job;
    } catch (error) {
      if (error.job) await keep(error.job);
      throw error;
    }
  };

  const fetchPage = async (statuses, page) => {
    const ticket = book.ticket();
    const { items, nextCursor } = await api.list(statuses, page);
    book.hear(items, ticket);
    return nextCursor;
  };

  const fetchLive = async () => {
    let cursor;
    do {
      cursor = await fetchPage(LIVE_STATUSES, { cursor, limit: LIMITS.maxPageSize });
    } while (cursor);
    Object.assign(state, { updatedAt: clock.now(), problem: null });
    await publish();
    await cache.write([[UPDATED_AT, state.updatedAt]]).catch(report);
  };

  const fetchLatestPast = async () => {
    const cursor = await fetchPage(['completed']);
    if (!hasPagedBack) state.olderCursor = cursor;
  };

  const refresh = coalesced(async () => {
    const ticket = book.ticket();
    const [live, ...rest] = await Promise.allSettled([
      fetchLive(),
      fetchLatestPast(),
      fetchPage(LAPSED_STATUSES, { limit: LAPSED_SHOWN }),
    ]);
    // Only now, so that a job which moved from one list to another never blinks out.
    if (live.status === 'fulfilled')
      book.forgetUnheard(ticket, (job) => job.status !== 'completed' && !isQueued(job.id));
    state.problem = [live, ...rest].find(({ reason }) => reason)?.reason ?? null;
    await publish();
  });

  const fetchOlder = async () => {
    state.olderCursor = await fetchPage(['completed'], { cursor: state.olderCursor });
    hasPagedBack = true;
    onChange();
  };

  return {
    state,
    refresh,
    fetchJob,
    load: async () => {
      const updatedAt = await cache.read(UPDATED_AT);
      if (Number.isFinite(updatedAt)) state.updatedAt = updatedAt;
    },
    loadOlder: async () => {
      if (!state.olderCursor) return;
      await (olderPage ??= fetchOlder().finally(() => {
        olderPage = null;
      }));
    },
  };
};
