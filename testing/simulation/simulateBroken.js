import { runInWorker } from './runInWorker.js';
import { seedsUpTo } from './runSeeds.js';

const SEEDS = seedsUpTo(2000);
const FORGET_EARLIER_TAPS = ['.executeTakeFirst();', '.executeTakeFirst().then(() => undefined);'];

const BREAKAGES = {
  'A tap is confirmed before it is saved': {
    file: 'src/sync/createQueue.js',
    edits: [
      [
        'await storage.setItem(keyOf(entry.action.actionId), JSON.stringify(entry));',
        'storage.setItem(keyOf(entry.action.actionId), JSON.stringify(entry)).catch(report);',
      ],
    ],
  },
  'The server has no replay check': { file: 'server/on-site/applyAction.js', edits: [FORGET_EARLIER_TAPS] },
  // The subtle form: nothing jams and nothing is paid twice, since the steps are idempotent by state too.
  'The server judges a replay afresh': {
    file: 'server/on-site/applyAction.js',
    edits: [
      FORGET_EARLIER_TAPS,
      [".insertInto('jobActions')", ".insertInto('jobActions').onConflict((clash) => clash.doNothing())"],
    ],
  },
};

const say = (line) => process.stdout.write(`${line}\n`);

// A failure proves something only if the same seed passes on the code as it is.
for (const [name, breakage] of Object.entries(BREAKAGES)) {
  const { failure } = await runInWorker(SEEDS, breakage);
  const isCaught = failure && !(await runInWorker([failure.seed])).failure;
  if (isCaught) say(`${name}: caught by seed ${failure.seed}: ${failure.message.split('\n')[0]}`);
  else say(`${name}: ${failure ? `seed ${failure.seed} fails unbroken too` : 'NOT CAUGHT'}`);
  if (!isCaught) process.exitCode = 1;
}
