import assert from 'node:assert/strict';
import { HOUR, SECOND, toIso } from '#rules/time.js';
import { createTestPhone } from '../testPhone.js';
import { NINE_AM, openTestServer } from '../testServer.js';
import { createTimeline } from '../timeline.js';

/**
 * A server, a cleaner with `jobCount` jobs accepted for `startAt`, and a signed-in phone that has fetched
 * them. It is a second or so past NINE_AM. `history` adds past jobs.
 */
export const openScene = async (t, { jobCount = 1, startAt = NINE_AM, history = 0, timeZone } = {}) => {
  const timeline = createTimeline(NINE_AM);
  const server = await openTestServer(t, { baseNow: timeline.now });
  const cleaner = await server.addCleaner({ timeZone });
  const jobs = [];
  while (jobs.length < jobCount) jobs.push(await cleaner.addJob({ startAt: toIso(startAt) }));
  for (let past = 1; past <= history; past += 1) {
    await cleaner.addJob({ status: 'completed', startAt: toIso(NINE_AM - past * 24 * HOUR) });
  }

  const signIn = async (phone, { email } = cleaner) => {
    await timeline.finish(phone.app.requestCode(email));
    await timeline.finish(phone.app.signIn(email, await server.lastCode(email)));
    await timeline.advance(SECOND);
  };

  const addPhone = async ({ clockError = 0, watch } = {}) => {
    const phone = createTestPhone({ timeline, app: server.app, watch });
    phone.handset.clockError = clockError;
    await phone.launch();
    await signIn(phone);
    phone.link.requests.length = 0;
    return phone;
  };

  const phone = await addPhone();
  const onServer = async ({ id }) => (await cleaner.get(`/jobs/${id}`)).body;

  const moneyFor = async ({ id }) => {
    const countIn = (rows) => rows.filter(({ jobId }) => jobId === id).length;
    const ledger = await cleaner.get('/ledger');
    return { captures: countIn(await server.captures()), earnings: countIn(ledger.body.items) };
  };

  return {
    timeline,
    server,
    cleaner,
    jobs,
    job: jobs[0],
    phone,
    addPhone,
    signIn,
    onServer,
    moneyFor,
    cancel: async ({ id }) => (await server.customer.post(`/customer/jobs/${id}/cancel`)).body,
    /** The server's record of a job's taps, like `['start applied']`. */
    tapsOn: async ({ id }) =>
      (await server.customer.get(`/customer/jobs/${id}`)).body.actions.map(
        ({ kind, outcome }) => `${kind} ${outcome}`,
      ),
    /** Ends every access token early, so that the phone learns of it only from a 401. */
    expireTokens: () =>
      server.db
        .updateTable('accessTokens')
        .set({ expiresAt: 0 })
        .execute()
        .then(() => timeline.skip(1)),
    useRealHttp: async () => {
      phone.link.address = await server.app.listen({ host: '127.0.0.1', port: 0 });
    },
    /** Starts and completes the jobs with no signal. */
    workOffline: async (worked = jobs, on = phone) => {
      on.loseSignal();
      for (const job of worked) {
        await on.start(job);
        await on.complete(job, 'All done');
      }
      await timeline.advance(SECOND / 4);
    },
    assertSyncedAndPaidOnce: async (job, on = phone) => {
      assert.equal(on.job(job).status, 'completed');
      assert.equal(on.job(job).syncState, undefined);
      assert.ok(on.job(job).syncedAt);
      assert.equal((await onServer(job)).status, 'completed');
      assert.deepEqual(await moneyFor(job), { captures: 1, earnings: 1 });
    },
  };
};

/** What the list of changes shows, like `['start waiting']`. */
export const changesOn = (phone) => phone.changes().map(({ action, state }) => `${action.kind} ${state}`);

export const requestsTo = (phone, wanted) => phone.link.requests.filter(({ path }) => path === wanted);
