import { SECOND } from '#rules/time.js';
import { installPackages } from './installPackages.js';
import { command, say } from './run.js';
import { STAGES } from './testStages.js';

const chooseStages = (asked) => {
  const known = Object.keys(STAGES);
  const unknown = asked.find((name) => !known.includes(name));
  if (unknown) throw new Error(`There is no stage "${unknown}". Choose from: ${known.join(', ')}.`);
  return asked.length > 0 ? asked : known;
};

const runStage = async (name) => {
  say(`\n=== ${name} ===`);
  const began = Date.now();
  const [{ reason }] = await Promise.allSettled([STAGES[name]()]);
  return { name, failure: reason?.message, seconds: Math.round((Date.now() - began) / SECOND) };
};

await command(async (stopped) => {
  const names = chooseStages(process.argv.slice(2));
  await installPackages();
  const results = [];
  for (const name of names) {
    results.push(stopped.aborted ? { name, failure: 'Not run.', seconds: 0 } : await runStage(name));
  }

  say('\n=== summary ===');
  for (const { name, failure, seconds } of results) {
    say(
      `${failure ? 'FAILED' : 'passed'}  ${name.padEnd(10)} ${String(seconds).padStart(4)} s  ${failure ?? ''}`,
    );
  }
  if (results.some(({ failure }) => failure)) process.exitCode = 1;
});
