import buildStringify from 'fast-json-stringify';
import { z } from 'zod';
import { fieldMessages } from '#rules/fields.js';
import { invalidInput } from './Refusal.js';

/** Routes declare zod schemas: requests are checked by them, and replies carry only the fields they name. */
export const useSchemas = (app) => {
  app.setValidatorCompiler(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: invalidInput(fieldMessages(error.issues)) } : { value: data };
  });

  // The OpenAPI 3.0 dialect writes `nullable`, which the stringifier handles without validating each value.
  const stringifiers = new Map();
  app.setSerializerCompiler(({ schema }) => {
    if (!stringifiers.has(schema)) {
      stringifiers.set(schema, buildStringify(z.toJSONSchema(schema, { target: 'openapi-3.0' })));
    }
    return stringifiers.get(schema);
  });

  // Many clients mark an empty POST as JSON, which Fastify would refuse.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
};
