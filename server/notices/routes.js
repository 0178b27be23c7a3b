import { z } from 'zod';
import { textField } from '#rules/fields.js';
import { isoTime, pagedRoute } from '../http/schemas.js';
import { keepDeviceToken } from './deviceTokens.js';
import { listNotices } from './notices.js';

const noticeReply = z.object({
  id: z.string(),
  sequence: z.int(),
  kind: z.enum(['request', 'cancellation']),
  jobId: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: isoTime,
});

const tokenBody = z.object({
  platform: textField(20, 'Give the platform.'),
  token: textField(500, 'Give the token.'),
});
const tokenReply = tokenBody.extend({ id: z.string(), cleanerId: z.string() });

export const noticeRoutes = (app, context) => {
  app.get('/notices', pagedRoute(noticeReply), ({ cleanerId, query }) =>
    listNotices(context, cleanerId, query),
  );

  app.post(
    '/device-tokens',
    { schema: { body: tokenBody, response: { 200: tokenReply } } },
    ({ cleanerId, body }) => keepDeviceToken(context, cleanerId, body),
  );
};
