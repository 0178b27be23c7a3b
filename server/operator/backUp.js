import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { sql } from 'kysely';
import { peekAtSqlite, sqlitePath } from '../db/openDatabase.js';
import { readSettings } from './settings.js';

/** Copies one moment of the SQLite database to the new `file`, while a server goes on writing to it. */
export const backUp = async (env, file) => {
  const { values, requireSound } = readSettings(env, ['DATABASE_URL']);
  requireSound();
  const source = sqlitePath(values.DATABASE_URL);
  if (!source) throw new Error('This copies SQLite only. For PostgreSQL, use pg_dump.');
  if (!existsSync(source)) throw new Error(`There is no database at ${resolve(source)}.`);
  if (existsSync(file)) throw new Error(`${resolve(file)} already exists. Choose a new file name.`);

  // The copy gets its name only once it is whole and on disk.
  const draft = resolve(`${file}.${process.pid}.part`);
  await mkdir(dirname(draft), { recursive: true, mode: 0o700 });
  const handle = await open(draft, 'wx', 0o600);
  try {
    await peekAtSqlite(source, (db) => sql`vacuum into ${draft}`.execute(db));
    await handle.sync();
    await rename(draft, file);
  } finally {
    await handle.close();
    await rm(draft, { force: true });
  }
};
