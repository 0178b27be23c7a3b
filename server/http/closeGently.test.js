import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { openBank } from '#testing/crash/openBank.js';
import { stockCleaner } from '#testing/crash/stockCleaner.js';
import { callerAt, openSite } from '#testing/production.js';

const untilRefusing = async ({ call }) => {
  while (await call('GET', '/health').catch(() => null)) await pause(10);
};

test('on SIGTERM a job being completed is answered and paid, and then the server ends', async (t) => {
  const site = await openSite(t);
  const gate = new EventEmitter();
  const bank = await openBank(t, () => gate.emit('reached') && once(gate, 'open'));
  const db = await site.openDb();
  const server = await site.spawn(bank.env);
  const { accessToken, jobs } = await stockCleaner({ db, payments: bank.payments }, 1);
  const call = callerAt(server.address, accessToken);
  await call('POST', `/jobs/${jobs[0].id}/start`);

  const completing = call('POST', `/jobs/${jobs[0].id}/complete`);
  await once(gate, 'reached');
  const stopping = server.stop('SIGTERM');
  await untilRefusing(server);
  gate.emit('open');

  assert.equal((await completing).body.status, 'completed');
  assert.equal(await stopping, 0);
  assert.deepEqual(await db.selectFrom('jobs').select('paymentStatus').execute(), [
    { paymentStatus: 'captured' },
  ]);
});

test('requests still arriving at a closing server get real answers, and their connections end', async (t) => {
  const server = await (await openSite(t)).serve();
  const begin = async (opening, event) => {
    const heard = once(server.app.server, event);
    const socket = connect(server.app.server.address().port, '127.0.0.1');
    socket.write(opening);
    const [serverSide] = await heard;
    while (serverSide.bytesRead === 0) await pause(10);
    return socket;
  };
  const body = '{"refreshToken":"old"}';
  const head = `POST /auth/sign-out HTTP/1.1\r\nHost: x\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\n`;
  const [midBody, midHead] = [await begin(`${head}\r\n`, 'request'), await begin(head, 'connection')];

  const closing = server.app.close();
  await untilRefusing(server);
  midBody.write(body);
  midHead.write(`\r\n${body}`);
  for (const reply of await Promise.all([text(midBody), text(midHead)])) {
    assert.match(reply, /^HTTP\/1.1 200/);
    assert.match(reply, /^x-server-time: /im);
    assert.match(reply, /^connection: close/im);
  }
  await closing;
});
