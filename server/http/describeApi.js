import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { PUBLIC } from './guardRoutes.js';
import { errorReply } from './schemas.js';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));

const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });
const SECURITY = { public: [], customer: [{ customerKey: [] }], cleaner: [{ accessToken: [] }] };

const describeRoute = (route) => {
  const { response, ...rest } = route.schema ?? {};
  const { schema, url } = jsonSchemaTransform({
    ...route,
    schema: { ...rest, response: { ...response, default: errorReply } },
  });
  return {
    url,
    schema: {
      ...schema,
      // Photos and pages have no schema for their reply.
      response: { 200: { type: 'null', description: 'A photo or a page' }, ...schema.response },
      security: SECURITY[route.route.config?.access ?? 'cleaner'],
    },
  };
};

/** Serves /openapi.json, made from the schemas of the routes added after this. */
export const describeApi = async (api) => {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cleaner Jobs', version },
      components: {
        securitySchemes: {
          accessToken: bearer('From /auth/verify or /auth/refresh'),
          customerKey: bearer('The CUSTOMER_KEY setting'),
        },
      },
    },
    transform: describeRoute,
  });
  api.get('/openapi.json', { config: PUBLIC, schema: { hide: true } }, async () => api.swagger());
};
