import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import { migrate } from './migrate.js';

const sqliteDialect = async (path) => {
  const { default: Sqlite } = await import('better-sqlite3');
  if (path !== ':memory:') mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // An acknowledged tap has left the phone's queue, so it must already be on disk here.
  database.pragma('synchronous = FULL');
  return new SqliteDialect({ database });
};

const postgresDialect = async (connectionString) => {
  const { default: pg } = await import('pg');
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its own query and is replaced; unheard, the event would end the process.
  const outliveLostConnection = () => undefined;
  pool.on('error', outliveLostConnection);
  pool.on('connect', (client) => client.on('error', outliveLostConnection));
  return new PostgresDialect({ pool });
};

/** Opens `sqlite:PATH` or `postgres://…` and brings its tables up to date. */
export const openDatabase = async (url) => {
  const engine = url.startsWith('sqlite:') ? 'sqlite' : 'postgres';
  const dialect = await (engine === 'sqlite'
    ? sqliteDialect(url.slice('sqlite:'.length))
    : postgresDialect(url));
  const db = new Kysely({ dialect });
  try {
    await migrate(db, engine);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
