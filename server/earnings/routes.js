import { z } from 'zod';
import { toIso } from '#rules/time.js';
import { readPage } from '../db/readPage.js';
import { isoTime, pageOf, pageQuery } from '../http/schemas.js';
import { readEarnings } from './ledger.js';

const earningsReply = z.object({
  available: z.int(),
  pending: z.int(),
  earnedThisMonth: z.int(),
  currency: z.string(),
  testMode: z.boolean(),
});

const ledgerEntryReply = z.object({
  id: z.string(),
  cleanerId: z.string(),
  jobId: z.string().nullable(),
  withdrawalId: z.string().nullable(),
  type: z.enum(['earning', 'withdrawal', 'adjustment']),
  amount: z.int(),
  status: z.enum(['pending', 'available', 'paid']),
  availableAt: isoTime,
  createdAt: isoTime,
});

export const earningsRoutes = (app, context) => {
  app.get('/earnings', { schema: { response: { 200: earningsReply } } }, (request) =>
    readEarnings(context, request.cleanerId),
  );

  const presentEntry = (entry) => ({
    ...entry,
    status: entry.type === 'earning' && entry.availableAt > context.now() ? 'pending' : 'available',
    availableAt: toIso(entry.availableAt),
    createdAt: toIso(entry.createdAt),
  });

  app.get(
    '/ledger',
    { schema: { querystring: pageQuery, response: { 200: pageOf(ledgerEntryReply) } } },
    (request) =>
      readPage(context.db.selectFrom('ledger').selectAll().where('cleanerId', '=', request.cleanerId), {
        table: 'ledger',
        by: 'createdAt',
        ...request.query,
        present: presentEntry,
      }),
  );
};
