import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { openDatabase } from './openDatabase.js';

/** A database file with a table of `marks`. `committed()` reads it from outside, as a restart would. */
const openMarks = async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'cleaner-jobs-commit-'));
  const file = join(folder, 'marks.sqlite');
  const db = await openDatabase(`sqlite:${file}`);
  await sql`create table marks (
    name text primary key, parent text references marks deferrable initially deferred
  )`.execute(db);
  const outsider = new Sqlite(file);
  t.after(async () => {
    outsider.close();
    await db.destroy();
    rmSync(folder, { recursive: true });
  });
  const mark = (row, then) =>
    db.transaction().execute(async (trx) => {
      await trx.insertInto('marks').values(row).execute();
      await then?.(trx);
    });
  return { db, mark, committed: () => outsider.prepare('select name from marks order by 1').pluck().all() };
};

const statusesOf = async (promises) => (await Promise.allSettled(promises)).map(({ status }) => status);

test('transactions that arrive together commit together, before any writer or reader is answered', async (t) => {
  const { db, mark, committed } = await openMarks(t);
  const callers = [
    mark({ name: 'a' }),
    mark({ name: 'b' }, () => assert.deepEqual(committed(), [])),
    db.selectFrom('marks').selectAll().execute(),
  ];
  for (const seen of await Promise.all(callers.map((caller) => caller.then(committed)))) {
    assert.deepEqual(seen, ['a', 'b']);
  }
});

test('a transaction that fails takes none of its group with it', async (t) => {
  const { mark, committed } = await openMarks(t);
  const group = [mark({ name: 'a' }), mark({ name: 'b' }, assert.fail), mark({ name: 'c' })];
  assert.deepEqual(await statusesOf(group), ['fulfilled', 'rejected', 'fulfilled']);
  assert.deepEqual(committed(), ['a', 'c']);
});

const GROUP_FAULTS = {
  'the commit fails': ({ mark }) => mark({ name: 'b', parent: 'missing' }),
  'SQLite rolls everything back': ({ mark }) =>
    mark({ name: 'b' }, (trx) => sql`insert or rollback into marks (name) values ('b')`.execute(trx)),
};

for (const [fault, cause] of Object.entries(GROUP_FAULTS)) {
  test(`when ${fault}, nobody is told that lost work was saved, and later work goes on`, async (t) => {
    const marks = await openMarks(t);
    assert.deepEqual(await statusesOf([marks.mark({ name: 'a' }), cause(marks)]), ['rejected', 'rejected']);
    await marks.mark({ name: 'c' });
    assert.deepEqual(marks.committed(), ['c']);
  });
}
