import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { bodyOf, itemsOf, openMarket } from '#testing/openMarket.js';
import { NINE_AM } from '#testing/testServer.js';

test('a request and its cancellation each give one notice, in order, in the cleaner’s own time', async (t) => {
  const { server, cleaner, book } = await openMarket(t, { timeZone: 'Australia/Sydney' });
  const { id } = await book();
  await Promise.all([1, 2].map(() => bodyOf(server.customer.post(`/customer/jobs/${id}/cancel`))));
  const notices = await itemsOf(cleaner, '/notices');
  assert.deepEqual(
    notices.map(({ kind, jobId, title, body }) => [kind, jobId, title, body]),
    [
      ['cancellation', id, 'Job cancelled', 'Surry Hills, Tue 2 Mar at 20:00'],
      ['request', id, 'New request', 'Surry Hills, Tue 2 Mar at 20:00'],
    ],
  );
  assert.ok(notices[0].sequence > notices[1].sequence);
});

test('a refused request gives no notice, and a notice is forgotten after 30 days', async (t) => {
  const { server, cleaner, ask, request } = await openMarket(t);
  await Promise.all([ask({ lat: 0 }), request()]);
  for (const [days, kept] of [
    [30, 1],
    [31, 0],
  ]) {
    await server.setClock(NINE_AM + days * DAY);
    await server.control('sweep');
    assert.equal((await itemsOf(cleaner, '/notices')).length, kept);
  }
});

test('a device token belongs to whoever sent it last, and a cleaner’s oldest give way', async (t) => {
  const { server, cleaner } = await openMarket(t);
  const other = await server.addCleaner();
  const send = (caller, token) => bodyOf(caller.post('/device-tokens', { platform: 'ios', token }));
  const tokensOf = async ({ cleanerId }) => {
    const owned = server.db.selectFrom('deviceTokens').select('token').where('cleanerId', '=', cleanerId);
    return (await owned.orderBy('createdAt').execute()).map(({ token }) => token);
  };
  for (const caller of [cleaner, cleaner, other]) await send(caller, 'shared');
  assert.deepEqual([await tokensOf(cleaner), await tokensOf(other)], [[], ['shared']]);

  const tokens = Array.from({ length: LIMITS.deviceTokens + 1 }, (_, n) => `phone-${n}`);
  for (const [order, token] of tokens.entries()) {
    await server.setClock(NINE_AM + order);
    await send(cleaner, token);
  }
  assert.deepEqual([await tokensOf(cleaner), await tokensOf(other)], [tokens.slice(1), ['shared']]);
});
