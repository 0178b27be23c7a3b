import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#rules/limits.js';
import { openTestServer } from '#testing/testServer.js';

const jsonOf = ({ content }) => content['application/json'].schema;

test('/openapi.json needs no sign-in, follows the routes’ schemas and leaves out the controls', async (t) => {
  const { status, body } = await (await openTestServer(t)).stranger.get('/openapi.json');
  assert.equal(status, 200);
  assert.deepEqual(
    Object.keys(body.paths).filter((path) => /__control|sandbox|\*/.test(path)),
    [],
  );

  const batch = body.paths['/job-actions'].post;
  assert.equal(jsonOf(batch.requestBody).properties.actions.maxItems, LIMITS.actionsPerBatch);
  assert.deepEqual(jsonOf(batch.responses.default).required, ['code', 'message']);
  const complete = body.paths['/jobs/{id}/complete'].post;
  assert.deepEqual(Object.keys(jsonOf(complete.requestBody).properties), [
    'actionId',
    'at',
    'note',
    'startedAt',
  ]);
  assert.equal(jsonOf(complete.responses[200]).properties.payout.type, 'integer');
  const listParameters = body.paths['/jobs'].get.parameters;
  assert.deepEqual(
    listParameters.map(({ name }) => name),
    ['cursor', 'limit', 'status'],
  );
  assert.deepEqual(
    listParameters.filter(({ required }) => required),
    [],
  );
});

test('each route is described with the sign-in that it really asks for', async (t) => {
  const { stranger } = await openTestServer(t);
  const REFUSALS = { accessToken: 'signed_out', customerKey: 'bad_key' };
  for (const [path, methods] of Object.entries((await stranger.get('/openapi.json')).body.paths)) {
    for (const [method, { security }] of Object.entries(methods)) {
      const { status, body } = await stranger[method](path.replace('{id}', 'none'));
      const described = security.flatMap(Object.keys).map((scheme) => REFUSALS[scheme]);
      assert.deepEqual(status === 401 ? [body.code] : [], described, `${method} ${path}`);
    }
  }
});
