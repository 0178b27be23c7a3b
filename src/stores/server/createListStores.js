import { createServerStore } from './createServerStore';

const wholeListStore = (name) => createServerStore({ cacheName: name, read: (api) => api[name].readAll() });

const withRecord = (record, held) =>
  held?.some(({ id }) => id === record.id)
    ? held.map((other) => (other.id === record.id ? record : other))
    : held && [...held, record];

/** A store of the list that `api[name]` serves, with `save(id, fields)` and `remove(id)`. No id adds. */
export const createOwnedListStore = (name) => {
  const useStore = wholeListStore(name);
  return Object.assign(useStore, {
    save: (id, fields) => useStore.change((api) => api[name].save(id, fields), withRecord),
    remove: (id) =>
      useStore.change(
        (api) => api[name].remove(id),
        (reply, held) => held?.filter((record) => record.id !== id),
      ),
  });
};

export const createReplacedListStore = (name) => {
  const useStore = wholeListStore(name);
  return Object.assign(useStore, { replace: (items) => useStore.change((api) => api[name].replace(items)) });
};
