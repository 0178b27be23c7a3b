import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after, before, test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { serveWebApp } from '#server/http/serveWebApp.js';
import { finishWebBuild } from './finishWebBuild.js';

const HASH = '0123456789abcdef'.repeat(2);
const BUNDLE = `_expo/static/js/web/index-${HASH}.js`;
const FONT = `assets/node_modules/@fonts/Sans.${HASH}.ttf`;

const root = mkdtempSync(join(tmpdir(), 'web-build-'));
const app = Fastify();

const put = (name) => {
  mkdirSync(dirname(join(root, name)), { recursive: true });
  writeFileSync(join(root, name), `This is ${name}`);
};
const get = (url, encoding = 'identity') => app.inject({ url, headers: { 'accept-encoding': encoding } });

before(async () => {
  ['index.html', BUNDLE, FONT, '.inputs'].forEach(put);
  await finishWebBuild(root);
  await app.register(serveWebApp, { root });
});
after(() => rmSync(root, { recursive: true }));

test('the service worker keeps the page, the code and the fonts, but not their compressed copies', () => {
  const kept = [...readFileSync(join(root, 'sw.js'), 'utf8').matchAll(/url:"([^"]+)",revision/g)];
  assert.deepEqual(kept.map(([, url]) => url).sort(), [BUNDLE, FONT, 'index.html']);
});

test('files are served in whichever compression the browser takes', async () => {
  assert.equal(String(brotliDecompressSync((await get('/', 'br, gzip')).rawPayload)), 'This is index.html');
  assert.equal(String(gunzipSync((await get(`/${BUNDLE}`, 'gzip')).rawPayload)), `This is ${BUNDLE}`);
  assert.equal((await get(`/${FONT}`)).body, `This is ${FONT}`);
});

test('a browser checks for a new page and worker every time, and keeps files named by their content', async () => {
  for (const url of ['/', '/sw.js'])
    assert.equal((await get(url, 'br')).headers['cache-control'], 'no-cache');
  for (const name of [BUNDLE, FONT])
    assert.match((await get(`/${name}`, 'br')).headers['cache-control'], /immutable/);
});

test('a file built after the server started is served', async () => {
  put('later.js');
  assert.equal((await get('/later.js', 'br')).body, 'This is later.js');
});

test('hidden files, folders and unknown paths are not found', async () => {
  for (const url of ['/.inputs', '/assets', '/assets/', '/jobs', '/missing.js', '/a%00.js', '/%2e%2e/a.js']) {
    assert.equal((await get(url, 'br')).statusCode, 404, url);
  }
});
