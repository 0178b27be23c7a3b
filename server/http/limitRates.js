import rateLimit from '@fastify/rate-limit';
import { REQUESTS_PER_MINUTE } from '#rules/limits.js';
import { MINUTE, SECOND } from '#rules/time.js';
import { hashSecret } from '../auth/sessions.js';
import { Refusal } from './Refusal.js';

const byCleaner = { keyGenerator: ({ cleanerId }) => cleanerId };

// Nothing that a signed-in phone needs is counted by address, so no neighbour can use it up.
const COUNTED = {
  cleaner: byCleaner,
  photoUploads: byCleaner,
  session: { keyGenerator: ({ body }) => hashSecret(body.refreshToken), hook: 'preHandler' },
  signInsFromAddress: {},
  publicFromAddress: {},
  customerProduct: { keyGenerator: () => 'customer product' },
};

const BY_ROUTE = {
  'PUT /profile/photo': 'photoUploads',
  'POST /auth/refresh': 'session',
  'POST /auth/sign-out': 'session',
  'POST /auth/request-code': 'signInsFromAddress',
  'POST /auth/verify': 'signInsFromAddress',
};
const BY_ACCESS = { public: 'publicFromAddress', customer: 'customerProduct' };

const tooMany = (request, { ttl }) => {
  const retryAfter = Math.ceil(ttl / SECOND);
  return new Refusal(429, 'too_many_requests', `Too many requests. Try again in ${retryAfter} s.`, {
    retryAfter,
  });
};

/** Limits each route added after this, at `factor` times REQUESTS_PER_MINUTE. */
export const limitRates = async (api, factor) => {
  await api.register(rateLimit, {
    global: false,
    timeWindow: MINUTE,
    errorResponseBuilder: tooMany,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  const limiters = Object.fromEntries(
    Object.entries(COUNTED).map(([name, options]) => [
      name,
      api.rateLimit({ ...options, max: Math.ceil(REQUESTS_PER_MINUTE[name] * factor) }),
    ]),
  );

  // A route's own hooks run after the guard, which has by then named the cleaner.
  api.addHook('onRoute', (route) => {
    if (route.url === '/health') return;
    const name = BY_ROUTE[`${route.method} ${route.url}`] ?? BY_ACCESS[route.config?.access] ?? 'cleaner';
    const { hook = 'onRequest' } = COUNTED[name];
    route[hook] = [route[hook] ?? [], limiters[name]].flat();
  });
};
