import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** `runSeeds` on a thread of its own, optionally with one of the product's files broken as it loads. */
export const runInWorker = async (seeds, breakage) => {
  const worker = new Worker(new URL('./worker.js', import.meta.url), { workerData: { seeds, breakage } });
  const [result] = await once(worker, 'message');
  return result;
};
