import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { fieldMessages } from '#rules/fields.js';
import { LIMITS } from '#rules/limits.js';
import { inTurn } from '../db/inTurn.js';
import { readPage } from '../db/readPage.js';
import { invalidInput, notFound, Refusal } from './Refusal.js';
import { idParams, okReply, pagedRoute } from './schemas.js';

const asRow = (fields) => ('active' in fields ? { ...fields, active: Number(fields.active) } : fields);
const asRecord = (row) => ('active' in row ? { ...row, active: Boolean(row.active) } : row);

// PostgreSQL fails a query that compares `sortOrder` with a number too large for the column.
const withinColumn = ({ place, id }) => ({ place: Math.max(-1, Math.min(place, 2 ** 31 - 1)), id });

/**
 * GET, POST, PATCH and DELETE for a short list that a cleaner owns. Each hook runs in the cleaner's turn:
 * `findTwin(trx, record)` gives a record that makes a new one needless, `beforeDelete(trx, row)` and
 * `afterChange(trx, cleaner)` may refuse, and `describe(trx, cleaner, record)` adds to the reply of a write.
 */
export const ownedListRoutes = (
  app,
  { db },
  { path, table, noun, schema, defaults = {}, extraReply, ...hooks },
) => {
  const fields = z.object(schema.shape);
  const reply = fields.extend({ id: z.string(), cleanerId: z.string(), sortOrder: z.int(), ...extraReply });
  const ownedBy = (handle, cleanerId) => handle.selectFrom(table).where('cleanerId', '=', cleanerId);

  // Rules that span fields can only be checked once a change is merged with the rest of the record.
  const checked = (whole) => {
    const { data, error } = schema.safeParse(whole);
    if (error) throw invalidInput(fieldMessages(error.issues));
    return data;
  };

  const requireRow = async (trx, cleaner, id) => {
    const row = await ownedBy(trx, cleaner.id).selectAll().where('id', '=', id).executeTakeFirst();
    if (!row) throw notFound(noun);
    return row;
  };

  const described = async (trx, cleaner, record) => ({
    ...record,
    ...(await hooks.describe?.(trx, cleaner, record)),
  });

  const create = async (trx, cleaner, { body }) => {
    const record = { id: randomUUID(), cleanerId: cleaner.id, ...checked({ ...defaults, ...body }) };
    const twin = await hooks.findTwin?.(trx, record);
    if (twin) return described(trx, cleaner, twin);
    const { count, last } = await ownedBy(trx, cleaner.id)
      .select(({ fn }) => [fn.countAll().as('count'), fn.max('sortOrder').as('last')])
      .executeTakeFirst();
    if (count >= LIMITS[table]) {
      throw new Refusal(
        409,
        'limit_reached',
        `You can have at most ${LIMITS[table]} ${noun}s. Remove one first.`,
      );
    }
    record.sortOrder = (last ?? -1) + 1;
    await trx.insertInto(table).values(asRow(record)).execute();
    return described(trx, cleaner, record);
  };

  const update = async (trx, cleaner, { params, body }) => {
    const held = asRecord(await requireRow(trx, cleaner, params.id));
    const record = { ...held, ...checked({ ...held, ...body }), sortOrder: body.sortOrder ?? held.sortOrder };
    const twin = await hooks.findTwin?.(trx, record);
    if (twin && twin.id !== held.id) throw new Refusal(409, 'duplicate', `You already have that ${noun}.`);
    await trx.updateTable(table).set(asRow(record)).where('id', '=', held.id).execute();
    await hooks.afterChange?.(trx, cleaner);
    return described(trx, cleaner, record);
  };

  const remove = async (trx, cleaner, { params }) => {
    const row = await requireRow(trx, cleaner, params.id);
    await hooks.beforeDelete?.(trx, row);
    await trx.deleteFrom(table).where('id', '=', row.id).execute();
    await hooks.afterChange?.(trx, cleaner);
    return { ok: true };
  };

  const writing = (work) => (request) =>
    inTurn(db, request.cleanerId, (trx, cleaner) => work(trx, cleaner, request));
  const newBody = fields.partial(Object.fromEntries(Object.keys(defaults).map((name) => [name, true])));
  const changeBody = fields.extend({ sortOrder: z.int().min(0).max(1_000_000) }).partial();

  app.get(path, pagedRoute(reply), ({ cleanerId, query }) =>
    readPage(ownedBy(db, cleanerId).selectAll(), {
      table,
      by: 'sortOrder',
      newestFirst: false,
      limit: query.limit,
      cursor: query.cursor && withinColumn(query.cursor),
      present: asRecord,
    }),
  );
  app.post(path, { schema: { body: newBody, response: { 200: reply } } }, writing(create));
  app.patch(
    `${path}/:id`,
    { schema: { params: idParams, body: changeBody, response: { 200: reply } } },
    writing(update),
  );
  app.delete(`${path}/:id`, { schema: { params: idParams, response: { 200: okReply } } }, writing(remove));
};
