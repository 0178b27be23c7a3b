import { existsSync, readFileSync } from 'node:fs';
import { inProject } from './project.js';
import { run, say } from './run.js';

// npm writes this once an install has finished, native builds included.
const INSTALLED = 'node_modules/.package-lock.json';

const packagesIn = (lockFile) => JSON.parse(readFileSync(inProject(lockFile), 'utf8')).packages;

const matchesLockFile = () => {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      !path || (installed[path] ? installed[path].version === version : optional),
  );
};

export const IS_OWN_INSTALL = Boolean(process.env.CLEANER_JOBS_INSTALLING);

// On Windows npm is a batch file, which only a shell can run.
const npm = (words) =>
  run(`npm ${words} --include=dev --no-audit --no-fund`, [], {
    shell: true,
    name: 'npm',
    // npm hands its own flags down to scripts, and these would send the install elsewhere or skip it.
    env: { CLEANER_JOBS_INSTALLING: '1', npm_config_global: 'false', npm_config_dry_run: 'false' },
  });

/** Brings node_modules in line with the lock file. Nothing that this file imports may need a package. */
export const installPackages = async () => {
  const finishedBefore = existsSync(inProject(INSTALLED));
  if (finishedBefore && matchesLockFile()) return;
  say('Installing packages. Where SQLite has to be compiled, this takes a few minutes.');
  if (!existsSync(inProject('node_modules'))) return npm('ci');
  await npm('install --no-save');
  if (!finishedBefore) await npm('rebuild');
};
