import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { onPath } from './onPath.js';

// Debian, Homebrew and Postgres.app keep the server's programs off the PATH, in a folder per version.
const VERSION_HOMES = [
  '/usr/lib/postgresql',
  '/opt/homebrew/opt',
  '/usr/local/opt',
  '/Applications/Postgres.app/Contents/Versions',
];

/** The folder of PostgreSQL's server programs, or undefined if this machine has none. */
export const findPostgres = () => {
  const versioned = VERSION_HOMES.filter(existsSync).flatMap((home) =>
    readdirSync(home).map((version) => join(home, version, 'bin/postgres')),
  );
  const program = [...onPath('postgres'), ...versioned.reverse()].find(existsSync);
  return program && dirname(realpathSync(program));
};

const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
};

// PostgreSQL refuses to run as root.
const clusterOwner = () => {
  if (process.getuid?.() !== 0) return {};
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
};

/**
 * A throw-away PostgreSQL on a free loopback port, as `{ url, restart, stop }`. `restart()` crashes it and
 * brings it back at the same `url`; `stop()` also deletes its data. `fsync: false` trades durability for speed.
 */
export const startPostgresCluster = async ({ fsync = true } = {}) => {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const owner = clusterOwner();
  const folder = mkdtempSync(join(tmpdir(), 'cleaner-jobs-postgres-'));
  const [data, log, passwordFile] = ['data', 'log', 'password'].map((name) => join(folder, name));
  const [port, password] = [await freePort(), randomUUID()];
  writeFileSync(passwordFile, password);
  if (owner.uid) for (const path of [folder, passwordFile]) chownSync(path, owner.uid, owner.gid);

  const call = (program, ...args) =>
    promisify(execFile)(join(programs, program), ['-D', data, ...args], {
      ...owner,
      cwd: folder,
      env: { ...process.env, LC_ALL: 'C' },
    });
  const settings = `-p ${port} -h 127.0.0.1 -c unix_socket_directories= -c max_connections=300 -c fsync=${fsync}`;
  const start = () => call('pg_ctl', 'start', '--wait', '--log', log, '-o', settings);
  const crash = () => call('pg_ctl', 'stop', '--wait', '--mode=immediate');
  const remove = () => rmSync(folder, { recursive: true, force: true });

  try {
    await call(
      'initdb',
      '--username=postgres',
      `--pwfile=${passwordFile}`,
      '--auth=scram-sha-256',
      '--encoding=UTF8',
      '--no-sync',
    );
    await start();
  } catch (error) {
    const logged = existsSync(log) ? readFileSync(log, 'utf8') : '';
    remove();
    throw new Error(`PostgreSQL did not start. ${error.message}${logged}`, { cause: error });
  }
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    restart: () => crash().then(start),
    stop: () => crash().finally(remove),
  };
};
