import { test } from 'node:test';
import { needProgram, POSTGRES } from '../../scripts/systemPackages.js';
import { crashRun } from './crashRun.js';

const RUNS = { sqlite: 'one server on an SQLite file', postgres: 'two servers on PostgreSQL' };

await needProgram(POSTGRES);
for (const [engine, servers] of Object.entries(RUNS)) {
  test(`50 kills of ${servers} lose nothing and pay nothing twice`, async (t) => {
    const counts = await crashRun(t, { engine, kills: 50, phones: 12 });
    for (const [name, count] of Object.entries(counts)) t.diagnostic(`${name}: ${count}`);
  });
}
