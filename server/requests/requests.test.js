import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso, toMs } from '#rules/time.js';
import { bodyOf, interrupt, itemsOf, openMarket, refusalOf, TUESDAY_NINE } from '#testing/openMarket.js';
import { NINE_AM } from '#testing/testServer.js';
import { expireRequests } from './expiry.js';

const CLASH = [409, 'slot_clash', 'This slot now clashes with another job'];
const EXPIRED = [409, 'expired', 'This request has expired.'];
const CLOSED = [409, 'wrong_status', 'This request is no longer open.'];

test('accepting holds the total once, however often it is tapped, and reveals the home', async (t) => {
  const { request, accept, sandbox, liveHolds } = await openMarket(t);
  const asked = await request();
  const [job, ...repeats] = await Promise.all([1, 2, 3].map(() => bodyOf(accept(asked))));
  assert.deepEqual(
    [job.status, job.paymentStatus, job.address, job.lat],
    ['accepted', 'authorized', '48 Secret Lane', -33.88614],
  );
  assert.match(job.contact.code, /^\d{6}$/);
  assert.deepEqual([...repeats, await bodyOf(accept(asked))], [job, job, job]);
  assert.deepEqual([await liveHolds(), (await sandbox('hold'))[0].amount], [[job.id], 9500]);
});

test('no reply, conflict or notice gives the address, exact point or contact of a job not accepted', async (t) => {
  const { server, cleaner, request, accept, reread } = await openMarket(t);
  const [clashing, declined] = [await request(), await request()];
  const [unpaid, expired] = [
    await request({ startAt: TUESDAY_NINE + DAY }),
    await request({ startAt: NINE_AM + 3 * HOUR }),
  ];
  await cleaner.addJob({ startAt: toIso(TUESDAY_NINE) });
  await server.control('payments', { authorize: 'fail' });
  await server.setClock(NINE_AM + HOUR);

  const replies = [await cleaner.post(`/jobs/${declined.id}/decline`)];
  for (const job of [clashing, declined, unpaid, expired]) {
    replies.push(await accept(job), await cleaner.get(`/jobs/${job.id}`));
    for (const step of ['start', 'complete', 'dismiss'])
      replies.push(await cleaner.post(`/jobs/${job.id}/${step}`));
    const action = { actionId: randomUUID(), jobId: job.id, kind: 'start', at: toIso(NINE_AM) };
    replies.push(await cleaner.post('/job-actions', { actions: [action] }));
  }
  replies.push(await cleaner.post(`/jobs/${expired.id}/decline`));
  await server.control('sweep');
  for (const path of ['/jobs?status=requested,declined,expired', '/notices'])
    replies.push(await cleaner.get(path));
  for (const reply of replies.map(({ body }) => JSON.stringify(body))) {
    assert.match(reply, /Surry Hills/);
    assert.doesNotMatch(reply, /Secret|33\.886|151\.211|address|contact|holdKey/);
  }
  const { lat, lng, distanceKm } = await reread(clashing);
  assert.deepEqual([lat, lng, distanceKm], [-33.89, 151.21, 2.2]);
});

test('an overlapping request stays requested, and can be accepted once the other job is cancelled', async (t) => {
  const { server, request, accept, book, reread } = await openMarket(t);
  const [overlapping, next] = [
    await request({ startAt: TUESDAY_NINE - HOUR }),
    await request({ startAt: TUESDAY_NINE + 2 * HOUR }),
  ];
  const booked = await book();
  assert.deepEqual(await refusalOf(accept(overlapping)), CLASH);
  assert.equal((await reread(overlapping)).status, 'requested');
  await bodyOf(accept(next));
  await bodyOf(server.customer.post(`/customer/jobs/${booked.id}/cancel`));
  await bodyOf(accept(overlapping));
});

test('declining is one tap, can be repeated, keeps a later reason, and is final', async (t) => {
  const { cleaner, request, accept, book } = await openMarket(t);
  const asked = await request();
  const decline = ({ id }, body) => cleaner.post(`/jobs/${id}/decline`, body);
  const { status, declineReason } = await bodyOf(decline(asked));
  assert.deepEqual([status, declineReason], ['declined', null]);
  await bodyOf(decline(asked, { reason: ' Too far ' }));
  assert.equal((await bodyOf(decline(asked))).declineReason, 'Too far');
  assert.deepEqual(await refusalOf(accept(asked)), CLOSED);
  assert.deepEqual(await refusalOf(decline(await book())), CLOSED);
});

test('a request that has run out reads the same before and after the sweep, and cannot be answered', async (t) => {
  const { server, cleaner, request, accept, reread } = await openMarket(t);
  const asked = await request();
  await server.setClock(toMs(asked.expiresAt) - 1);
  await server.control('sweep');
  assert.equal((await reread(asked)).status, 'requested');
  await server.setClock(toMs(asked.expiresAt));
  const job = await reread(asked);
  assert.deepEqual(await refusalOf(accept(job)), EXPIRED);
  assert.deepEqual(await refusalOf(cleaner.post(`/jobs/${job.id}/decline`)), EXPIRED);
  await server.control('sweep');
  assert.deepEqual(await itemsOf(cleaner, '/jobs?status=expired'), [job]);
  assert.deepEqual(await server.db.selectFrom('jobs').select('status').execute(), [{ status: 'expired' }]);
});

test('a refused payment leaves the job requested, and a later try can succeed', async (t) => {
  const { server, request, accept, reread } = await openMarket(t);
  const job = await reread(await request());
  await server.control('payments', { authorize: 'fail' });
  const refused = [409, 'payment_refused', 'The customer’s payment was refused, so the job is not booked.'];
  assert.deepEqual(await refusalOf(accept(job)), refused);
  assert.deepEqual(await reread(job), job);
  await server.control('payments', { authorize: 'ok' });
  await bodyOf(accept(job));
});

test('a hold whose answer was lost is released by the sweep, and the claimed one is not', async (t) => {
  const { server, request, accept, liveHolds } = await openMarket(t);
  const job = await request();
  interrupt(t, server, 'authorize', () => Promise.reject(new Error('Timed out')));
  assert.equal((await accept(job)).body.code, 'payments_unavailable');
  await bodyOf(accept(job));
  assert.deepEqual(await liveHolds(), [job.id, job.id]);
  await server.setClock(NINE_AM + 5 * MINUTE);
  await server.control('sweep');
  assert.deepEqual(await liveHolds(), [job.id]);
});

test('race: of overlapping accepts one wins, and only its customer’s money is held', async (t) => {
  const { cleaner, request, accept, liveHolds } = await openMarket(t);
  const asked = await Promise.all(
    [0, 1, 2, 3, 4, 5].map((n) => request({ startAt: TUESDAY_NINE + n * MINUTE })),
  );
  const refusals = (await Promise.all(asked.map((job) => refusalOf(accept(job))))).filter(
    ([status]) => status !== 200,
  );
  assert.deepEqual(refusals, Array(5).fill(CLASH));
  const booked = (await itemsOf(cleaner, '/jobs?status=accepted')).map(({ id }) => id);
  assert.deepEqual([booked.length, await liveHolds()], [1, booked]);
});

test('race: a request that expires while its payment is being checked is not booked', async (t) => {
  const { server, request, accept, reread, liveHolds } = await openMarket(t);
  const job = await request();
  interrupt(t, server, 'authorize', () =>
    server.setClock(toMs(job.expiresAt)).then(() => server.control('sweep')),
  );
  assert.deepEqual(await refusalOf(accept(job)), EXPIRED);
  assert.deepEqual([(await reread(job)).status, await liveHolds()], ['expired', []]);
});

test('race: an accept and a sweep whose clock says expired leave what the cleaner was told', async (t) => {
  const { server, request, accept, reread, liveHolds } = await openMarket(t);
  for (let headStart = 0; headStart < 24; headStart += 2) {
    const job = await request({ startAt: TUESDAY_NINE + headStart * DAY });
    const expire = async () => {
      for (let step = 0; step < headStart; step += 1)
        await server.db.selectFrom('jobs').select('id').execute();
      await expireRequests({ db: server.db, now: () => toMs(job.expiresAt) });
    };
    const [{ status }] = await Promise.all([accept(job), expire()]);
    assert.deepEqual(
      [status, (await reread(job)).status, (await liveHolds()).includes(job.id)],
      status === 200 ? [200, 'accepted', true] : [409, 'expired', false],
    );
  }
});

test('race: of a start and a cancellation at the same moment, exactly one succeeds', async (t) => {
  const { server, cleaner, reread, liveHolds } = await openMarket(t);
  for (let round = 0; round < 6; round += 1) {
    const job = await cleaner.addJob();
    const taps = {
      start: () => cleaner.post(`/jobs/${job.id}/start`),
      cancel: () => server.customer.post(`/customer/jobs/${job.id}/cancel`),
    };
    const order = round % 2 ? ['start', 'cancel'] : ['cancel', 'start'];
    const replies = await Promise.all(order.map((name) => taps[name]()));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
    const started = replies[order.indexOf('start')].status === 200;
    assert.deepEqual(
      [(await reread(job)).status, (await liveHolds()).includes(job.id)],
      started ? ['in_progress', true] : ['cancelled', false],
    );
  }
});
