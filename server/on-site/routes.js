import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { fieldMessages, textField } from '#rules/fields.js';
import { LIMITS } from '#rules/limits.js';
import { invalidInput, Refusal } from '../http/Refusal.js';
import { actionId, idParams, instant, optionalBody, recordId } from '../http/schemas.js';
import { jobChangeReplies, jobReply } from '../jobs/schemas.js';
import { applyActions } from './applyActions.js';

const completionFields = { note: textField(LIMITS.noteLength).nullish(), startedAt: instant.nullish() };
const tapFields = { actionId: actionId.optional(), at: instant.optional() };
const BODIES = {
  start: optionalBody(tapFields),
  complete: optionalBody({ ...tapFields, ...completionFields }),
};

const queuedAction = z.object({
  actionId,
  jobId: recordId,
  kind: z.enum(['start', 'complete']),
  at: instant,
  ...completionFields,
});

// Each action is checked by itself, so that a malformed one cannot fail the rest.
const batchBody = z.object({
  actions: z
    .array(z.unknown().describe('{ actionId, jobId, kind, at, note?, startedAt? }'))
    .max(LIMITS.actionsPerBatch, `Send at most ${LIMITS.actionsPerBatch} actions at a time.`),
});

const batchReply = z.object({
  results: z.array(
    z.object({
      actionId: z.string().nullable(),
      outcome: z.enum(['applied', 'refused', 'retry']),
      code: z.string().optional(),
      message: z.string().optional(),
      job: jobReply.optional(),
    }),
  ),
});

const statusOf = ({ outcome, code }) => {
  if (outcome === 'retry') return 500;
  return code === 'not_found' ? 404 : 409;
};

const refuseMalformed = ({ issues }) => {
  const { code, message } = invalidInput(fieldMessages(issues));
  return { outcome: 'refused', code, message };
};

export const onSiteRoutes = (app, context) => {
  for (const [kind, body] of Object.entries(BODIES)) {
    const schema = { params: idParams, body, response: jobChangeReplies };
    app.post(`/jobs/:id/${kind}`, { schema }, async (request) => {
      const action = { actionId: randomUUID(), ...request.body, jobId: request.params.id, kind };
      const [result] = await applyActions(context, request.cleanerId, [action]);
      if (result.outcome === 'applied') return result.job;
      throw new Refusal(statusOf(result), result.code, result.message, { job: result.job });
    });
  }

  app.post(
    '/job-actions',
    { schema: { body: batchBody, response: { 200: batchReply } } },
    async (request) => {
      const { actions } = request.body;
      const checked = actions.map((action) => queuedAction.safeParse(action));
      const wellFormed = checked.filter(({ success }) => success).map(({ data }) => data);
      const applied = await applyActions(context, request.cleanerId, wellFormed);
      const results = checked.map(({ error }, index) => {
        const sentId = actions[index]?.actionId;
        const result = error ? refuseMalformed(error) : applied.shift();
        return { ...result, actionId: typeof sentId === 'string' ? sentId : null };
      });
      return { results };
    },
  );
};
