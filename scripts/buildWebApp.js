import { chmodSync, existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportApp, hashSettings } from './exportApp.js';
import { hashFiles, inProject, listFiles } from './project.js';
import { say } from './run.js';

const WEB_BUILD = inProject('dist/web');
const STAMP = '.inputs';

const INPUTS = [
  ...['index.js', 'App.js', 'src', 'rules', 'assets', 'public'],
  ...['package.json', 'package-lock.json', 'jsconfig.json'],
  ...['babel', 'metro'].flatMap((tool) => [`${tool}.config.js`, `${tool}.config.cjs`]),
  ...['scripts/exportApp.js', 'scripts/finishWebBuild.js'],
];

const hashInputs = () =>
  hashFiles(
    listFiles(INPUTS).filter((file) => !/\.(test|spec)\.js$/.test(file)),
    hashSettings(),
  );

const isBuiltFrom = (inputs) =>
  existsSync(join(WEB_BUILD, STAMP)) && readFileSync(join(WEB_BUILD, STAMP), 'utf8') === inputs;

// Whole folders are renamed, so dist/web is a complete build or is not there.
const publish = (folder) => {
  const previous = `${folder}-previous`;
  chmodSync(folder, 0o755);
  if (existsSync(WEB_BUILD)) renameSync(WEB_BUILD, previous);
  renameSync(folder, WEB_BUILD);
  rmSync(previous, { recursive: true, force: true });
};

/** Builds dist/web, unless it was built from these very sources. */
export const buildWebApp = async () => {
  const inputs = hashInputs();
  if (isBuiltFrom(inputs)) return say('The web app is up to date.');
  say('Building the web app. The first build takes a minute or so.');
  await exportApp(['--platform', 'web'], async (folder) => {
    say('Adding offline support and compressing.');
    // Loaded late: it needs packages that may only just have been installed.
    const { finishWebBuild } = await import('./finishWebBuild.js');
    await finishWebBuild(folder);
    writeFileSync(join(folder, STAMP), inputs);
    publish(folder);
  });
  say('Built the web app in dist/web.');
};
