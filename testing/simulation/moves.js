import { startOpensAt } from '#rules/jobStates.js';
import { DAY, HOUR, MINUTE, SECOND, toMs } from '#rules/time.js';
import { openSession } from '#server/auth/sessions.js';
import { NO_SIGNAL } from '../fakeLink.js';

const TROUBLES = [
  NO_SIGNAL,
  { lose: 'reply' },
  { lose: 'reply' },
  { hang: 'request' },
  { hang: 'reply' },
  { status: 503 },
  { status: 429, headers: { 'retry-after': '5' } },
  // These outlast the phone's time-out, so the request or its reply is overtaken by the retry.
  { up: 25 * SECOND },
  { down: 25 * SECOND },
  { down: 5 * SECOND },
];

const signals = (dice) => {
  const good = () => ({ up: dice.between(5, 300), down: dice.between(5, 300) });
  return {
    good,
    none: () => NO_SIGNAL,
    patchy: () => ({ ...good(), ...(dice.chance(0.5) && dice.pick(TROUBLES)) }),
    oneWay: () => ({ ...good(), lose: 'reply' }),
  };
};

/** Launches the app, after putting a session in the keychain if it has none. */
export const relaunch = async ({ server, cleaner, timeline }, phone) => {
  phone.kill();
  phone.handset.keychain ??= {
    ...(await openSession(server.context, cleaner.cleanerId)),
    cleanerId: cleaner.cleanerId,
    accessIssuedAt: timeline.now(),
  };
  phone.boot().resume();
};

const nextStepOn = (phone, job) => {
  if (job.status === 'in_progress') return 'complete';
  const isOpen = phone.app.clock.now() >= startOpensAt(toMs(job.startAt));
  return job.status === 'accepted' && isOpen ? 'start' : null;
};

const tap = ({ dice, count }, phone) => {
  const job = dice.pick(
    [...phone.shown().jobs.values()]
      .filter((shown) => nextStepOn(phone, shown))
      .sort((a, b) => a.id.localeCompare(b.id)),
  );
  if (!job) return;
  const kind = nextStepOn(phone, job);
  const note = dice.chance(0.6) ? `Note ${dice.between(1, 9999)}` : '';
  const workday = phone.workday();
  for (let taps = dice.chance(0.15) ? 2 : 1; taps > 0; taps -= 1) {
    workday[kind](job.id, note).then(
      () => phone.witness.confirmed.push({ jobId: job.id, kind }),
      () => count('taps turned down on the spot'),
    );
  }
  return `${kind} ${job.id}`;
};

const setSignal = ({ dice }, phone) => {
  const [name, fateOf] = dice.pick(Object.entries(signals(dice)));
  phone.link.fateOf = fateOf;
  if (dice.chance(0.5)) phone.app.checkLine();
  return name;
};

const killSoon = ({ dice, count }, phone) => {
  const operations = dice.chance(0.3) ? 0 : dice.between(1, 12);
  phone.kill(operations);
  count('kills');
  return `after ${operations} storage operations`;
};

/** Each move is `[weight, (world, phone) => detail]`. It sets things going; the caller lets time pass. */
const MOVES = {
  tap: [10, tap],
  tapAndDie: [
    3,
    async (world, phone) => {
      const tapped = tap(world, phone);
      await world.timeline.advance(world.dice.between(0, 60));
      return `${tapped}, ${killSoon(world, phone)}`;
    },
  ],
  kill: [2, killSoon],
  signal: [5, setSignal],
  foreground: [1, (world, phone) => void phone.app.resume()],
  sendNow: [1, (world, phone) => void phone.workday().sendNow()],
  background: [
    2,
    ({ dice, timeline }) => timeline.skip(dice.pick([5 * MINUTE, 16 * MINUTE, 40 * MINUTE, HOUR, 8 * DAY])),
  ],
  clockError: [
    2,
    ({ dice }, phone) => (phone.handset.clockError = dice.pick([0, -2 * HOUR, 2 * HOUR, DAY, 10 * MINUTE])),
  ],
  expireTokens: [
    1,
    async ({ server, cleaner }) => {
      await server.db.deleteFrom('accessTokens').where('cleanerId', '=', cleaner.cleanerId).execute();
    },
  ],
  cancel: [
    1.5,
    async ({ dice, server, jobs }) => {
      const { id } = dice.pick(jobs);
      return `${id}: ${(await server.customer.post(`/customer/jobs/${id}/cancel`)).status}`;
    },
  ],
  payments: [
    1,
    ({ dice, server }) => {
      const behaviour = { capture: dice.pick(['ok', 'fail']), authorize: dice.pick(['ok', 'fail']) };
      return JSON.stringify(Object.assign(server.context.payments.behaviour, behaviour));
    },
  ],
  sweep: [0.5, async ({ server }) => void (await server.control('sweep'))],
  diskSpace: [
    0.5,
    ({ dice }, { handset }) =>
      (handset.capacity = dice.chance(0.5) ? Infinity : handset.used() + dice.between(0, 600)),
  ],
  dismiss: [
    0.5,
    ({ count }, phone) => {
      const refused = phone.changes().filter(({ state }) => state === 'refused');
      const ids = refused.map(({ action }) => action.actionId);
      for (const id of ids) phone.witness.dismissed.add(id);
      phone.workday().dismissChanges(ids);
      count('dismissals', ids.length);
    },
  ],
  signOut: [0.3, (world, phone) => void phone.app.signOut()],
};

const DECK = Object.entries(MOVES).flatMap(([name, [weight, play]]) =>
  Array(Math.round(weight * 10)).fill({ name, play }),
);

/** Plays one random move on `phone`, and says what it was. */
export const playMove = async (world, phone) => {
  if (!phone.isAlive() || phone.state().phase === 'signedOut') {
    await relaunch(world, phone);
    return 'launch';
  }
  if (!phone.workday()) return 'wait for the app to open';
  const { name, play } = world.dice.pick(DECK);
  return `${name} ${(await play(world, phone)) ?? ''}`;
};
