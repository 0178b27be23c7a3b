import { openTestServer } from './testServer.js';

/** A test server with one cleaner and one job, by default accepted for NINE_AM. */
export const openWithJob = async (t, fields) => {
  const server = await openTestServer(t);
  const cleaner = await server.addCleaner();
  const job = await cleaner.addJob(fields);
  return {
    server,
    cleaner,
    job,
    tap: (kind, body) => cleaner.post(`/jobs/${job.id}/${kind}`, body),
    cancel: () => server.customer.post(`/customer/jobs/${job.id}/cancel`),
    reread: async () => (await cleaner.get(`/jobs/${job.id}`)).body,
    records: () =>
      server.db.selectFrom('jobActions').selectAll().orderBy('turn').orderBy('position').execute(),
    /** The amounts charged to customers and credited to the cleaner. */
    money: async () => ({
      charged: (await server.captures()).map(({ amount }) => amount),
      earned: (await cleaner.get('/ledger')).body.items.map(({ amount }) => amount),
    }),
    paidOnce: { charged: [job.total], earned: [job.payout] },
    unpaid: { charged: [], earned: [] },
  };
};

export const statusAndCode = ({ status, body }) => [status, body.code];
