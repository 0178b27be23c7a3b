import { z } from 'zod';
import { LIMITS } from '#rules/limits.js';

/** A time in a request, as milliseconds. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Give a time in ISO 8601, like 2027-01-06T09:00:00Z.' })
  .transform((iso) => Date.parse(iso));

/** A time in a reply. */
export const isoTime = z.string().describe('ISO 8601, UTC');

/** Any well-formed id is looked up, so that an unknown record is a 404 like a foreign one. */
export const recordId = z.string().regex(/^[\w-]{1,64}$/, 'That is not an id.');

export const actionId = z.guid('Give a UUID.').toLowerCase();

export const idParams = z.object({ id: recordId });

/** A body whose fields are all optional may be left out. */
export const optionalBody = (shape) => z.preprocess((body) => body ?? {}, z.object(shape));

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^-?\d{1,15}_[\w-]{1,64}$/, 'Use the nextCursor of the previous page.')
    .transform((cursor) => ({
      place: Number.parseInt(cursor, 10),
      id: cursor.slice(cursor.indexOf('_') + 1),
    }))
    .optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.pageSize),
});

export const pageOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export const okReply = z.object({ ok: z.boolean() });

/** The options of a route that lists `item`s a page at a time. */
export const pagedRoute = (item) => ({ schema: { querystring: pageQuery, response: { 200: pageOf(item) } } });
