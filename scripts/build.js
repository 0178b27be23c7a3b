import { buildWebApp } from './buildWebApp.js';
import { installPackages } from './installPackages.js';
import { command } from './run.js';

await command(async () => {
  await installPackages();
  await buildWebApp();
});
