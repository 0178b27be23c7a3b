import { createLane } from './inOrder.js';

/** Completion notes as they are being typed. Like the queue, they are the cleaner's work and outlive sign-out. */
export const createDrafts = ({ storage, report }, cleanerId, makingRoom) => {
  const keyOf = (jobId) => `draft/${cleanerId}/${jobId}`;
  // Memory has the last word, so a full storage still keeps the note while the app is open.
  const typed = new Map();
  const lane = createLane();

  return {
    read: async (jobId) => typed.get(jobId) ?? (await storage.getItem(keyOf(jobId)).catch(report)) ?? '',
    keep: (jobId, note) => {
      typed.set(jobId, note);
      return lane(() =>
        note ? makingRoom(() => storage.setItem(keyOf(jobId), note)) : storage.removeItem(keyOf(jobId)),
      ).catch(report);
    },
  };
};
