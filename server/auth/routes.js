import { z } from 'zod';
import { codeField, emailField } from '#rules/fields.js';
import { PUBLIC } from '../http/guardRoutes.js';
import { okReply } from '../http/schemas.js';
import { findOrCreateCleaner } from './accounts.js';
import { redeemCode, sendCode } from './codes.js';
import { closeSession, openSession, refreshSession } from './sessions.js';

const refreshBody = z.object({ refreshToken: z.string() });
const accessReply = z.object({ accessToken: z.string() });
const signedInReply = accessReply.extend({
  refreshToken: z.string(),
  isNew: z.boolean(),
  cleanerId: z.string(),
});

export const authRoutes = (app, context) => {
  const post = (path, body, reply, handle) =>
    app.post(path, { config: PUBLIC, schema: { body, response: { 200: reply } } }, (request) =>
      handle(request.body),
    );

  post('/auth/request-code', z.object({ email: emailField }), okReply, async ({ email }) => {
    await sendCode(context, email);
    return { ok: true };
  });

  post(
    '/auth/verify',
    z.object({ email: emailField, code: codeField }),
    signedInReply,
    async ({ email, code }) => {
      await redeemCode(context, email, code);
      const { cleaner, isNew } = await findOrCreateCleaner(context, email);
      return { ...(await openSession(context, cleaner.id)), isNew, cleanerId: cleaner.id };
    },
  );

  post('/auth/refresh', refreshBody, accessReply, ({ refreshToken }) =>
    refreshSession(context, refreshToken),
  );

  post('/auth/sign-out', refreshBody, okReply, async ({ refreshToken }) => {
    await closeSession(context, refreshToken);
    return { ok: true };
  });
};
