import { once } from 'node:events';
import { buildWebApp } from './buildWebApp.js';
import { DATA_DIR, readPort } from './demoSettings.js';
import { installPackages } from './installPackages.js';
import { command } from './run.js';

await command(async (stopped) => {
  const port = readPort();
  await installPackages();
  await buildWebApp();
  const { startDemo } = await import('#server/demo/startDemo.js');
  const demo = await startDemo({ dataDir: DATA_DIR, port });
  if (!stopped.aborted) await once(stopped, 'abort');
  await demo.close();
});
