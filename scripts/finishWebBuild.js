import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf)$/;

// Brotli's default quality takes many seconds over a bundle, to save a few per cent more.
const QUICK_BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

// The worker answers only for the files of this build (index.html at "/"), so the API always meets the network.
const writeServiceWorker = async (folder) => {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would leave out the fonts, which sit under assets/node_modules.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
    ignoreURLParametersMatching: [/./],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline: ${warnings.join(' ')}`);
};

const compress = async (file) => {
  const content = await readFile(file);
  await Promise.all([
    promisify(brotliCompress)(content, QUICK_BROTLI).then((packed) => writeFile(`${file}.br`, packed)),
    promisify(gzip)(content).then((packed) => writeFile(`${file}.gz`, packed)),
  ]);
};

/** Adds the service worker and the compressed copies to a web export. */
export const finishWebBuild = async (folder) => {
  await writeServiceWorker(folder);
  const names = await readdir(folder, { recursive: true });
  await Promise.all(
    names.filter((name) => COMPRESSIBLE.test(name)).map((name) => compress(join(folder, name))),
  );
};
