import { register } from 'node:module';
import { parentPort, workerData } from 'node:worker_threads';

const { seeds, breakage } = workerData;
if (breakage) register('./breakOnLoad.js', import.meta.url, { data: breakage });
// Imported only now, so that the product's code is loaded through the hook.
const { runSeeds } = await import('./runSeeds.js');
parentPort.postMessage(await runSeeds(seeds));
