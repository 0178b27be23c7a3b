import { createLane } from './inOrder.js';

const FORMAT = 1;

const readEntry = (text) => {
  const entry = JSON.parse(text);
  const { actionId, jobId, kind, at } = entry.action;
  const isWhole =
    entry.format === FORMAT &&
    Number.isInteger(entry.seq) &&
    [actionId, jobId, at].every((field) => typeof field === 'string') &&
    Number.isFinite(Date.parse(at)) &&
    ['start', 'complete'].includes(kind) &&
    Number.isInteger(entry.about.utcOffsetMin);
  if (!isWhole) throw new Error('A queue entry is not in a known format.');
  return entry;
};

// Two tabs can pick the same number; a Start then goes before a Complete.
const tapOrder = (a, b) => a.seq - b.seq || b.action.kind.localeCompare(a.action.kind);

/**
 * One account's taps, stored until the server has answered for them. Each has a key of its own, so a bad
 * entry or a second tab cannot overwrite the rest. Memory changes only after storage has.
 * An entry is `{ format, seq, action, about, refusal? }`; `about` describes the job, without its address.
 */
export const createQueue = ({ storage, report }, cleanerId) => {
  const prefix = `queue/${cleanerId}/`;
  const keyOf = (actionId) => prefix + actionId;
  const entries = new Map();
  const damaged = new Set();
  const lane = createLane();

  const load = async (key) => {
    const actionId = key.slice(prefix.length);
    try {
      const text = await storage.getItem(key);
      if (text !== null) {
        const entry = readEntry(text);
        if (entry.action.actionId !== actionId) throw new Error('A queue entry is under the wrong key.');
        entries.set(actionId, entry);
      }
      damaged.delete(actionId);
    } catch (error) {
      if (!damaged.has(actionId)) report(error);
      damaged.add(actionId);
    }
  };

  // It only adds. An entry that another tab has sent is sent again here, which fetches the job's new state.
  const scan = () =>
    lane(async () => {
      const keys = await storage.getAllKeys();
      const unknown = keys.filter((key) => key.startsWith(prefix) && !entries.has(key.slice(prefix.length)));
      await Promise.all(unknown.map(load));
    });

  const write = async (entry) => {
    await storage.setItem(keyOf(entry.action.actionId), JSON.stringify(entry));
    entries.set(entry.action.actionId, entry);
  };

  const all = () => [...entries.values()].sort(tapOrder);

  const add = async (action, about) => {
    try {
      await write({ format: FORMAT, seq: (all().at(-1)?.seq ?? 0) + 1, action, about });
    } catch (error) {
      // An iPhone keeps a value that it failed to write in memory, and a scan would send this "not saved" tap.
      await storage.removeItem(keyOf(action.actionId)).catch(report);
      throw error;
    }
  };

  return {
    scan,
    all,
    waiting: () => all().filter(({ refusal }) => !refusal),
    hasJob: (jobId) => entries.size > 0 && [...entries.values()].some(({ action }) => action.jobId === jobId),
    damagedIds: () => [...damaged],
    add: (action, about) => lane(() => add(action, about)),
    markRefused: (actionId, refusal) => lane(() => write({ ...entries.get(actionId), refusal })),
    remove: (actionIds) =>
      lane(async () => {
        if (actionIds.length > 0) await storage.multiRemove(actionIds.map(keyOf));
        for (const actionId of actionIds) {
          entries.delete(actionId);
          damaged.delete(actionId);
        }
      }),
  };
};
