import { randomUUID } from 'node:crypto';

/** AsyncStorage's methods over a Map. `step(method, key, work)` decides when, and whether, each key's work runs. */
export const storageOver = (disk, step = async (method, key, work) => work()) => {
  const getItem = (key) => step('getItem', key, () => disk.get(key) ?? null);
  const setItem = (key, text) => step('setItem', key, () => void disk.set(key, text), text);
  const removeItem = (key) => step('removeItem', key, () => void disk.delete(key));
  // Only Android makes these atomic, so here a kill can land between two keys.
  const oneByOne = (operation) => async (items) => {
    const results = [];
    for (const item of items) results.push(await operation(item));
    return results;
  };
  return {
    getItem,
    setItem,
    removeItem,
    getAllKeys: () => step('getAllKeys', '', () => [...disk.keys()]),
    multiGet: oneByOne(async (key) => [key, await getItem(key)]),
    multiSet: oneByOne(([key, text]) => setItem(key, text)),
    multiRemove: oneByOne(removeItem),
  };
};

/**
 * A phone's hardware, which outlives the app. Tests set its fields: `capacity` (characters), `clockError`,
 * `isLocked`, `keepsFailedWrites`, and `delayOf(method, key)` and `fails(method, key)` for storage.
 */
export const createHandset = ({ timeline, random = () => 0.5, newId = randomUUID }) => {
  const disk = new Map();
  const handset = {
    disk,
    keychain: null,
    reports: [],
    capacity: Infinity,
    clockError: 0,
    isLocked: false,
    keepsFailedWrites: false,
    delayOf: () => 1,
    fails: () => false,
    keysUnder: (prefix) => [...disk.keys()].filter((key) => key.startsWith(prefix)),
    used: () => [...disk.values()].reduce((sum, text) => sum + text.length, 0),
  };

  const overflows = (key, text) => {
    const growth = text.length - (disk.get(key)?.length ?? 0);
    return growth > 0 && handset.used() + growth > handset.capacity;
  };

  /** One run of the app. Once it is killed, its timers stop and nothing that it awaits ever comes back. */
  handset.boot = () => {
    let operationsLeft = Infinity;
    const isAlive = () => operationsLeft > 0;

    const step = (method, key, work, text) =>
      new Promise((resolve, reject) => {
        timeline.after(handset.delayOf(method, key), () => {
          if (!isAlive()) return;
          if (handset.fails(method, key)) return reject(new Error(`${method} failed`));
          if (key === 'keychain' && handset.isLocked) return reject(new Error('The keychain is locked.'));
          if (text && overflows(key, text)) {
            if (handset.keepsFailedWrites) work();
            return reject(new Error('The disk is full.'));
          }
          const result = work();
          operationsLeft -= 1;
          if (isAlive()) resolve(result);
        });
      });

    const device = {
      storage: storageOver(disk, step),
      vault: {
        read: () => step('read', 'keychain', () => structuredClone(handset.keychain)),
        write: (session) => step('write', 'keychain', () => void (handset.keychain = session)),
        clear: () => step('clear', 'keychain', () => void (handset.keychain = null)),
      },
      deviceNow: () => timeline.now() + handset.clockError,
      timers: {
        setTimeout: (run, ms) => timeline.after(ms, () => void (isAlive() && run())),
        clearTimeout: timeline.cancel,
      },
      random,
      newId,
      report: (error) => void handset.reports.push(error),
    };

    /** Kills the app now, or as the last of `operations` more storage operations lands. */
    const kill = (operations = 0) => {
      operationsLeft = Math.min(operationsLeft, operations);
    };
    return { device, isAlive, kill };
  };

  return handset;
};
