import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

const WEB_BUILD = fileURLToPath(new URL('../../dist/web', import.meta.url));

// "/" or a plainly named file that is not hidden. Anything else gets the API's own 404.
const BUILT_PATH = /^\/$|^(\/[\w@-][\w@.-]*)+\.\w+$/;
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

/** Files are looked up as they are asked for, so a new build is served with no restart. */
export const serveWebApp = async (app, { root = WEB_BUILD }) => {
  if (!existsSync(root)) return;
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    allowedPath: (path) => BUILT_PATH.test(path),
    cacheControl: false,
    setHeaders: (response, file) => {
      response.setHeader('Vary', 'Accept-Encoding');
      response.setHeader(
        'Cache-Control',
        NAMED_BY_CONTENT.test(file) ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
};
