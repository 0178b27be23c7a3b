import { askServer } from '@stores/phone';
import { HISTORY_FOLDER } from '@sync/createJobShelf';
import { createServerStore } from './createServerStore';

// A refresh brings the first page only. Older pages stay if they join on to it, so the list keeps its place.
const keepOlderPages = (fetched, held) => {
  const joinsAt = held?.items.findIndex(({ id }) => id === fetched.items.at(-1)?.id) ?? -1;
  if (joinsAt < 0 || !fetched.nextCursor || joinsAt === held.items.length - 1) return fetched;
  return { items: [...fetched.items, ...held.items.slice(joinsAt + 1)], nextCursor: held.nextCursor };
};

/** A server store of a long, newest-first list, with `loadMore` for the next page. */
export const createPagedStore = ({ cacheName, readPage }) => {
  const useStore = createServerStore({
    cacheName: HISTORY_FOLDER + cacheName,
    read: readPage,
    merge: keepOlderPages,
  });

  const loadMore = async () => {
    const cursor = useStore.getState().data?.nextCursor;
    if (!cursor) return;
    const page = await askServer((api) => readPage(api, cursor));
    useStore.setState(({ data }) =>
      data?.nextCursor === cursor ? { data: { ...page, items: [...data.items, ...page.items] } } : {},
    );
  };

  return Object.assign(useStore, { loadMore });
};
