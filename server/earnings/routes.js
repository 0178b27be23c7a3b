import { z } from 'zod';
import { isoTime, pagedRoute } from '../http/schemas.js';
import { readEarnings } from './ledger.js';
import { listLedger } from './listLedger.js';

const earningsReply = z.object({
  available: z.int(),
  pending: z.int(),
  earnedThisMonth: z.int(),
  awaitingPayment: z.int().describe('Payouts of completed jobs whose customer has not yet paid'),
  currency: z.string(),
  testMode: z.boolean(),
});

const ledgerEntryReply = z.object({
  id: z.string(),
  cleanerId: z.string(),
  jobId: z.string().nullable(),
  suburb: z.string().nullable(),
  customerFirstName: z.string().nullable(),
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

  app.get('/ledger', pagedRoute(ledgerEntryReply), ({ cleanerId, query }) =>
    listLedger(context, cleanerId, query),
  );
};
