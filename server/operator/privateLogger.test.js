import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { stockCleaner } from '#testing/crash/stockCleaner.js';
import { callerAt, openSite } from '#testing/production.js';

const CUSTOMER_KEY = 'a-customer-key-of-thirty-two-characters';

test('logs are JSON that names routes and faults, and holds nothing that people sent or stored', async (t) => {
  const site = await openSite(t);
  const server = await site.serve({ LOG_LEVEL: 'debug', CUSTOMER_KEY });
  const { context } = server.app;
  const person = await site.signIn(server, 'kim@example.com');
  const code = site.mailbox.lastCode();
  await server.call('POST', '/auth/request-code', { email: 'nobody@example.com' });
  await person.call('GET', '/geo/search?q=Wollstonecraft');
  await person.call('GET', '/Wollstonecraft?q=Wollstonecraft');
  await person.call('GET', '/jobs/%E0Wollstonecraft');

  const { accessToken, jobs } = await stockCleaner(context, 1);
  const [call, job] = [callerAt(server.address, accessToken), jobs[0]];
  await callerAt(server.address, CUSTOMER_KEY)('GET', `/customer/jobs/${job.id}`);
  // Both engines quote this text in their error.
  const badQuery = sql`select ${sql.id(`${job.address}\n    at ${job.notes}`)} from jobs`;
  context.payments.capture = () => badQuery.execute(context.db);
  await call('POST', `/jobs/${job.id}/start`);
  await call('POST', `/jobs/${job.id}/complete`, { note: 'Broke a vase' });
  await server.app.close();

  const entries = server.lines.map((line) => JSON.parse(line));
  assert.ok(entries.some(({ req }) => req?.route === '/geo/search'));
  const errorOf = (message) => entries.find(({ msg }) => msg === message).err;
  assert.equal(errorOf('sign-in mail was not sent').responseCode, 550);
  assert.match(errorOf('payment provider failed to capture').code, /^(SQLITE_ERROR|42703)$/);
  assert.match(errorOf('payment provider failed to capture').at.join(), /kysely/);

  const logged = JSON.stringify(entries.map(({ time, pid, responseTime, hostname, ...rest }) => rest));
  const tokens = [person.accessToken, person.refreshToken, accessToken, CUSTOMER_KEY, code];
  for (const secret of [
    ...tokens,
    'example.com',
    'Wollstonecraft',
    'Example Street',
    'The key',
    'vase',
    'remoteAddress',
  ])
    assert.equal(logged.includes(secret), false, secret);
});
