import { parseArgs } from 'node:util';
import { SECOND, toMs } from '#rules/time.js';
import { readDemoAccess } from '#server/demo/demoAccess.js';

const HELP = `Play a customer of the demo that "npm start" is running.

  npm run customer -- request   Ask for the cleaner's soonest free slot, at least 3 hours ahead
  npm run customer -- cancel    Cancel the furthest-off accepted job, taking this command's own first
  npm run customer -- review    Review the latest completed job that has no review

  --email ADDRESS   The cleaner (default: the demo cleaner)
  --job ID          The job to cancel or review
  --rating 1-5      The review's stars (default: 5)
  --text "WORDS"    The review's words
  --help            Show this`;

const TEXT = { type: 'string' };
const OPTIONS = { email: TEXT, job: TEXT, rating: TEXT, text: TEXT, help: { type: 'boolean', short: 'h' } };
const OPTIONS_OF = {
  request: ['email'],
  cancel: ['email', 'job'],
  review: ['email', 'job', 'rating', 'text'],
};

const misuse = (problem) => new Error(`${problem}\n\n${HELP}`);

const readArguments = (args) => {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw misuse(`${error.message.split(/\.\s/)[0]}.`);
  }
};

const findRunningDemo = async (dataDir) => {
  const access = await readDemoAccess(dataDir);
  const asking = access && fetch(`${access.address}/health`, { signal: AbortSignal.timeout(5 * SECOND) });
  const [health] = await Promise.allSettled([asking]);
  const now = toMs(health.value?.headers.get('X-Server-Time'));
  if (!now) throw new Error('The demo is not running. Run "npm start" in another terminal first.');
  return { dataDir, access, now };
};

/** Carries out `npm run customer` with these arguments, and gives the text to print. */
export const runCustomerCommand = async (args, dataDir) => {
  const { values, positionals } = readArguments(args);
  if (values.help) return HELP;
  const [step, extra] = positionals;
  if (!Object.hasOwn(OPTIONS_OF, step)) throw misuse('Say request, cancel or review.');
  if (extra) throw misuse(`"${extra}" needs an option before it. Options go after the "--".`);
  const unused = Object.keys(values).find((name) => !OPTIONS_OF[step].includes(name));
  if (unused) throw misuse(`--${unused} does not go with ${step}.`);
  const { rating = '5', text = 'Spotless, and right on time.' } = values;
  if (!/^[1-5]$/.test(rating)) throw misuse(`--rating is a whole number from 1 to 5, not "${rating}".`);

  const demo = await findRunningDemo(dataDir);
  // Loaded only now: until the demo has been started, its packages may not be installed.
  const { playCustomer } = await import('#server/demo/playCustomer.js');
  return playCustomer(demo, step, { ...values, rating: Number(rating), text });
};
