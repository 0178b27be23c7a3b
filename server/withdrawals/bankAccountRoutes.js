import { z } from 'zod';
import { BANK_RETURN_LINK } from '#rules/withdrawal.js';
import { PUBLIC } from '../http/guardRoutes.js';
import { optionalBody } from '../http/schemas.js';
import { sendPage } from '../http/sendPage.js';
import { startBankOnboarding } from './bankAccount.js';

const client = { client: z.enum(['phone', 'web']).default('web') };

const RETURN_PAGE = {
  title: 'All done',
  html: '<p>Close this page to go back to Cleaner Jobs.</p>',
  script: 'window.close()',
};

export const bankAccountRoutes = (app, context) => {
  const schema = { body: optionalBody(client), response: { 200: z.object({ url: z.string() }) } };
  app.post('/payout/onboarding', { schema }, (request) => {
    const base = context.settings.publicUrl ?? `${request.protocol}://${request.host}`;
    return startBankOnboarding(
      context,
      request.cleanerId,
      `${base}/payout/return?client=${request.body.client}`,
    );
  });

  // Providers return to web addresses only, so a phone's browser is handed on from here.
  app.get(
    '/payout/return',
    { config: PUBLIC, schema: { querystring: z.object(client) } },
    ({ query }, reply) =>
      query.client === 'phone' ? reply.redirect(BANK_RETURN_LINK) : sendPage(reply, RETURN_PAGE),
  );

  context.payments.addRoutes?.(app);
};
