import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { inProject } from './project.js';

const eslint = new ESLint({ cwd: inProject() });

const brokenRules = async (file, code) => {
  const [{ messages }] = await eslint.lintText(code, { filePath: inProject(file) });
  return messages.map(({ ruleId }) => ruleId);
};

const ONE_WAY = 'import/no-restricted-paths';

const REFUSED = [
  ['src/api/a.js', "import '@sync/createQueue.js';", ONE_WAY],
  ['src/api/a.js', "import '../sync/createQueue.js';", ONE_WAY],
  ['src/device/a.js', "import '@api/ApiError';", ONE_WAY],
  ['src/utils/a.js', "export * from '@api/ApiError.js';", ONE_WAY],
  ['src/screens/a.js', "import '#server/sweep.js';", ONE_WAY],
  ['server/a.js', "import '../src/api/ApiError.js';", ONE_WAY],
  ['server/a.js', "import '#testing/testServer.js';", ONE_WAY],
  ['rules/a.js', "import '#server/sweep.js';", ONE_WAY],
  ['src/sync/a.js', "import 'react-native';", 'no-restricted-imports'],
  ['src/sync/a.js', "import 'zustand/vanilla';", 'no-restricted-imports'],
  ['rules/a.js', "import 'node:fs';", 'import/no-nodejs-modules'],
  ['rules/a.js', '[].toSorted();', 'no-restricted-properties'],
  ['src/utils/a.js', 'new Intl.PluralRules();', 'no-restricted-properties'],
  ['src/utils/a.js', 'crypto.randomUUID();', 'no-restricted-globals'],
  ['src/utils/a.js', "new Date().toLocaleString('en', { timeZone: 'UTC' });", 'no-restricted-syntax'],
  ['src/screens/a.js', "export const ink = '#FFF';", 'no-restricted-syntax'],
  ['src/screens/a.js', 'export const shadow = `0 1px rgba(0, 0, 0, 0.1)`;', 'no-restricted-syntax'],
  ['src/screens/a.js', "export const style = { backgroundColor: 'white' };", 'no-restricted-syntax'],
  ['server/a.js', "console.log('hello');", 'no-console'],
];

const ALLOWED = [
  ['src/stores/a.js', "import '@sync/createQueue.js';\nimport '#rules/time.js';"],
  ['src/sync/a.js', "import '../api/ApiError.js';"],
  ['src/sync/a.test.js', "import '#testing/testServer.js';"],
  ['src/constants/theme.js', "export const ink = '#FFF';"],
  ['server/a.js', '[Buffer.from(crypto.randomUUID())].toSorted();'],
];

for (const [file, code, rule] of REFUSED) {
  test(`${file} may not hold ${code}`, async () => assert.deepEqual(await brokenRules(file, code), [rule]));
}

for (const [file, code] of ALLOWED) {
  test(`${file} may hold ${code.replace('\n', ' ')}`, async () =>
    assert.deepEqual(await brokenRules(file, code), []));
}
