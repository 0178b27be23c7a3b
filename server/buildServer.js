import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { LIMITS } from '#rules/limits.js';
import { MINUTE, toIso } from '#rules/time.js';
import { authRoutes } from './auth/routes.js';
import { createChores } from './chores.js';
import { customerRoutes } from './customer/routes.js';
import { earningsRoutes } from './earnings/routes.js';
import { closeGently } from './http/closeGently.js';
import { describeApi } from './http/describeApi.js';
import { guardRoutes, PUBLIC } from './http/guardRoutes.js';
import { limitRates } from './http/limitRates.js';
import { Refusal } from './http/Refusal.js';
import { replyWithError } from './http/replyWithError.js';
import { okReply } from './http/schemas.js';
import { serveWebApp } from './http/serveWebApp.js';
import { useSchemas } from './http/useSchemas.js';
import { jobRoutes } from './jobs/routes.js';
import { noticeRoutes } from './notices/routes.js';
import { offerRoutes } from './offer/routes.js';
import { onSiteRoutes } from './on-site/routes.js';
import { photoRoutes } from './profile/photoRoutes.js';
import { profileRoutes } from './profile/routes.js';
import { loadPlaces } from './providers/places.js';
import { requestRoutes } from './requests/routes.js';
import { reviewRoutes } from './reviews/routes.js';
import { scheduleRoutes } from './schedule/routes.js';
import { bankAccountRoutes } from './withdrawals/bankAccountRoutes.js';
import { withdrawalRoutes } from './withdrawals/routes.js';

const FEATURES = [
  ...[authRoutes, profileRoutes, photoRoutes, offerRoutes, scheduleRoutes],
  ...[jobRoutes, requestRoutes, onSiteRoutes, noticeRoutes, reviewRoutes],
  ...[earningsRoutes, withdrawalRoutes, bankAccountRoutes, customerRoutes],
];

const DEFAULT_SETTINGS = {
  currency: 'AUD',
  customerKey: null,
  relayNumber: null,
  publicUrl: null,
  // Out of reach of tests and benchmarks. `serve`, which alone faces the public, sets its own.
  rateLimitFactor: 1_000_000,
};

// Long enough to send a photo on one bar of signal.
const LONGEST_UPLOAD = 5 * MINUTE;

/**
 * The whole server, from its parts: `db`, `mail` and `payments`, and optionally `places`, `now`, `settings` and
 * `logger`. `extendApi(api, context)` may add hooks and routes ahead of ours.
 * Features get the parts as `context`, which is also `app.context`. Closing the server closes `db`.
 */
export const buildServer = async ({
  now = Date.now,
  settings,
  logger = false,
  extendApi,
  places,
  ...parts
}) => {
  // The phone takes a reply without this header for a Wi-Fi sign-in page, and sets its clock by it.
  const stamp = (reply) =>
    reply.headers({
      'X-Server-Time': toIso(now()),
      'Cache-Control': reply.getHeader('Cache-Control') ?? 'no-store',
    });
  const stampedError = (error, request, reply) => replyWithError(error, request, stamp(reply));

  const app = Fastify({
    logger,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: LONGEST_UPLOAD,
    trustProxy: settings?.trustProxy,
    frameworkErrors: stampedError,
    // A request that reaches a closing server is answered as usual, not with Fastify's own bare 503.
    return503OnClosing: false,
  });
  const context = {
    ...parts,
    now,
    places: places ?? loadPlaces(),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    log: app.log,
    chores: createChores(app.log),
  };
  app.decorate('context', context);
  app.addHook('onClose', async () => {
    await context.chores.finish();
    await context.db.destroy();
  });

  closeGently(app);
  useSchemas(app);
  app.setErrorHandler(stampedError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'no_route', 'There is nothing at this address.');
  });
  await app.register(helmet, {
    // Upgrading requests would break plain HTTP on a home network; the photo picker reads blob: addresses.
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
      },
    },
  });
  // Any origin may call: requests are signed by a bearer token, never by a cookie.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['X-Server-Time', 'Retry-After'],
  });
  await app.register(serveWebApp);

  await app.register(async (api) => {
    api.addHook('onSend', (request, reply, payload, done) => {
      stamp(reply);
      done();
    });
    await extendApi?.(api, context);
    guardRoutes(api, context);
    await limitRates(api, context.settings.rateLimitFactor);
    await describeApi(api);
    api.get('/health', { config: PUBLIC, schema: { response: { 200: okReply } } }, async () => ({
      ok: true,
    }));
    for (const routes of FEATURES) await api.register(async (scope) => routes(scope, context));
  });
  return app;
};
