import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '#server/db/openDatabase.js';
import { createSandboxPayments } from '#server/providers/sandboxPayments.js';

/**
 * The sandbox behind HTTP, with books of its own, so that like a real provider it outlives the server.
 * It awaits `beforeReply(method, request)` once the money has moved. `env` points a server at it.
 */
export const openBank = async (t, beforeReply = () => pause(Math.random() * 60)) => {
  const db = await openDatabase('sqlite::memory:');
  const payments = createSandboxPayments({ db });
  const asked = [];

  const answer = async (incoming) => {
    const [method, request] = [incoming.url.slice(1), await json(incoming)];
    asked.push({ method, ...request });
    const result = await payments[method](request);
    await beforeReply(method, request);
    return JSON.stringify(result);
  };
  const server = createServer((incoming, reply) =>
    answer(incoming).then(
      (body) => reply.end(body),
      (error) => reply.destroy(error),
    ),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());

  return {
    payments,
    asked,
    records: (kind) => db.selectFrom('sandboxRecords').selectAll().where('kind', '=', kind).execute(),
    env: {
      PAYMENTS: fileURLToPath(new URL('remotePayments.js', import.meta.url)),
      BANK_URL: `http://127.0.0.1:${server.address().port}`,
    },
  };
};
