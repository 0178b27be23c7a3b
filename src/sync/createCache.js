import { createLane } from './inOrder.js';

const ROOT = 'cache/';
const prefixOf = (cleanerId) => `${ROOT}${cleanerId}/`;

/** Removes every account's cached data, addresses included, except that of `cleanerId`. Queues stay. */
export const wipeOtherCaches = async (storage, cleanerId) => {
  const keys = await storage.getAllKeys();
  const others = keys.filter((key) => key.startsWith(ROOT) && !key.startsWith(prefixOf(cleanerId)));
  if (others.length > 0) await storage.multiRemove(others);
};

/** One account's copy of what the server said. All of it can be fetched again, so a bad entry is skipped. */
export const createCache = ({ storage, report }, cleanerId) => {
  const prefix = prefixOf(cleanerId);
  const lane = createLane();
  let closed = false;

  const unlessClosed = (change) =>
    lane(() => {
      if (closed) throw new Error('This account has signed out.');
      return change();
    });

  const parse = (text) => {
    try {
      return JSON.parse(text);
    } catch (error) {
      report(error);
      return null;
    }
  };

  const keysUnder = async (folder) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix + folder));

  return {
    read: (name) => storage.getItem(prefix + name).then(parse, report),
    readFolder: async (folder) => {
      const keys = await keysUnder(folder);
      return keys.length > 0 ? (await storage.multiGet(keys)).map(([, text]) => parse(text)) : [];
    },
    write: (pairs) =>
      unlessClosed(
        () =>
          pairs.length > 0 &&
          storage.multiSet(pairs.map(([name, value]) => [prefix + name, JSON.stringify(value)])),
      ),
    remove: (names) =>
      unlessClosed(() => names.length > 0 && storage.multiRemove(names.map((name) => prefix + name))),
    removeFolder: (folder) =>
      unlessClosed(async () => {
        const keys = await keysUnder(folder);
        if (keys.length > 0) await storage.multiRemove(keys);
      }),
    /** Resolves once nothing more can be written, so that a wipe which follows is final. */
    close: () =>
      lane(() => {
        closed = true;
      }),
  };
};
