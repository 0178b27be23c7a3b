import { reasonField } from '#rules/profileFields.js';
import { idParams, optionalBody } from '../http/schemas.js';
import { presentJob } from '../jobs/presentJob.js';
import { jobChangeReplies } from '../jobs/schemas.js';
import { acceptRequest, declineRequest } from './answer.js';

export const requestRoutes = (app, context) => {
  const schema = { params: idParams, response: jobChangeReplies };

  app.post('/jobs/:id/accept', { schema }, async ({ cleanerId, params }) =>
    presentJob(context, await acceptRequest(context, cleanerId, params.id)),
  );

  const body = optionalBody({ reason: reasonField.nullish() });
  app.post('/jobs/:id/decline', { schema: { ...schema, body } }, async (request) =>
    presentJob(
      context,
      await declineRequest(context, request.cleanerId, request.params.id, request.body.reason),
    ),
  );
};
