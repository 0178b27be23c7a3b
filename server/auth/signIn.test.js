import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#rules/time.js';
import { statusAndCode } from '#testing/openWithJob.js';
import { NINE_AM, openTestServer } from '#testing/testServer.js';

const EMAIL = 'pat@example.com';
const EXPIRED = [400, 'code_expired'];
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

const openSignIn = async (t) => {
  const server = await openTestServer(t);
  const { post } = server.stranger;
  const ask = (email = EMAIL) => post('/auth/request-code', { email });
  const newCode = () => ask().then(() => server.lastCode(EMAIL));
  const verify = (code, email = EMAIL) => post('/auth/verify', { email, code });
  return {
    server,
    ask,
    newCode,
    verify,
    signIn: async () => (await verify(await newCode())).body,
    refresh: (session) => post('/auth/refresh', session),
    statusWith: async ({ accessToken }) => (await server.withToken(accessToken).get('/jobs')).status,
  };
};

test('an email is one account however it is spaced or cased, and a code may be pasted with spaces', async (t) => {
  const { server, ask, verify, signIn, statusWith } = await openSignIn(t);
  const first = await signIn();
  await ask('  Pat@Example.COM ');
  const code = await server.lastCode(EMAIL);
  assert.match(code, /^\d{6}$/);
  const again = (await verify(` ${code.slice(0, 3)} ${code.slice(3)}\n`, 'PAT@example.com ')).body;
  assert.deepEqual([first.isNew, again.isNew, again.cleanerId], [true, false, first.cleanerId]);
  assert.equal(await statusWith(again), 200);
});

test('the reply to a request for a code holds no code, and is the same with or without an account', async (t) => {
  const { ask, signIn } = await openSignIn(t);
  await signIn();
  for (const email of [EMAIL, 'nobody@example.com']) assert.deepEqual((await ask(email)).body, { ok: true });
});

test('a malformed email or code gets a message for its field, and spends no try', async (t) => {
  const { ask, newCode, verify } = await openSignIn(t);
  for (const email of ['', 'pat', 'pat@example', 'a b@example.com', 'a\0@example.com', 7, null]) {
    assert.match((await ask(email)).body.fields.email, /Enter an email address/);
  }
  const code = await newCode();
  for (const typed of ['', '12345', '1234567', 'abcdef', 123456, null]) {
    assert.match((await verify(typed)).body.fields.code, /6-digit code/);
  }
  assert.equal((await verify(code)).status, 200);
});

test('a code lasts 10 minutes', async (t) => {
  const { server, newCode, verify } = await openSignIn(t);
  const code = await newCode();
  await server.setClock(NINE_AM + 10 * MINUTE);
  assert.deepEqual(statusAndCode(await verify(code)), EXPIRED);
  await server.setClock(NINE_AM + 10 * MINUTE - 1);
  assert.equal((await verify(code)).status, 200);
});

test('a code works once, even in a race, and only for its own email', async (t) => {
  const { newCode, verify } = await openSignIn(t);
  const code = await newCode();
  assert.equal((await verify(code, 'other@example.com')).status, 400);
  const replies = await Promise.all(Array.from({ length: 4 }, () => verify(code)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400, 400, 400]);
});

test('a code allows five tries, racing ones included, and a new code allows five more', async (t) => {
  const { newCode, verify } = await openSignIn(t);
  const guess = (code, times) => Promise.all(Array.from({ length: times }, () => verify(otherThan(code))));
  const first = await newCode();
  assert.equal((await guess(first, 9)).filter(({ body }) => body.code === 'wrong_code').length, 5);
  assert.deepEqual(statusAndCode(await verify(first)), EXPIRED);

  const second = await newCode();
  await guess(second, 4);
  assert.equal((await verify(second)).status, 200);
});

test('an email gets five codes in 15 minutes, racing requests included, and a sweep does not reset that', async (t) => {
  const { server, ask } = await openSignIn(t);
  const replies = await Promise.all(Array.from({ length: 8 }, () => ask()));
  assert.equal(replies.filter(({ status }) => status === 200).length, 5);

  await server.setClock(NINE_AM + 12 * MINUTE);
  await server.control('sweep');
  const { status, headers, body } = await ask(' PAT@example.com');
  assert.deepEqual([status, headers['retry-after']], [429, '180']);
  assert.match(body.message, /3 min/);
  assert.equal((await ask('other@example.com')).status, 200);
  await server.setClock(NINE_AM + 15 * MINUTE);
  assert.equal((await ask()).status, 200);
});

test('codes and tokens are not stored as they were given', async (t) => {
  const { server, signIn, newCode } = await openSignIn(t);
  const { accessToken, refreshToken } = await signIn();
  const code = await newCode();
  for (const table of ['signInCodes', 'sessions', 'accessTokens']) {
    const values = Object.values(await server.db.selectFrom(table).selectAll().executeTakeFirstOrThrow());
    for (const secret of [code, accessToken, refreshToken]) assert.ok(!values.includes(secret));
  }
});

test('access lasts 15 minutes, and neither token can stand in for the other', async (t) => {
  const { server, signIn, refresh, statusWith } = await openSignIn(t);
  const session = await signIn();
  assert.equal(await statusWith({ accessToken: session.refreshToken }), 401);
  assert.equal((await refresh({ refreshToken: session.accessToken })).status, 401);
  await server.setClock(NINE_AM + 15 * MINUTE - 1);
  assert.equal(await statusWith(session), 200);
  await server.setClock(NINE_AM + 15 * MINUTE);
  assert.equal(await statusWith(session), 401);
});

test('the refresh token does not rotate, and lasts 90 days from its last use', async (t) => {
  const { server, signIn, refresh, statusWith } = await openSignIn(t);
  const session = await signIn();
  for (const day of [0, 89, 178]) {
    await server.setClock(NINE_AM + day * DAY);
    await server.control('sweep');
    assert.equal(await statusWith((await refresh(session)).body), 200);
  }
  await server.setClock(NINE_AM + 268 * DAY);
  assert.deepEqual(statusAndCode(await refresh(session)), [401, 'signed_out']);
});

test('sign-out revokes both tokens of that session alone, and can be repeated', async (t) => {
  const { server, signIn, refresh, statusWith } = await openSignIn(t);
  const [leaving, staying] = [await signIn(), await signIn()];
  const renewed = (await refresh(leaving)).body;
  for (const session of [leaving, leaving]) {
    assert.equal((await server.stranger.post('/auth/sign-out', session)).status, 200);
  }
  assert.deepEqual(await Promise.all([leaving, renewed, staying].map(statusWith)), [401, 401, 200]);
  assert.equal((await refresh(leaving)).status, 401);
});
