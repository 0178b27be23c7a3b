import assert from 'node:assert/strict';
import { copyFileSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { openSite, runCommand } from '#testing/production.js';
import { openDatabase } from './openDatabase.js';

const NEWER = /from a newer release of Cleaner Jobs \(it has migration 999-later\)\. Nothing was changed/;
const LATER_MIGRATION = { name: '999-later', timestamp: '2099-01-01T00:00:00.000Z' };

// The -shm file is SQLite's scratch index of the log, rebuilt by any reader.
const filesIn = (folder) =>
  readdirSync(folder)
    .filter((name) => !name.endsWith('-shm'))
    .map((name) => [name, readFileSync(join(folder, name))]);

const markAsNewer = async (site) => {
  const db = await site.openDb();
  await db.insertInto('kysely_migration').values(LATER_MIGRATION).execute();
  return db;
};

test('serve refuses a database from a newer release, and says so', async (t) => {
  const site = await openSite(t);
  const db = await markAsNewer(site);
  const { exitCode, stderr } = await runCommand(['serve'], site.env);
  assert.equal(exitCode, 1);
  assert.match(stderr, NEWER);
  assert.deepEqual(await db.selectFrom('deployment').selectAll().execute(), []);
});

for (const journal of ['wal', 'delete']) {
  test(`a newer SQLite file in ${journal} mode keeps every byte`, async (t) => {
    const site = await openSite(t, 'sqlite');
    await (await markAsNewer(site)).destroy();
    new Sqlite(site.file).exec(`pragma journal_mode = ${journal}`).close();
    const before = filesIn(site.folder);
    await assert.rejects(openDatabase(site.env.DATABASE_URL), NEWER);
    assert.deepEqual(filesIn(site.folder), before);
  });
}

test('a newer SQLite file that a crash left with its log keeps every byte', async (t) => {
  const [live, crashed] = [await openSite(t, 'sqlite'), await openSite(t, 'sqlite')];
  await markAsNewer(live);
  for (const ending of ['', '-wal']) copyFileSync(live.file + ending, crashed.file + ending);
  const before = filesIn(crashed.folder);
  await assert.rejects(openDatabase(crashed.env.DATABASE_URL), NEWER);
  assert.deepEqual(filesIn(crashed.folder), before);
});

test('a migration that is cut off before it is recorded leaves nothing behind', async (t) => {
  const { file, env } = await openSite(t, 'sqlite');
  new Sqlite(file)
    .exec('create table kysely_migration (name text primary key, timestamp text)')
    .exec(`create trigger cut before insert on kysely_migration begin select raise(abort, 'cut off'); end`)
    .close();
  await assert.rejects(openDatabase(env.DATABASE_URL), /cut off/);
  new Sqlite(file).exec('drop trigger cut').close();
  const db = await openDatabase(env.DATABASE_URL);
  assert.deepEqual(await db.selectFrom('jobs').selectAll().execute(), []);
  await db.destroy();
});

test('a new SQLite database and its log can be read only by their owner', async (t) => {
  const site = await openSite(t, 'sqlite');
  await site.openDb();
  for (const ending of ['', '-wal']) assert.equal(statSync(site.file + ending).mode & 0o077, 0);
});
