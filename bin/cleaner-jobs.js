#!/usr/bin/env node
import { once } from 'node:events';
import { resolve } from 'node:path';
import { readPort } from '../scripts/demoSettings.js';
import { command, say } from '../scripts/run.js';

const USAGE = `Usage: cleaner-jobs COMMAND

  demo             Try the app with made-up data, kept in ./cleaner-jobs-demo
  serve            Run the production server
  backup FILE      Copy the live SQLite database to FILE
  check-payments   Run the contract tests against the PAYMENTS module

Settings are environment variables, listed in docs/server.md.`;

const keepOpen = async (server, stopped) => {
  if (!stopped.aborted) await once(stopped, 'abort');
  await server.close();
};

const COMMANDS = {
  demo: async (stopped) => {
    const { startDemo } = await import('#server/demo/startDemo.js');
    await keepOpen(await startDemo({ dataDir: resolve('cleaner-jobs-demo'), port: readPort() }), stopped);
  },
  serve: async (stopped) => {
    const { startServer } = await import('#server/operator/startServer.js');
    await keepOpen(await startServer(process.env), stopped);
  },
  'backup FILE': async (stopped, file) => {
    const { backUp } = await import('#server/operator/backUp.js');
    await backUp(process.env, file);
    say(`Copied the database to ${resolve(file)}`);
  },
  'check-payments': async () => {
    const { checkPayments } = await import('#server/operator/checkPayments.js');
    await checkPayments(process.env, say);
  },
};

await command(async (stopped) => {
  const words = process.argv.slice(2);
  if (words[0] === 'help' || words.includes('--help') || words.includes('-h')) return say(USAGE);
  const [name, ...files] = words;
  const form = [name, ...files.map(() => 'FILE')].join(' ');
  if (!Object.hasOwn(COMMANDS, form)) throw new Error(USAGE);
  return COMMANDS[form](stopped, ...files);
});

// The operator's payment module may hold connections open. The empty write waits for earlier output.
process.stdout.write('', () => process.stderr.write('', () => process.exit()));
