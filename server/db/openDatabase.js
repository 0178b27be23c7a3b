import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely';
import { GroupCommitDriver } from './GroupCommitDriver.js';
import { keepingPostgresStatements, keepingSqliteStatements } from './keepStatements.js';
import { migrate, refuseNewerDatabase } from './migrate.js';

// Kysely gives a migration and its record one transaction only if the adapter says that it can.
// Without that, a crash between the two would leave a database that never opens again.
class AtomicSqliteAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class AtomicSqliteDialect extends SqliteDialect {
  #database;

  constructor({ database }) {
    super({ database });
    this.#database = database;
  }

  createDriver() {
    return new GroupCommitDriver(keepingSqliteStatements(this.#database));
  }

  createAdapter() {
    return new AtomicSqliteAdapter();
  }
}

/** The file named by a `sqlite:PATH` address, or undefined for any other address. */
export const sqlitePath = (url) => /^sqlite:(.+)$/.exec(url)?.[1];

/** Runs `read(db)` on an existing SQLite file, and leaves its bytes as they were. */
export const peekAtSqlite = async (path, read) => {
  const { default: Sqlite } = await import('better-sqlite3');
  // On closing, a writer folds a leftover log into the file, and a reader leaves an empty log behind.
  const database = new Sqlite(path, { readonly: existsSync(`${path}-wal`), fileMustExist: true });
  const db = new Kysely({ dialect: new SqliteDialect({ database }) });
  return read(db).finally(() => db.destroy());
};

// SQLite would let every user of the machine read it. Its log files take this file's mode.
const createPrivateFile = (path) => {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  appendFileSync(path, '', { mode: 0o600 });
};

const sqliteDialect = async (path) => {
  const { default: Sqlite } = await import('better-sqlite3');
  if (existsSync(path)) await peekAtSqlite(path, refuseNewerDatabase);
  else if (path !== ':memory:') createPrivateFile(path);
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // An acknowledged tap has left the phone's queue, so it must already be on disk here.
  database.pragma('synchronous = FULL');
  return new AtomicSqliteDialect({ database });
};

const postgresDialect = async (connectionString) => {
  const { default: pg } = await import('pg');
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const Client = keepingPostgresStatements(pg.Client);
  const pool = new pg.Pool({ Client, connectionString, types, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its own query and is replaced; unheard, the event would end the process.
  const outliveLostConnection = () => undefined;
  pool.on('error', outliveLostConnection);
  pool.on('connect', (client) => client.on('error', outliveLostConnection));
  return new PostgresDialect({ pool });
};

/** Opens `sqlite:PATH` or `postgres://…` and brings its tables up to date. */
export const openDatabase = async (url) => {
  const path = sqlitePath(url);
  const db = new Kysely({ dialect: await (path ? sqliteDialect(path) : postgresDialect(url)) });
  try {
    if (!path) await refuseNewerDatabase(db);
    await migrate(db, path ? 'sqlite' : 'postgres');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
