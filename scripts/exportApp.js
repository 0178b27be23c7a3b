import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { hashFiles, inProject, listFiles } from './project.js';
import { runTool, withProgress } from './run.js';

const SETTINGS_FILES = [
  'app.json',
  'app.config.js',
  '.env',
  '.env.local',
  '.env.production',
  '.env.production.local',
];

/** Changes with any setting that Expo writes into a bundle. */
export const hashSettings = () => {
  const variables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hashFiles(listFiles(SETTINGS_FILES), JSON.stringify(variables.sort()));
};

/** Exports the app into a temporary folder, which lasts until `finish(folder)` is done. */
export const exportApp = async (args, finish) => {
  // Metro caches code, settings and all, in the temporary folder, so each set of settings gets its own.
  const cache = inProject(`.cache/expo/${hashSettings()}`);
  await mkdir(cache, { recursive: true });
  await mkdir(inProject('dist'), { recursive: true });
  const folder = await mkdtemp(inProject('dist/export-'));
  const env = {
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    TMPDIR: cache,
    TEMP: cache,
  };
  try {
    await withProgress('bundling', runTool('expo', ['export', ...args, '--output-dir', folder], { env }));
    await finish?.(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
};
