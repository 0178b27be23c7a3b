import { z } from 'zod';
import { emailField } from '#rules/fields.js';
import { JOB_STATUSES } from '#rules/jobStates.js';
import { toIso } from '#rules/time.js';
import { openSession } from '../auth/sessions.js';
import { inTurn } from '../db/inTurn.js';
import { postLedgerEntry } from '../earnings/ledger.js';
import { PUBLIC } from '../http/guardRoutes.js';
import { notFound } from '../http/Refusal.js';
import { instant, optionalBody } from '../http/schemas.js';
import { presentJob } from '../jobs/presentJob.js';
import { jobReply } from '../jobs/schemas.js';
import { addSampleCleaner } from '../samples/sampleCleaner.js';
import { addSampleJob } from '../samples/sampleJob.js';
import { sweep } from '../sweep.js';
import { NETWORK_MODES } from './networkFaults.js';

const OK = { ok: true };
const okOrFail = z.enum(['ok', 'fail']).optional();

const jobBody = jobReply
  .omit({ contact: true, review: true })
  .partial()
  .extend({
    cleanerId: z.string(),
    status: z.enum(JOB_STATUSES),
    startAt: instant,
    ...Object.fromEntries(
      ['createdAt', 'expiresAt', 'startedAt', 'completedAt', 'cancelledAt', 'dismissedAt', 'syncedAt'].map(
        (name) => [name, instant.optional()],
      ),
    ),
  });

export const controlRoutes = (api, context, { clock, network, codes }) => {
  const { db, now, payments } = context;
  const post = (name, body, handle, response) =>
    api.post(
      `/__control/${name}`,
      { config: PUBLIC, schema: { hide: true, body, ...(response && { response }) } },
      async (request) => handle(request.body),
    );

  post('clock', z.object({ now: instant }), (body) => {
    clock.set(body.now);
    return { now: toIso(now()) };
  });

  const cleanerBody = z.object({
    email: emailField,
    timeZone: z.string().optional(),
    payoutReady: z.boolean().optional(),
  });
  post('cleaners', cleanerBody, async ({ payoutReady, ...profile }) => {
    const sample = await addSampleCleaner(context, profile);
    if (payoutReady) {
      const linked = { payoutReady: 1, payoutAccountId: `account:${sample.cleanerId}` };
      await db.updateTable('cleaners').set(linked).where('id', '=', sample.cleanerId).execute();
    }
    return { ...sample, ...(await openSession(context, sample.cleanerId)) };
  });

  post('jobs', jobBody, async (job) => presentJob(context, await addSampleJob(context, job)), {
    200: jobReply,
  });

  post('ledger', z.object({ cleanerId: z.string(), amount: z.int() }), async (entry) => {
    await inTurn(db, entry.cleanerId, (trx) =>
      postLedgerEntry(trx, { ...entry, type: 'adjustment', availableAt: now(), createdAt: now() }),
    );
    return OK;
  });

  post('network', z.object({ mode: z.enum(NETWORK_MODES), ms: z.number().optional() }), ({ mode, ms }) =>
    Object.assign(network, { mode, ms }),
  );

  post('payments', z.object({ authorize: okOrFail, capture: okOrFail, payout: okOrFail }), (behaviour) =>
    Object.assign(payments.behaviour, behaviour),
  );

  post('sweep', optionalBody({}), async () => {
    await sweep(context, { eager: true });
    return OK;
  });

  api.get('/__control/payments', { config: PUBLIC, schema: { hide: true } }, async () => ({
    captures: await payments.listCaptures(),
  }));

  const codeSchema = { hide: true, querystring: z.object({ email: emailField }) };
  api.get('/__control/code', { config: PUBLIC, schema: codeSchema }, async ({ query }) => {
    if (!codes.has(query.email)) throw notFound('code');
    return { code: codes.get(query.email) };
  });
};
