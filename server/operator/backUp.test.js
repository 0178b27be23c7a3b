import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { callerAt, openSite, runCommand } from '#testing/production.js';

test('a backup taken while the server writes restores with all that was acknowledged before it', async (t) => {
  const site = await openSite(t, 'sqlite');
  const { call, accessToken } = await site.signIn(
    await site.serve({ RATE_LIMIT_FACTOR: '1000' }),
    'kim@example.com',
  );
  await call('POST', '/extras', { name: 'Oven', price: 2500 });

  const copy = join(site.folder, 'backups', 'Kim’s copy.sqlite');
  let result;
  runCommand(['backup', copy], site.env).then((ended) => (result = ended));
  for (let edit = 0; !result; edit += 1)
    assert.equal((await call('PATCH', '/profile', { bio: `Edit ${edit}` })).status, 200);
  assert.equal(result.exitCode, 0, result.stderr);
  assert.deepEqual(readdirSync(join(site.folder, 'backups')), ['Kim’s copy.sqlite']);
  assert.equal(statSync(copy).mode & 0o077, 0);

  const restored = await site.serve({ DATABASE_URL: `sqlite:${copy}` });
  const callRestored = callerAt(restored.address, accessToken);
  assert.equal((await callRestored('GET', '/extras')).body.items[0].name, 'Oven');
  assert.match((await callRestored('GET', '/profile')).body.bio, /^Edit \d+$/);
});

test('a backup overwrites nothing, invents no database, and leaves PostgreSQL to pg_dump', async (t) => {
  const site = await openSite(t, 'sqlite');
  const copy = join(site.folder, 'copy.sqlite');
  const complaint = async (env) => (await runCommand(['backup', copy], env)).stderr;
  assert.match(await complaint(site.env), /There is no database at/);
  assert.match(await complaint({ DATABASE_URL: 'postgres://db.example.com/jobs' }), /pg_dump/);
  assert.deepEqual(readdirSync(site.folder), []);

  await site.openDb();
  writeFileSync(copy, 'last week');
  assert.match(await complaint(site.env), /already exists/);
  assert.equal(readFileSync(copy, 'utf8'), 'last week');
});
