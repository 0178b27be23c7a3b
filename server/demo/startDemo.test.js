import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { startOpensAt } from '#rules/jobStates.js';
import { DAY, HOUR, MINUTE, toIso, toMs } from '#rules/time.js';
import { NINE_AM } from '#testing/testServer.js';
import { readDemoAccess } from './demoAccess.js';
import { startDemo } from './startDemo.js';

// Far from UTC, and with a half hour, so that a sum in the wrong zone shows.
process.env.TZ = 'Australia/Adelaide';

const scratch = mkdtempSync(join(tmpdir(), 'demo-test-'));
after(() => rmSync(scratch, { recursive: true }));
const newDataDir = () => join(scratch, randomUUID());

/** Starts the demo at the time `now`, signs in with the printed code, does `visit`, and stops it. */
const visitDemo = async (dataDir, now, visit) => {
  const printed = [];
  const { address, close } = await startDemo({
    dataDir,
    port: 0,
    now: () => now,
    print: (line) => printed.push(line),
  });
  const call = async (path, body, token) => {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const reply = await fetch(address + path, {
      method: body ? 'POST' : 'GET',
      headers,
      body: JSON.stringify(body),
    });
    return { httpStatus: reply.status, ...(await reply.json()) };
  };
  try {
    const [email] = printed.join().match(/\S+@example\.com/);
    await call('/auth/request-code', { email });
    const { accessToken } = await call('/auth/verify', { email, code: printed.at(-1).slice(-6) });
    const ask = (path, body) => call(path, body, accessToken);
    const jobs = async (statuses) => (await ask(`/jobs?status=${statuses}`)).items;
    return await visit({ address, printed, call, ask, jobs, now });
  } finally {
    await close();
  }
};

const opensAt = (job) => startOpensAt(toMs(job.startAt));
const overlap = (a, b) =>
  [
    [a, b],
    [b, a],
  ].every(([x, y]) => toMs(x.startAt) < toMs(y.startAt) + y.durationMin * MINUTE);

const assertStocked = async ({ ask, jobs, now }) => {
  const [accepted, requests] = [await jobs('accepted'), await jobs('requested')];
  assert.ok(
    accepted.some((job) => opensAt(job) <= now),
    'a job is open',
  );
  assert.ok(
    accepted.some((job) => opensAt(job) > now),
    'a job opens later',
  );
  assert.equal(requests.length, 2);
  for (const request of requests) {
    assert.deepEqual(
      [...accepted, ...requests].filter((job) => overlap(job, request)),
      [request],
    );
  }
  const { ratingAvg, ratingCount } = await ask('/profile');
  assert.deepEqual([ratingAvg, ratingCount], [4.5, 2]);
  const { available, pending } = await ask('/earnings');
  assert.ok(available > 0 && pending > 0, 'some money is available and some pending');
};

test('the first start gives a day of varied work in this machine’s time zone', () =>
  visitDemo(newDataDir(), NINE_AM, async (demo) => {
    await assertStocked(demo);
    const [open, later] = await demo.jobs('accepted');
    assert.equal(opensAt(later), NINE_AM + 15 * MINUTE);
    assert.equal(overlap(open, later), false);
    assert.equal(open.utcOffsetMin, 630);
    assert.ok(open.contact.phone);
    const history = await demo.jobs('completed');
    assert.equal(new Set(history.map((job) => job.address)).size, 6);
    assert.ok(demo.printed.join().includes(demo.address));
  }));

test('starting again at once adds and changes nothing', async () => {
  const dataDir = newDataDir();
  const everything = ({ jobs }) => jobs('requested,accepted,completed,cancelled,expired');
  assert.deepEqual(
    await visitDemo(dataDir, NINE_AM, everything),
    await visitDemo(dataDir, NINE_AM + MINUTE, everything),
  );
});

test('every start is stocked, and jobs do not pile up, however long the gaps', async () => {
  const dataDir = newDataDir();
  let now = NINE_AM;
  for (const gap of [0, 20 * MINUTE, 20 * MINUTE, HOUR, HOUR, 5 * HOUR, DAY, 23 * HOUR, 3 * DAY, 40 * DAY]) {
    now += gap;
    await visitDemo(dataDir, now, async (demo) => {
      await assertStocked(demo);
      assert.ok((await demo.jobs('accepted')).length <= 3);
      assert.deepEqual(await demo.jobs('cancelled,expired'), []);
    });
  }
});

test('a job that the user started or completed is kept, and another opens', async () => {
  const dataDir = newDataDir();
  const tapOpenJob = (now, kinds) =>
    visitDemo(dataDir, now, async ({ ask, jobs }) => {
      const [{ id }] = await jobs('accepted');
      for (const kind of kinds) await ask(`/jobs/${id}/${kind}`, {});
      return id;
    });
  const completedId = await tapOpenJob(NINE_AM, ['start', 'complete']);
  const startedId = await tapOpenJob(NINE_AM + MINUTE, ['start']);
  await visitDemo(dataDir, NINE_AM + 3 * DAY, async (demo) => {
    await assertStocked(demo);
    assert.equal((await demo.ask(`/jobs/${completedId}`)).paymentStatus, 'captured');
    assert.equal((await demo.ask(`/jobs/${startedId}`)).status, 'in_progress');
  });
});

test('a job done while the demo was stopped is paid when its taps arrive the next day', async () => {
  const dataDir = newDataDir();
  const [{ id }] = await visitDemo(dataDir, NINE_AM, ({ jobs }) => jobs('accepted'));
  await visitDemo(dataDir, NINE_AM + DAY, async ({ ask }) => {
    await ask(`/jobs/${id}/start`, { at: toIso(NINE_AM + MINUTE) });
    const job = await ask(`/jobs/${id}/complete`, { at: toIso(NINE_AM + HOUR) });
    assert.deepEqual([job.status, job.paymentStatus], ['completed', 'captured']);
  });
});

test('the customer key is in a private file, and there are no test controls', async () => {
  const dataDir = newDataDir();
  assert.equal(await readDemoAccess(dataDir), null);
  await visitDemo(dataDir, NINE_AM, async ({ address, call, jobs }) => {
    const access = await readDemoAccess(dataDir);
    assert.equal(access.address, address);
    assert.equal(statSync(join(dataDir, 'demo-access.json')).mode & 0o077, 0);
    const [{ id }] = await jobs('accepted');
    assert.equal((await call(`/customer/jobs/${id}`, undefined, access.customerKey)).httpStatus, 200);
    assert.equal((await call(`/customer/jobs/${id}`, undefined, 'stand-in')).httpStatus, 401);
    assert.equal((await call('/__control/code?email=demo@example.com')).code, 'no_route');
  });
});

test('a busy port is named, and the running demo keeps its key', async () => {
  const dataDir = newDataDir();
  await visitDemo(dataDir, NINE_AM, async ({ address, now }) => {
    const access = await readDemoAccess(dataDir);
    const port = Number(new URL(address).port);
    await assert.rejects(
      startDemo({ dataDir, port, now: () => now }),
      new RegExp(`Port ${port} is in use.*PORT`),
    );
    assert.deepEqual(await readDemoAccess(dataDir), access);
  });
});
