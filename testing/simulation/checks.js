import assert from 'node:assert/strict';
import { startOpensAt } from '#rules/jobStates.js';
import { toMs } from '#rules/time.js';
import { tapsIn } from '../fakeLink.js';
import { hasReached } from './witness.js';

const outcomesIn = (request) => {
  const { status, data } = request.reply;
  if (request.body.actions) return status === 200 ? JSON.parse(data).results : [];
  const outcome = { 200: 'applied', 400: 'refused', 404: 'refused', 409: 'refused' }[status];
  return outcome ? [{ ...tapsIn(request)[0], outcome, code: JSON.parse(data).code }] : [];
};

const checkTaps = ({ witness, changes }, { records, jobs }) => {
  const refusals = new Map(changes().map((change) => [change.action.actionId, change]));
  const wasSeenRefused = ({ actionId }) => refusals.has(actionId) || witness.dismissed.has(actionId);

  for (const action of witness.shown.values()) {
    const what = `a confirmed ${action.kind} on ${action.jobId}`;
    const copies = records.filter(({ actionId }) => actionId === action.actionId);
    assert.equal(copies.length, 1, `${what} is on the server ${copies.length} times`);
    assert.equal(copies[0].note, action.note ?? null, `${what} lost its note`);
    assert.equal(
      wasSeenRefused(action),
      copies[0].outcome === 'refused',
      `${what} was ${copies[0].outcome}, but the phone says otherwise`,
    );
  }
  for (const { jobId, kind } of witness.confirmed) {
    const isRefused = [...witness.shown.values()].some(
      (action) => action.jobId === jobId && action.kind === kind && wasSeenRefused(action),
    );
    assert.ok(isRefused || hasReached(jobs.get(jobId), kind), `a confirmed ${kind} on ${jobId} was lost`);
  }
};

const checkOrder = ({ witness }, { records, jobs }) => {
  for (const id of jobs.keys()) {
    const idsIn = (taps) =>
      taps.filter((tap) => tap.jobId === id && witness.shown.has(tap.actionId)).map((tap) => tap.actionId);
    assert.deepEqual(idsIn(records), idsIn([...witness.shown.values()]), `taps on ${id} changed order`);
  }
};

const checkReplays = ({ link }, { records }, count) => {
  const answers = link
    .tapRequests()
    .filter(({ reply }) => reply)
    .flatMap(outcomesIn);
  for (const { actionId, outcome, code } of answers) {
    const record = records.find((tap) => tap.actionId === actionId);
    assert.deepEqual(
      [outcome, code ?? null],
      [record?.outcome, record?.code],
      `one actionId got two outcomes: ${record?.outcome} and ${outcome}`,
    );
  }
  count('replays', answers.length - new Set(answers.map(({ actionId }) => actionId)).size);
};

const checkScreen = (phone, { jobs }) => {
  const essence = (job) => job && [job.status, job.startedAt, job.completedAt, job.completionNote];
  for (const job of jobs.values()) {
    assert.deepEqual(essence(phone.job(job)), essence(job), `a phone and the server differ on ${job.id}`);
  }
};

const checkJob = (job, { records, captures, earnings }) => {
  const amountsIn = (rows) => rows.filter(({ jobId }) => jobId === job.id).map(({ amount }) => amount);
  const isCompleted = job.status === 'completed';
  assert.deepEqual(amountsIn(captures), isCompleted ? [job.total] : [], `wrong captures for ${job.id}`);
  assert.deepEqual(amountsIn(earnings), isCompleted ? [job.payout] : [], `wrong earnings for ${job.id}`);

  const taps = records.filter(({ jobId }) => jobId === job.id);
  const applied = taps.filter(({ outcome }) => outcome === 'applied');
  const completions = applied.filter(({ kind }) => kind === 'complete');
  assert.equal(isCompleted, completions.length > 0, `${job.id} does not match its Complete taps`);
  assert.equal(hasReached(job, 'start'), applied.length > 0, `${job.id} does not match its taps`);
  assert.equal(job.completionNote, completions.find(({ note }) => note)?.note ?? null, 'the wrong note won');

  const opensAt = startOpensAt(toMs(job.startAt));
  const isInTime = (at) => at >= opensAt && at < (toMs(job.cancelledAt) ?? Infinity);
  if (job.startedAt) assert.ok(isInTime(toMs(job.startedAt)), `${job.id} started when it could not`);
  if (isCompleted) assert.ok(job.completedAt >= job.startedAt, `${job.id} ended before it began`);
  for (const { at } of taps.filter(({ kind, outcome }) => kind === 'start' && outcome === 'refused')) {
    assert.ok(!isInTime(at), `a Start in good time on ${job.id} was refused`);
  }
};

const readTruth = async ({ server, cleaner }) => {
  const own = (table) => server.db.selectFrom(table).selectAll().where('cleanerId', '=', cleaner.cleanerId);
  const caller = server.withToken((await server.stranger.post('/auth/refresh', cleaner)).body.accessToken);
  return {
    jobs: new Map((await caller.get('/jobs')).body.items.map((job) => [job.id, job])),
    totals: (await caller.get('/earnings')).body,
    records: await own('jobActions').orderBy('turn').orderBy('position').execute(),
    earnings: await own('ledger').execute(),
    captures: await server.context.payments.listCaptures(),
  };
};

/** Throws unless every promise to the cleaner and the customer was kept. */
export const checkOutcome = async (world) => {
  const { phones, count } = world;
  const truth = await readTruth(world);
  assert.equal(truth.jobs.size, world.jobs.length);
  for (const phone of phones) {
    for (const check of [checkTaps, checkOrder, checkReplays, checkScreen]) check(phone, truth, count);
    assert.equal(phone.witness.lies[0], undefined, phone.witness.lies[0]);
    count('taps', phone.witness.shown.size);
  }
  const jobs = [...truth.jobs.values()];
  for (const job of jobs) checkJob(job, truth);

  const completed = jobs.filter(({ status }) => status === 'completed');
  const owed = completed.reduce((sum, { payout }) => sum + payout, 0);
  assert.equal(truth.totals.available + truth.totals.pending, owed, 'the balance is wrong');

  count('completed jobs', completed.length);
  count('refusals', truth.records.filter(({ outcome }) => outcome === 'refused').length);
  count('starts that beat a cancellation', jobs.filter((job) => job.startedAt && job.cancelledAt).length);
};
