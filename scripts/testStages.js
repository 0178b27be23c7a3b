import { startPostgresCluster } from '#testing/postgresCluster.js';
import { buildWebApp } from './buildWebApp.js';
import { exportApp } from './exportApp.js';
import { listFiles } from './project.js';
import { runNode, runTool, say } from './run.js';
import { CHROMIUM, needProgram, POSTGRES } from './systemPackages.js';

const runNodeTests = async (folders, env) => {
  const files = listFiles(folders).filter((file) => file.endsWith('.test.js'));
  // Given no files, Node would go looking for tests of its own choosing.
  if (files.length === 0) throw new Error(`There are no tests in ${folders.join(', ')}.`);
  return runNode(['--test', '--test-reporter=spec', ...files], { env, name: 'node --test' });
};

const lint = async () => {
  const checks = await Promise.allSettled([
    runTool('eslint', ['--max-warnings=0']),
    runTool('prettier', ['--check', '**/*.{js,cjs}']),
  ]);
  const failures = checks.filter(({ reason }) => reason).map(({ reason }) => reason.message);
  if (failures.length > 0) throw new Error(failures.join(' '));
};

const node = () => runNodeTests(['rules', 'server', 'scripts', 'testing', 'src'], { TEST_POSTGRES_URL: '' });

const postgres = async () => {
  await needProgram(POSTGRES);
  const cluster = await startPostgresCluster({ fsync: false });
  try {
    await runNodeTests(['server', 'testing/crash'], { TEST_POSTGRES_URL: cluster.url });
  } finally {
    await cluster.stop();
  }
};

const components = () => runTool('jest', []);

const browser = async () => {
  await needProgram(CHROMIUM);
  await buildWebApp();
  await runTool('playwright', ['test']);
};

const phones = () => {
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  if (!hasHermesCompiler) say('Hermes has no compiler for this processor, so the bundles stay JavaScript.');
  return exportApp([
    '--platform',
    'android',
    '--platform',
    'ios',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);
};

export const STAGES = { lint, node, postgres, components, browser, phones };
