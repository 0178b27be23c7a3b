import { z } from 'zod';
import { toIso } from '#rules/time.js';
import { readPage } from '../db/readPage.js';
import { actionId, isoTime, pagedRoute } from '../http/schemas.js';
import { requestWithdrawal } from './requestWithdrawal.js';

const withdrawalBody = z.object({
  amount: z.int('Give the amount in whole cents.'),
  actionId: actionId.optional(),
});

const withdrawalReply = z.object({
  id: z.string(),
  cleanerId: z.string(),
  amount: z.int(),
  status: z.enum(['requested', 'processing', 'paid', 'failed']),
  providerRef: z.string().nullable(),
  failureReason: z.string().nullable(),
  createdAt: isoTime,
});

const present = (withdrawal) => ({ ...withdrawal, createdAt: toIso(withdrawal.createdAt) });

export const withdrawalRoutes = (app, context) => {
  app.get('/withdrawals', pagedRoute(withdrawalReply), ({ cleanerId, query }) => {
    const own = context.db.selectFrom('withdrawals').selectAll().where('cleanerId', '=', cleanerId);
    return readPage(own, { table: 'withdrawals', by: 'createdAt', ...query, present });
  });

  app.post(
    '/withdrawals',
    { schema: { body: withdrawalBody, response: { 200: withdrawalReply } } },
    async (request) => present(await requestWithdrawal(context, request.cleanerId, request.body)),
  );
};
