import { create } from 'zustand';
import { reportProblem } from '@device/reportProblem';
import { askServer } from '@stores/phone';
import { currentWorkday, useSessionStore } from '@stores/session';
import { coalesced } from '@sync/inOrder';

const FORMAT = 1;
const NOTHING_YET = { data: null, problem: null, isCacheRead: false };

/**
 * A store of one thing that the server holds, as `{ data, problem }`: shown from the cache at once, fetched
 * by `refresh`, and emptied when the account changes.
 * `merge(fetched, held)` gives what to show after a fetch; only what was fetched is cached.
 */
export const createServerStore = ({ cacheName, read, merge = (fetched) => fetched }) => {
  const useStore = create(() => NOTHING_YET);
  // Rises with every change, so that a fetch which began before one cannot undo it.
  let edition = 0;

  const put = (data) => {
    edition += 1;
    useStore.setState((held) => ({ data: merge(data, held.data), problem: null }));
    currentWorkday()
      .cache.write([[cacheName, { format: FORMAT, data }]])
      .catch(reportProblem);
  };

  const openFor = async (workday) => {
    edition += 1;
    useStore.setState(NOTHING_YET);
    const cached = await workday?.cache.read(cacheName);
    if (!workday || workday !== currentWorkday()) return;
    useStore.setState(({ data }) => ({
      data: data ?? (cached?.format === FORMAT ? cached.data : null),
      isCacheRead: true,
    }));
  };
  openFor(currentWorkday());
  useSessionStore.subscribe(({ workday }, before) => workday !== before.workday && openFor(workday));

  const refresh = coalesced(async () => {
    const workday = currentWorkday();
    if (!workday) return;
    const editionBefore = edition;
    try {
      const data = await read(workday.api);
      if (edition === editionBefore) put(data);
    } catch (problem) {
      if (edition === editionBefore) useStore.setState({ problem });
    }
  });

  /** Sends a change, and shows it by `apply(reply, held)`; by default the reply is the new data. */
  const change = async (request, apply = (reply) => reply) => {
    const workday = currentWorkday();
    const reply = await askServer(request);
    const data = workday === currentWorkday() && apply(reply, useStore.getState().data);
    if (data) put(data);
    return reply;
  };

  return Object.assign(useStore, { refresh, change });
};
