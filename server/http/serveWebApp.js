import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

const WEB_BUILD = fileURLToPath(new URL('../../dist/web', import.meta.url));

export const serveWebApp = async (app) => {
  if (!existsSync(WEB_BUILD)) return;
  await app.register(fastifyStatic, { root: WEB_BUILD, wildcard: false, preCompressed: true });
};
