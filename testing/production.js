import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '#server/db/openDatabase.js';
import { startServer } from '#server/operator/startServer.js';
import { openMailServer } from './mailServer.js';
import { createTestDatabase, ENGINE } from './testDatabase.js';

const BIN = fileURLToPath(new URL('../bin/cleaner-jobs.js', import.meta.url));

/** Runs `cleaner-jobs` to its end, with `env` as its whole environment. */
export const runCommand = (args, env = {}) =>
  new Promise((resolve) => {
    execFile(process.execPath, [BIN, ...args], { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });

/** `cleaner-jobs serve` in a process of its own, once it listens. `stop(signal)` gives its exit code. */
export const spawnServer = async (env) => {
  const child = spawn(process.execPath, [BIN, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit').then(([exitCode]) => exitCode);
  const address = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const listening = /listening at (http[^"]+)/.exec(line);
      if (listening) resolve(listening[1]);
    });
    exited.then(() => reject(new Error('The server did not start.')));
  });
  const stop = (signal) => {
    child.kill(signal);
    return exited;
  };
  return { address, stop };
};

/** Calls `address` over real HTTP, giving `{ status, body, headers }`. */
export const callerAt = (address, token) => async (method, path, body, headers) => {
  const reply = await fetch(address + path, {
    method,
    body: body && JSON.stringify(body),
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}`, ...headers },
  });
  const isJson = reply.headers.get('content-type')?.includes('json');
  return {
    status: reply.status,
    body: isJson ? await reply.json() : Buffer.from(await reply.arrayBuffer()),
    headers: Object.fromEntries(reply.headers),
  };
};

/**
 * What an operator provides: a folder, an empty database on `engine`, a mail server, and the `env` that
 * names them. Whatever is started from it ends with the test `t`.
 */
export const openSite = async (t, engine = ENGINE) => {
  const folder = mkdtempSync(join(tmpdir(), 'cleaner-jobs-site-'));
  const file = join(folder, 'jobs.sqlite');
  const database = engine === 'sqlite' ? { url: `sqlite:${file}` } : await createTestDatabase();
  const closers = [];
  t.after(async () => {
    for (const close of closers) await close();
    await database.drop?.();
    rmSync(folder, { recursive: true });
  });
  const mailbox = await openMailServer(t);
  const env = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://jobs.example.com/',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Cleaner Jobs <codes@example.com>',
    PAYMENTS: 'sandbox',
    PLACES_FILE: 'sample',
    PORT: '0',
  };

  /** The production server in this process, with its log `lines`. */
  const serve = async (changes) => {
    const lines = [];
    const app = await startServer({ ...env, ...changes }, { write: (line) => lines.push(line) });
    closers.push(() => app.close());
    return { app, lines, address: app.listeningOrigin, call: callerAt(app.listeningOrigin) };
  };

  const spawnHere = async (changes) => {
    const server = await spawnServer({ ...env, ...changes });
    closers.push(() => server.stop('SIGKILL'));
    return { ...server, call: callerAt(server.address) };
  };

  const openDb = async () => {
    const db = await openDatabase(database.url);
    closers.push(() => db.destroy());
    return db;
  };

  const signIn = async ({ address, call }, email) => {
    await call('POST', '/auth/request-code', { email });
    const { body } = await call('POST', '/auth/verify', { email, code: mailbox.lastCode() });
    return { ...body, call: callerAt(address, body.accessToken) };
  };

  return { folder, file, env, mailbox, serve, spawn: spawnHere, openDb, signIn };
};
