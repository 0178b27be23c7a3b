import { timingSafeEqual } from 'node:crypto';
import { cleanerIdForToken, hashSecret } from '../auth/sessions.js';
import { notFound, Refusal } from './Refusal.js';

const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

const sameSecret = (a, b) => timingSafeEqual(Buffer.from(hashSecret(a)), Buffer.from(hashSecret(b)));

/** Every route needs a signed-in cleaner, unless its `config.access` says `public` or `customer`. */
export const guardRoutes = (app, context) => {
  const { customerKey } = context.settings;
  app.decorateRequest('cleanerId', null);
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    if (access === 'customer') {
      if (!customerKey) throw notFound('route');
      if (!sameSecret(bearerToken(request), customerKey))
        throw new Refusal(401, 'bad_key', 'The key is wrong.');
      return;
    }
    request.cleanerId = await cleanerIdForToken(context, bearerToken(request));
    if (!request.cleanerId) throw new Refusal(401, 'signed_out', 'Sign in again.');
  });
};

export const PUBLIC = { access: 'public' };
export const CUSTOMER_PRODUCT = { access: 'customer' };
