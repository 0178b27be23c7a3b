import { z } from 'zod';
import { JOB_STATUSES } from '#rules/jobStates.js';
import { idParams, pageOf, pageQuery } from '../http/schemas.js';
import { dismissCancellation } from './cancellation.js';
import { requireOwnJob } from './jobRows.js';
import { listJobs } from './listJobs.js';
import { presentJob } from './presentJob.js';
import { jobChangeReplies, jobReply } from './schemas.js';

const listQuery = pageQuery.extend({
  status: z
    .string()
    .optional()
    .transform((list) => (list ? list.split(',').map((status) => status.trim()) : JOB_STATUSES))
    .pipe(z.array(z.enum(JOB_STATUSES)).max(JOB_STATUSES.length)),
});

export const jobRoutes = (app, context) => {
  app.get('/jobs', { schema: { querystring: listQuery, response: { 200: pageOf(jobReply) } } }, (request) =>
    listJobs(context, request.cleanerId, request.query),
  );

  app.get('/jobs/:id', { schema: { params: idParams, response: { 200: jobReply } } }, async (request) =>
    presentJob(context, await requireOwnJob(context.db, request.cleanerId, request.params.id)),
  );

  app.post(
    '/jobs/:id/dismiss',
    { schema: { params: idParams, response: jobChangeReplies } },
    async (request) =>
      presentJob(context, await dismissCancellation(context, request.cleanerId, request.params.id)),
  );
};
