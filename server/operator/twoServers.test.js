import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import sharp from 'sharp';
import { SIGN_IN } from '#rules/limits.js';
import { openBank } from '#testing/crash/openBank.js';
import { OPENING_BALANCE, stockCleaner } from '#testing/crash/stockCleaner.js';
import { callerAt, openSite } from '#testing/production.js';
import { ENGINE } from '#testing/testDatabase.js';
import { openDatabase } from '../db/openDatabase.js';
import { requestWithdrawal } from '../withdrawals/requestWithdrawal.js';

const email = 'kim@example.com';

const spawnTwo = (site, env) => Promise.all([site.spawn(env), site.spawn(env)]);

describe('two servers on one database', { skip: ENGINE !== 'postgres' && 'PostgreSQL only' }, () => {
  test('servers that start together on an empty database all come up', async (t) => {
    const { env } = await openSite(t);
    const opened = await Promise.all(Array.from({ length: 6 }, () => openDatabase(env.DATABASE_URL)));
    for (const db of opened) {
      assert.deepEqual(await db.selectFrom('jobs').selectAll().execute(), []);
      await db.destroy();
    }
  });

  test('codes and guesses count against one limit', async (t) => {
    const site = await openSite(t);
    const servers = await spawnTwo(site);
    const race = (path, body) =>
      Promise.all(Array.from({ length: 20 }, (_, turn) => servers[turn % 2].call('POST', path, body)));

    const asks = await race('/auth/request-code', { email });
    assert.equal(asks.filter(({ status }) => status === 200).length, SIGN_IN.codesPerWindow);
    assert.equal(site.mailbox.messages.length, SIGN_IN.codesPerWindow);

    const mailed = site.mailbox.messages.map(({ raw }) => raw).join();
    const guesses = await race('/auth/verify', {
      email,
      code: mailed.includes('000000') ? '111111' : '000000',
    });
    assert.equal(guesses.filter(({ body }) => body.code === 'wrong_code').length, SIGN_IN.triesPerCode);
  });

  test('a sign-in, a photo and a sign-out on one server hold on the other', async (t) => {
    const site = await openSite(t);
    const [first, second] = await spawnTwo(site);
    const { call, accessToken, refreshToken } = await site.signIn(first, email);
    const callSecond = callerAt(second.address, accessToken);
    const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
      .png()
      .toBuffer();
    await call('PUT', '/profile/photo', { image: image.toString('base64') });

    const { photoUrl } = (await callSecond('GET', '/profile')).body;
    assert.match(photoUrl, /^https:\/\/jobs\.example\.com\/photos\//);
    const photo = await second.call('GET', new URL(photoUrl).pathname);
    assert.equal((await sharp(photo.body).metadata()).format, 'jpeg');

    await first.call('POST', '/auth/sign-out', { refreshToken });
    assert.equal((await callSecond('GET', '/profile')).status, 401);
  });

  test('two sweeps over the same work credit each job and return each failed payout once', async (t) => {
    const site = await openSite(t);
    const db = await site.openDb();
    // The bank answers for captures only once both sweeps have asked, so the race is certain.
    const capturesAsked = () => bank.asked.filter(({ method }) => method === 'capture').length;
    const bank = await openBank(t, async () => {
      while (capturesAsked() < 20) await pause(10);
    });
    bank.payments.behaviour.payout = 'fail';
    const { cleanerId, jobs } = await stockCleaner({ db, payments: bank.payments }, 10);
    await db
      .updateTable('jobs')
      .set({ status: 'completed', completedAt: Date.now(), captureDueAt: 0 })
      .execute();
    await requestWithdrawal({ db, now: Date.now }, cleanerId, { amount: 5000 });

    const servers = await spawnTwo(site, bank.env);
    while (capturesAsked() < 20) await pause(10);
    await Promise.all(servers.map(({ stop }) => stop('SIGTERM')));

    assert.equal((await bank.payments.listCaptures()).length, 10);
    assert.equal((await bank.records('payout')).length, 1);
    const { ledgerTotal } = await db.selectFrom('cleaners').select('ledgerTotal').executeTakeFirst();
    assert.equal(ledgerTotal, OPENING_BALANCE + 10 * jobs[0].payout);
  });
});
