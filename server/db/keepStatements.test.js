import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openTestServer } from '#testing/testServer.js';

test('a kept statement recovers when its table gains a column', async (t) => {
  const { db } = await openTestServer(t);
  await sql`create table marks (name text)`.execute(db);
  await sql`insert into marks values ('a')`.execute(db);
  const read = db
    .selectFrom('marks')
    .selectAll()
    .select(sql`1`.as('last'))
    .where('name', '=', 'a');

  await db.connection().execute(async (connection) => {
    const rowsOf = async () => (await connection.executeQuery(read)).rows;
    assert.deepEqual(await rowsOf(), [{ name: 'a', last: 1 }]);
    await sql`alter table marks add column size integer default 7`.execute(connection);
    // PostgreSQL refuses the outdated statement once.
    assert.deepEqual(await rowsOf().catch(rowsOf), [{ name: 'a', size: 7, last: 1 }]);
  });
});
