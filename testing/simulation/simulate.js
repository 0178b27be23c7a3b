import { parseArgs } from 'node:util';
import { runInWorker } from './runInWorker.js';
import { seedsUpTo } from './runSeeds.js';

const THREADS = 2;

const { values } = parseArgs({
  options: { seeds: { type: 'string', default: '10000' }, seed: { type: 'string' } },
});
if (!/^[1-9]\d{0,6}$/.test(values.seed ?? values.seeds)) {
  process.stderr.write('Give --seeds or --seed a whole number from 1 to 9999999.\n');
  process.exit(2);
}

const say = (line) => process.stdout.write(`${line}\n`);
const seeds = values.seed ? [Number(values.seed)] : seedsUpTo(Number(values.seeds));
const shares = Array.from({ length: Math.min(THREADS, seeds.length) }, (unused, thread) =>
  seeds.filter((seed, index) => index % THREADS === thread),
);

say(values.seed ? `Replaying seed ${values.seed}…` : `Running ${seeds.length} seeds…`);
const results = await Promise.all(shares.map((share) => runInWorker(share)));
const total = (amountOf) => results.reduce((sum, result) => sum + (amountOf(result) ?? 0), 0);

if (values.seed) say(results[0].trace.join('\n'));
for (const name of new Set(results.flatMap(({ tally }) => Object.keys(tally)).sort())) {
  say(`${name}: ${total(({ tally }) => tally[name])}`);
}
const failures = results.flatMap(({ failure }) => failure ?? []);
for (const { seed, message } of failures) {
  say(`Seed ${seed} failed: ${message}\nReplay it with: npm run simulate -- --seed ${seed}`);
}
say(`${total(({ runs }) => runs)} run, ${failures.length} failed.`);
process.exitCode = failures.length > 0 ? 1 : 0;
