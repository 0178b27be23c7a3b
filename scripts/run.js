import { spawn } from 'node:child_process';
import { addAbortListener, once } from 'node:events';
import { SECOND } from '#rules/time.js';
import { inProject } from './project.js';

// Run by Node itself, with no shell or npx between, so that a signal reaches the tool.
const TOOLS = {
  eslint: 'eslint/bin/eslint.js',
  expo: 'expo/bin/cli',
  jest: 'jest/bin/jest.js',
  playwright: '@playwright/test/cli.js',
  prettier: 'prettier/bin/prettier.cjs',
};

const PROGRESS_EVERY = 10 * SECOND;

const stopping = new AbortController();

export const say = (text) => process.stdout.write(`${text}\n`);

/** Runs a program in the project's folder, showing its output. `env` adds to this process's own. */
export const run = async (program, args, { env, name = program, ...options } = {}) => {
  if (stopping.signal.aborted) throw new Error('Stopped.');
  const child = spawn(program, args, {
    cwd: inProject(),
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const interrupt = addAbortListener(stopping.signal, () => child.kill('SIGINT'));
  const [code, signal] = await once(child, 'exit').finally(interrupt[Symbol.dispose]);
  if (stopping.signal.aborted) throw new Error('Stopped.');
  if (code !== 0) throw new Error(`${name} failed (${signal ?? `exit code ${code}`}).`);
};

/** Waits for `work`, saying now and then that it goes on. For tools that work in silence. */
export const withProgress = (doing, work) => {
  let waited = 0;
  const timer = setInterval(
    () => say(`  still ${doing} (${(waited += PROGRESS_EVERY) / SECOND} s)`),
    PROGRESS_EVERY,
  );
  return work.finally(() => clearInterval(timer));
};

export const runNode = (args, options) => run(process.execPath, args, options);

export const runTool = (name, args, options) =>
  runNode([inProject(`node_modules/${TOOLS[name]}`), ...args], { name, ...options });

/**
 * The body of a command. A failure ends it with the reason and no stack. Ctrl-C ends the program that is
 * running and aborts `stopped`, so that `work` gets to clean up.
 */
export const command = async (work) => {
  // npm repeats the signal, so the listeners stay.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());
  try {
    await work(stopping.signal);
  } catch (error) {
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
  }
};
