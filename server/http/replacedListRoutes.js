import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { inTurn } from '../db/inTurn.js';
import { pageOf } from './schemas.js';

/** GET and PUT for a few rows that are replaced whole. `afterChange(trx, cleaner)` may refuse. */
export const replacedListRoutes = (app, { db }, { path, table, schema, order, afterChange }) => {
  const item = schema.shape.items.element.extend({ id: z.string(), cleanerId: z.string() });
  const response = { 200: pageOf(item) };

  const read = async (handle, cleanerId) => {
    const owned = handle.selectFrom(table).selectAll().where('cleanerId', '=', cleanerId);
    return {
      items: await order.reduce((query, column) => query.orderBy(column), owned).execute(),
      nextCursor: null,
    };
  };

  app.get(path, { schema: { response } }, (request) => read(db, request.cleanerId));

  app.put(path, { schema: { body: schema, response } }, ({ cleanerId, body }) =>
    inTurn(db, cleanerId, async (trx, cleaner) => {
      await trx.deleteFrom(table).where('cleanerId', '=', cleanerId).execute();
      const rows = body.items.map((fields) => ({ id: randomUUID(), cleanerId, ...fields }));
      if (rows.length > 0) await trx.insertInto(table).values(rows).execute();
      await afterChange?.(trx, cleaner);
      return read(trx, cleanerId);
    }),
  );
};
